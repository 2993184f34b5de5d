export const places = {
  title: 'Vos lieux',
  count: 'Enregistrés\u00A0: {{placeCount}} sur {{limit}}',
  weekDetail: 'Comparez les sept prochains jours',
  hint: 'Faites glisser la poignée pour réorganiser, ou balayez vers la gauche pour supprimer.',
  leaveAt: 'Partez à {{time}}',
  leaveDayBefore: 'Partez la veille à {{time}}',
  options: 'Options pour {{name}}',
  position: 'Position {{position}} sur {{placeCount}}',
  move: {
    top: 'Placer en premier',
    up: 'Monter',
    down: 'Descendre',
  },
  rename: {
    action: 'Renommer',
    title: 'Comment l’appelez-vous\u00A0?',
    message: 'Ce nom apparaît dans vos rappels et dans les sorties que vous partagez.',
    label: 'Nom',
    error: {
      required: 'Saisissez un nom.',
      tooLong: 'Utilisez {{max}} caractères au maximum.',
      invalidCharacter: 'Le nom contient un caractère impossible à enregistrer.',
    },
  },
  delete: {
    action: 'Supprimer le lieu',
    title: 'Supprimer {{name}}\u00A0?',
    message: 'Sa routine et son rappel seront aussi supprimés.',
    messageWithTrips_one: 'Sa routine, son rappel et {{count}} voyage seront aussi supprimés.',
    messageWithTrips_other: 'Sa routine, son rappel et {{count}} voyages seront aussi supprimés.',
  },
};
