export const trips = {
  add: 'Añadir un viaje',
  editNamed: 'Editar el viaje a {{name}}',
  phase: {
    current: 'En curso',
    upcoming: 'Próximos',
    past: 'Anteriores',
  },
  dayCount_one: '{{count}}\u00A0día',
  dayCount_other: '{{count}}\u00A0días',
  progress: 'Día {{day}} de {{dayCount}}',
  countdown_one: 'Dentro de {{count}} día',
  countdown_other: 'Dentro de {{count}} días',
  outlook: {
    goodDays_one: '{{count}} día bueno en la previsión',
    goodDays_other: '{{count}} días buenos en la previsión',
    noGoodDay: 'Aún no hay días buenos en la previsión',
    laterDays_one: 'Queda {{count}} día más allá de la previsión.',
    laterDays_other: 'Quedan {{count}} días más allá de la previsión.',
    knownAlready: 'Las mareas y las horas de luz ya se conocen.',
  },
  empty: {
    title: '¿Te vas de viaje?',
    message:
      'Añade las fechas de tu viaje y Sandglass encontrará los mejores días de playa mientras estés allí.',
  },
  benefit: {
    tides: {
      title: 'Mareas con meses de antelación',
      message: 'Con el amanecer y el atardecer de cada día.',
    },
    forecast: {
      title: 'Los días buenos, una semana antes',
      message: 'Una hora de salida en cuanto llega la previsión.',
    },
  },
  signIn: {
    title: 'Inicia sesión para planear viajes',
    message: 'Se guardan en tu cuenta, en todos tus móviles.',
  },
  form: {
    newTitle: 'Nuevo viaje',
    editTitle: 'Editar viaje',
    where: 'Dónde',
    when: 'Cuándo',
    place: 'Playa',
    startDate: 'Primer día',
    endDate: 'Último día',
    datesPassed: 'Estas fechas ya han pasado',
    checkDates: 'Revisa las fechas',
    save: 'Guardar viaje',
    error: {
      endBeforeStart: 'El último día no puede ser anterior al primero.',
      tripTooLong: 'Un viaje puede durar hasta {{max}} días. Este tiene {{dayCount}}.',
    },
  },
  delete: {
    action: 'Eliminar viaje',
    title: '¿Eliminar este viaje?',
    message: 'La playa y su rutina seguirán guardadas.',
  },
  missing: {
    title: 'Este viaje ya no está guardado',
    message: 'Puede que se haya eliminado en otro móvil.',
  },
};
