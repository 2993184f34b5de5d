export const week = {
  best: {
    title: 'Best of the week',
    reason: {
      onlyWindow: 'The only window this week',
      onlyFullWindow: 'The only window that fits your whole stay',
      fewestCautions: 'The fewest cautions this week',
      longestRun: 'It stays good the longest',
      lowestRain: 'The lowest chance of rain among the longest windows',
      soonest: 'The first of several equally good windows',
    },
  },
  none: {
    title: 'No window this week',
    message: 'Open a day to see what is in the way, and whether a small change would help.',
  },
  missing_one: 'No forecast yet for {{count}} place',
  missing_other: 'No forecast yet for {{count}} places',
  localToday: 'Where today is {{date}}',
  localTimes: 'Times are local to each beach.',
  goodDays_one: '{{count}} good day',
  goodDays_other: '{{count}} good days',
  noGoodDay: 'No good day',
};
