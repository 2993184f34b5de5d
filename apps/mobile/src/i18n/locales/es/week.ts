export const week = {
  best: {
    title: 'Lo mejor de la semana',
    reason: {
      onlyWindow: 'La única franja de esta semana',
      onlyFullWindow: 'La única franja en la que cabe toda tu estancia',
      fewestCautions: 'La opción con menos avisos de la semana',
      longestRun: 'Las buenas condiciones duran más',
      lowestRain: 'La más seca de las franjas más largas',
      soonest: 'La primera de varias franjas igual de buenas',
    },
  },
  none: {
    title: 'Sin franjas esta semana',
    message: 'Abre un día para ver qué falla y si un pequeño cambio ayudaría.',
  },
  missing_one: 'Aún sin previsión para {{count}} lugar',
  missing_other: 'Aún sin previsión para {{count}} lugares',
  localToday: 'Donde hoy es {{date}}',
  localTimes: 'Las horas son las de cada playa.',
  goodDays_one: '{{count}} día bueno',
  goodDays_other: '{{count}} días buenos',
  noGoodDay: 'Ningún día bueno',
};
