export const trips = {
  add: 'Add a trip',
  editNamed: 'Edit the trip to {{name}}',
  phase: {
    current: 'Happening now',
    upcoming: 'Coming up',
    past: 'Past',
  },
  dayCount_one: '{{count}}\u00A0day',
  dayCount_other: '{{count}}\u00A0days',
  progress: 'Day {{day}} of {{dayCount}}',
  countdown_one: 'In {{count}} day',
  countdown_other: 'In {{count}} days',
  outlook: {
    goodDays_one: '{{count}} good day in the forecast',
    goodDays_other: '{{count}} good days in the forecast',
    noGoodDay: 'No good day in the forecast so far',
    laterDays_one: '{{count}} more day is beyond the forecast.',
    laterDays_other: '{{count}} more days are beyond the forecast.',
    knownAlready: 'Tides and daylight are already known.',
  },
  empty: {
    title: 'Going somewhere?',
    message: 'Add your travel dates, and Sandglass finds the best beach days while you’re there.',
  },
  benefit: {
    tides: {
      title: 'Tides, months ahead',
      message: 'With sunrise and sunset for every day.',
    },
    forecast: {
      title: 'Your good days, a week ahead',
      message: 'A leave time as soon as the forecast arrives.',
    },
  },
  signIn: {
    title: 'Sign in to plan trips',
    message: 'They stay in your account, on every phone.',
  },
  form: {
    newTitle: 'New trip',
    editTitle: 'Edit trip',
    where: 'Where',
    when: 'When',
    place: 'Beach',
    startDate: 'First day',
    endDate: 'Last day',
    datesPassed: 'These dates have passed',
    checkDates: 'Check the dates',
    save: 'Save trip',
    error: {
      endBeforeStart: 'The last day can’t be before the first day.',
      tripTooLong: 'A trip can last up to {{max}} days. This one has {{dayCount}}.',
    },
  },
  delete: {
    action: 'Delete trip',
    title: 'Delete this trip?',
    message: 'The beach and its routine stay saved.',
  },
  missing: {
    title: 'This trip is no longer saved',
    message: 'It may have been deleted on another phone.',
  },
};
