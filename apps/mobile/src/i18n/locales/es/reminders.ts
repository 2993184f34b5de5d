export const reminders = {
  bell: 'Avisarme para salir',
  notification: {
    title: 'Sal a las {{time}} hacia {{place}}',
    body: 'En la arena: {{timeRange}}.',
    partialBody: 'En la arena: {{timeRange}}, menos tiempo del habitual.',
    channel: 'Avisos de salida',
    beachTime: 'Las horas son las de la playa.',
  },
  status: {
    scheduled: 'Aviso a las {{time}}',
    scheduledDayBefore: 'Aviso el día anterior a las {{time}}',
    fired: 'Te avisamos a las {{time}}',
    waiting: 'Aviso a la espera de una franja',
    otherDate: 'Tu aviso es para el {{date}}',
    denied: 'Activa las notificaciones en los ajustes del sistema',
    needsPermission: 'Permite las notificaciones para que este móvil te avise',
    failed: 'No se ha podido programar el aviso',
  },
  action: {
    show: 'Ver',
    open: 'Abrir',
    allow: 'Permitir',
  },
  lead: {
    title: 'Cuándo avisarte',
    before: '{{duration}} antes',
    atLeaveTime: 'A la hora de salir',
  },
  title: 'Notificaciones',
  permission: {
    granted: {
      label: 'Permitidas',
      title: 'Las notificaciones están permitidas',
      message:
        'Sandglass solo te avisa cuando es hora de salir. El aviso se ajusta a la previsión.',
    },
    denied: {
      label: 'Desactivadas',
      title: 'Las notificaciones están desactivadas',
      message:
        'Los avisos no sonarán hasta que actives las notificaciones en los ajustes del sistema.',
    },
    undetermined: {
      label: 'Sin configurar',
      title: 'Que no se te pase la hora de salir',
      message: 'Permite las notificaciones y Sandglass te avisará poco antes de la hora de salir.',
    },
    unsupported: {
      label: 'No disponibles',
      title: 'Los avisos no están disponibles',
      message:
        'Este dispositivo no puede mostrar notificaciones. Tu hora de salida está siempre en Inicio.',
    },
  },
  allow: 'Permitir notificaciones',
  openSettings: 'Abrir ajustes del sistema',
  exactAlarm: {
    title: 'Sonar a la hora exacta',
    subtitle: 'Permite «Alarmas y recordatorios» o Android podría retrasar los avisos.',
    hint: 'Permite «Alarmas y recordatorios» para que suene puntual',
  },
  list: {
    title: 'Tus avisos',
    emptyTitle: 'Aún no hay avisos',
    emptyMessage: 'Toca la campana junto a la hora de salida, en Inicio.',
    turnOff: 'Desactivar el aviso de {{place}}',
    turnedOff: 'Aviso desactivado',
  },
};
