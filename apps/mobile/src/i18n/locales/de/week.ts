export const week = {
  best: {
    title: 'Das Beste der Woche',
    reason: {
      onlyWindow: 'Das einzige Zeitfenster dieser Woche',
      onlyFullWindow: 'Das einzige Zeitfenster für deinen ganzen Aufenthalt',
      fewestCautions: 'Die wenigsten Warnhinweise dieser Woche',
      longestRun: 'Hier bleibt es am längsten gut',
      lowestRain: 'Das trockenste der längsten Zeitfenster',
      soonest: 'Das erste von mehreren gleich guten Zeitfenstern',
    },
  },
  none: {
    title: 'Diese Woche kein Zeitfenster',
    message: 'Öffne einen Tag, um zu sehen, was stört und ob eine kleine Änderung hilft.',
  },
  missing_one: 'Noch keine Vorhersage für {{count}} Ort',
  missing_other: 'Noch keine Vorhersage für {{count}} Orte',
  localToday: 'Wo heute {{date}} ist',
  localTimes: 'Alle Zeiten sind Ortszeit.',
  goodDays_one: '{{count}} guter Tag',
  goodDays_other: '{{count}} gute Tage',
  noGoodDay: 'Kein guter Tag',
};
