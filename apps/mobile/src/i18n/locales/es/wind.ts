export const wind = {
  title: 'Mapa del viento',
  recenter: 'Centrar en la playa',
  play: 'Reproducir las próximas horas',
  pause: 'Pausa',
  slider: 'Hora',
  atBeach: '{{speed}} en la playa',
  noValue: 'Sin datos de viento para esta hora',
  gusts: 'Rachas {{gust}}',
  gustsUnavailable: 'Rachas no disponibles',
  areaSummary: 'Alrededor de la playa, el viento es de {{range}}.',
  legend: {
    label:
      'Las flechas apuntan hacia donde sopla el viento: azules en calma, rojas desde {{speed}}.',
    maximum: '{{value}}+\u00A0{{unit}}',
  },
  beyondRange:
    '{{selection}} queda fuera de las 48 horas de este mapa. La selección se mantiene hasta que muevas el control.',
  lastSavedHour: 'Esta es la última hora guardada.',
  missing: {
    offline: {
      title: 'Mapa no disponible sin conexión',
      message:
        'Aún no hay un mapa del viento guardado para esta playa. Se cargará cuando vuelvas a tener conexión.',
    },
    unavailable: {
      title: 'El mapa del viento no se ha cargado',
      message: 'El servicio meteorológico no responde. Inténtalo de nuevo en un momento.',
    },
  },
  beachTime: 'Hora local de la playa',
};
