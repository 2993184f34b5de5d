export const support = {
  title: 'Support',
  planning: 'Your plan',
  app: 'The app',
  contact: {
    title: 'Contact',
    noMailApp: 'No mail app found. Write to {{email}}.',
  },
  leaveTime: {
    question: 'How is my leave time worked out?',
    answer:
      'Sandglass finds the first daylight hours that meet all your limits for your whole stay, then subtracts your travel time. It doesn’t know about traffic. All times are the beach’s local time.',
  },
  noWindow: {
    question: 'Why is there no suitable window?',
    answer:
      'One limit is enough to rule out an hour, and so is a thunderstorm. Home names the cause, and the timeline shows it hour by hour. Try a shorter stay, a wider range or any tide: near high and near low last only three hours.',
  },
  tides: {
    question: 'How accurate are the tides?',
    answer:
      'They are predicted for the tide station that best matches your beach. Far from it, or in a lagoon or estuary, they can be off by half an hour or more. Without a station, a rougher sea model is used. Tap Source in Forecast to see yours.',
  },
  confidence: {
    question: 'What does confidence mean?',
    answer:
      'It is high up to two days ahead, medium up to five, then low. It drops when the forecast is over six hours old, when a value that you limit is missing, or when your plan relies on an uncertain tide.',
  },
  reminders: {
    question: 'Why didn’t my reminder ring?',
    answer:
      'The bell sets one reminder per beach, for the date you were viewing. It moves with the forecast and stays silent if the window disappears. Check Notifications in Settings. On Android, also allow “Alarms & reminders” so that it isn’t late.',
  },
  offline: {
    question: 'Does it work offline?',
    answer:
      'Yes. Plans are worked out on your phone from the last forecast, and show its age. Your edits are saved and sync later. Search, maps, sharing and signing in need a connection.',
  },
  account: {
    question: 'Do I need an account?',
    answer:
      'Not for one beach. An account keeps up to 50 beaches and your trips on every phone, and your first beach moves into it. You can sign out or delete it under Account in Settings.',
  },
  signIn: {
    question: 'My sign-in link doesn’t work',
    answer:
      'A link works once, for 15 minutes. Request a new one and open it on this phone. If no e-mail arrives, check the address and your spam folder.',
  },
  feedback: {
    title: 'Send feedback',
    heading: 'Help shape Sandglass',
    message: 'Was a leave time off, or is something missing? Tell us the beach and the day.',
    label: 'Your message',
    counter: '{{length}} / {{max}}',
    counterLabel: '{{length}} of {{max}} characters',
    guestNote: 'Sent anonymously, with the app version.',
    accountNote: 'Sent with your account and the app version.',
    send: 'Send',
    invalid: {
      required: 'Write a message first.',
      tooLong: 'Shorten it to {{max}} characters.',
    },
    sendError: {
      failed: 'Not sent. Your message is saved on this phone.',
      rateLimited: 'Too many messages. Yours is saved: try again in an hour.',
      rejected: 'This message can’t be sent. Remove any unusual characters.',
    },
    sent: {
      title: 'Thank you!',
      message: 'Your message has arrived. If you need a reply, write to {{email}}.',
    },
  },
};
