export const week = {
  best: {
    title: 'Le meilleur de la semaine',
    reason: {
      onlyWindow: 'Le seul créneau de la semaine',
      onlyFullWindow: 'Le seul créneau assez long pour votre sortie',
      fewestCautions: 'Le moins de mises en garde de la semaine',
      longestRun: 'Les bonnes conditions durent le plus longtemps',
      lowestRain: 'Le plus sec des créneaux les plus longs',
      soonest: 'Le premier de plusieurs créneaux aussi bons',
    },
  },
  none: {
    title: 'Aucun créneau cette semaine',
    message: 'Ouvrez un jour pour voir ce qui gêne, et si un petit changement suffirait.',
  },
  missing_one: 'Pas encore de prévisions pour {{count}} lieu',
  missing_other: 'Pas encore de prévisions pour {{count}} lieux',
  localToday: 'Là où nous sommes {{date}}',
  localTimes: 'Les heures sont celles de chaque plage.',
  goodDays_one: '{{count}} jour favorable',
  goodDays_other: '{{count}} jours favorables',
  noGoodDay: 'Aucun jour favorable',
};
