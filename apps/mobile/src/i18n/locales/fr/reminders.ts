export const reminders = {
  bell: 'Me rappeler de partir',
  notification: {
    title: 'Partez à {{time}} pour {{place}}',
    body: 'Sur le sable\u00A0: {{timeRange}}.',
    partialBody: 'Sur le sable\u00A0: {{timeRange}}, moins longtemps que d’habitude.',
    channel: 'Rappels de départ',
    beachTime: 'Les heures sont celles de la plage.',
  },
  status: {
    scheduled: 'Rappel à {{time}}',
    scheduledDayBefore: 'Rappel la veille à {{time}}',
    fired: 'Rappel envoyé à {{time}}',
    waiting: 'Rappel en attente d’un créneau',
    otherDate: 'Votre rappel est prévu pour le {{date}}',
    denied: 'Activez les notifications dans les réglages du système',
    needsPermission: 'Autorisez les notifications pour recevoir vos rappels sur ce téléphone',
    failed: 'Le rappel n’a pas pu être programmé',
  },
  action: {
    show: 'Voir',
    open: 'Ouvrir',
    allow: 'Autoriser',
  },
  lead: {
    title: 'Quand vous prévenir',
    before: '{{duration}} avant',
    atLeaveTime: 'Au départ',
  },
  title: 'Notifications',
  permission: {
    granted: {
      label: 'Autorisées',
      title: 'Les notifications sont autorisées',
      message: 'Sandglass ne vous prévient qu’au moment de partir. Le rappel suit les prévisions.',
    },
    denied: {
      label: 'Désactivées',
      title: 'Les notifications sont désactivées',
      message:
        'Les rappels ne sonneront pas tant que les notifications seront désactivées dans les réglages du système.',
    },
    undetermined: {
      label: 'À configurer',
      title: 'Ne ratez plus l’heure du départ',
      message: 'Autorisez les notifications et Sandglass vous préviendra peu avant le départ.',
    },
    unsupported: {
      label: 'Indisponibles',
      title: 'Les rappels sont indisponibles',
      message:
        'Cet appareil ne peut pas afficher de notifications. L’heure de départ reste visible sur l’accueil.',
    },
  },
  allow: 'Autoriser les notifications',
  openSettings: 'Ouvrir les réglages',
  exactAlarm: {
    title: 'Sonner à l’heure exacte',
    subtitle:
      'Autorisez «\u00A0Alarmes et rappels\u00A0», sinon Android peut retarder les rappels.',
    hint: 'Autorisez «\u00A0Alarmes et rappels\u00A0» pour qu’il sonne à l’heure',
  },
  list: {
    title: 'Vos rappels',
    emptyTitle: 'Aucun rappel pour l’instant',
    emptyMessage: 'Touchez la cloche à côté de l’heure de départ, sur l’accueil.',
    turnOff: 'Désactiver le rappel pour {{place}}',
    turnedOff: 'Rappel désactivé',
  },
};
