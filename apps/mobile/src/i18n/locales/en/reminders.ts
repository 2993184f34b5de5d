export const reminders = {
  bell: 'Remind me to leave',
  notification: {
    title: 'Leave at {{time}} for {{place}}',
    body: 'On the sand {{timeRange}}.',
    partialBody: 'On the sand {{timeRange}}, shorter than your usual stay.',
    channel: 'Leave reminders',
    beachTime: 'Times are local to the beach.',
  },
  status: {
    scheduled: 'Reminder at {{time}}',
    scheduledDayBefore: 'Reminder the day before at {{time}}',
    fired: 'We reminded you at {{time}}',
    waiting: 'Reminder waits for a window',
    otherDate: 'Your reminder is for {{date}}',
    denied: 'Enable notifications in system settings',
    needsPermission: 'Allow notifications so that this phone can remind you',
    failed: 'The reminder could not be set',
  },
  action: {
    show: 'Show',
    open: 'Open',
    allow: 'Allow',
  },
  lead: {
    title: 'When to remind you',
    before: '{{duration}} before',
    atLeaveTime: 'At leave time',
  },
  title: 'Notifications',
  permission: {
    granted: {
      label: 'Allowed',
      title: 'Notifications are allowed',
      message:
        'Sandglass only notifies you when it is time to leave. The reminder follows the forecast.',
    },
    denied: {
      label: 'Off',
      title: 'Notifications are off',
      message: 'Reminders cannot ring until you enable notifications in system settings.',
    },
    undetermined: {
      label: 'Not set up',
      title: 'Never miss the moment to leave',
      message: 'Allow notifications, and Sandglass can remind you shortly before your leave time.',
    },
    unsupported: {
      label: 'Unavailable',
      title: 'Reminders are unavailable',
      message: 'This device cannot show notifications. Your leave time is always on Home.',
    },
  },
  allow: 'Allow notifications',
  openSettings: 'Open system settings',
  exactAlarm: {
    title: 'Ring on the minute',
    subtitle: 'Allow “Alarms & reminders”, or Android may deliver reminders late.',
    hint: 'Allow “Alarms & reminders” so that it rings on time',
  },
  list: {
    title: 'Your reminders',
    emptyTitle: 'No reminders yet',
    emptyMessage: 'Tap the bell beside a leave time on Home.',
    turnOff: 'Turn off the reminder for {{place}}',
    turnedOff: 'Reminder turned off',
  },
};
