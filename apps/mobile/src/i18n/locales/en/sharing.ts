export const sharing = {
  share: {
    button: 'Share this plan',
    message: 'My beach plan: {{name}}, {{date}}',
    error: {
      offline: 'You need a connection to create the link.',
      rateLimited: 'You have shared a lot of plans. Try again in an hour.',
      failed: 'The plan could not be shared.',
    },
  },
  title: 'Shared plan',
  subtitle: 'Shared plan · {{date}}',
  datePassed: 'The shared day has passed. These are the days ahead, with the same routine.',
  routine: 'The routine behind this plan',
  limits: 'Personal limits',
  travelNote: 'The leave time allows {{duration}} of travel. Set your own when you save.',
  save: 'Save as my place',
  openApp: 'Plan my own beach day',
  problem: {
    expired: {
      title: 'This plan link has expired',
      message: 'Links last 30 days. Ask the sender to share the plan again.',
    },
    unknown: {
      title: 'We can’t find this plan',
      message: 'The link may be incomplete, or the plan was deleted. Ask the sender for a new one.',
    },
    offline: {
      title: 'You’re offline',
      message: 'The plan will open as soon as you’re back online.',
    },
    unavailable: {
      title: 'The plan didn’t load',
      message: 'Sandglass isn’t answering. Try again in a moment.',
    },
  },
};
