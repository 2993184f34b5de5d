export const trips = {
  add: 'Ajouter un voyage',
  editNamed: 'Modifier le voyage à {{name}}',
  phase: {
    current: 'En cours',
    upcoming: 'À venir',
    past: 'Passés',
  },
  dayCount_one: '{{count}}\u00A0jour',
  dayCount_other: '{{count}}\u00A0jours',
  progress: 'Jour {{day}} sur {{dayCount}}',
  countdown_one: 'Dans {{count}} jour',
  countdown_other: 'Dans {{count}} jours',
  outlook: {
    goodDays_one: '{{count}} jour favorable prévu',
    goodDays_other: '{{count}} jours favorables prévus',
    noGoodDay: 'Aucun jour favorable prévu pour l’instant',
    laterDays_one: '{{count}} autre jour n’a pas encore de prévisions.',
    laterDays_other: '{{count}} autres jours n’ont pas encore de prévisions.',
    knownAlready: 'Les marées et les heures de jour sont déjà connues.',
  },
  empty: {
    title: 'Bientôt le départ\u00A0?',
    message:
      'Ajoutez vos dates de voyage, et Sandglass trouve les meilleurs jours de plage sur place.',
  },
  benefit: {
    tides: {
      title: 'Les marées, des mois à l’avance',
      message: 'Avec le lever et le coucher du soleil de chaque jour.',
    },
    forecast: {
      title: 'Les jours favorables, une semaine avant',
      message: 'Une heure de départ dès l’arrivée des prévisions.',
    },
  },
  signIn: {
    title: 'Connectez-vous pour prévoir vos voyages',
    message: 'Ils restent dans votre compte, sur tous vos téléphones.',
  },
  form: {
    newTitle: 'Nouveau voyage',
    editTitle: 'Modifier le voyage',
    where: 'Où',
    when: 'Quand',
    place: 'Plage',
    startDate: 'Premier jour',
    endDate: 'Dernier jour',
    datesPassed: 'Ces dates sont passées',
    checkDates: 'Vérifiez les dates',
    save: 'Enregistrer le voyage',
    error: {
      endBeforeStart: 'Le dernier jour ne peut pas précéder le premier.',
      tripTooLong: 'Un voyage peut durer jusqu’à {{max}} jours. Celui-ci en compte {{dayCount}}.',
    },
  },
  delete: {
    action: 'Supprimer le voyage',
    title: 'Supprimer ce voyage\u00A0?',
    message: 'La plage et sa routine restent enregistrées.',
  },
  missing: {
    title: 'Ce voyage n’est plus enregistré',
    message: 'Il a peut-être été supprimé sur un autre téléphone.',
  },
};
