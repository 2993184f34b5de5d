export const reminders = {
  bell: 'Avisarme para salir',
  notification: {
    title: 'Sal a las {{time}} hacia {{place}}',
    body: 'En la arena: {{timeRange}}.',
    partialBody: 'En la arena: {{timeRange}}, menos tiempo del habitual.',
    channel: 'Recordatorios de salida',
    beachTime: 'Las horas son las de la playa.',
  },
  status: {
    scheduled: 'Recordatorio a las {{time}}',
    scheduledDayBefore: 'Recordatorio el día anterior a las {{time}}',
    fired: 'Te avisamos a las {{time}}',
    waiting: 'Recordatorio a la espera de una franja',
    otherDate: 'Tu recordatorio es para el {{date}}',
    denied: 'Activa las notificaciones en los ajustes del sistema',
    needsPermission: 'Permite las notificaciones para que este móvil te avise',
    failed: 'No se ha podido programar el recordatorio',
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
        'Sandglass solo te avisa cuando es hora de salir. El recordatorio se ajusta a la previsión.',
    },
    denied: {
      label: 'Desactivadas',
      title: 'Las notificaciones están desactivadas',
      message:
        'Los recordatorios no sonarán hasta que actives las notificaciones en los ajustes del sistema.',
    },
    undetermined: {
      label: 'Sin configurar',
      title: 'Que no se te pase la hora de salir',
      message: 'Permite las notificaciones y Sandglass te avisará poco antes de la hora de salir.',
    },
    unsupported: {
      label: 'No disponibles',
      title: 'Los recordatorios no están disponibles',
      message:
        'Este dispositivo no puede mostrar notificaciones. Tu hora de salida está siempre en Inicio.',
    },
  },
  allow: 'Permitir notificaciones',
  openSettings: 'Abrir ajustes del sistema',
  exactAlarm: {
    title: 'Sonar a la hora exacta',
    subtitle: 'Permite «Alarmas y recordatorios» o Android podría retrasarlos.',
    hint: 'Permite «Alarmas y recordatorios» para que suene puntual',
  },
  list: {
    title: 'Tus recordatorios',
    emptyTitle: 'Aún no hay recordatorios',
    emptyMessage: 'Toca la campana junto a la hora de salida, en Inicio.',
    turnOff: 'Desactivar el recordatorio de {{place}}',
    turnedOff: 'Recordatorio desactivado',
  },
};
