export const places = {
  title: 'Deine Orte',
  count: '{{placeCount}} von {{limit}} gespeichert',
  weekDetail: 'Vergleiche die nächsten sieben Tage',
  hint: 'Ziehe am Griff zum Sortieren oder wische zum Löschen nach links.',
  leaveAt: 'Los um {{time}}',
  leaveDayBefore: 'Los am Vortag um {{time}}',
  options: 'Optionen für {{name}}',
  position: 'Position {{position}} von {{placeCount}}',
  move: {
    top: 'An den Anfang',
    up: 'Nach oben',
    down: 'Nach unten',
  },
  rename: {
    action: 'Umbenennen',
    title: 'Wie nennst du ihn?',
    message: 'Der Name erscheint in deinen Erinnerungen und in Plänen, die du teilst.',
    label: 'Name',
    error: {
      required: 'Gib einen Namen ein.',
      tooLong: 'Verwende höchstens {{max}} Zeichen.',
      invalidCharacter: 'Der Name enthält ein Zeichen, das nicht gespeichert werden kann.',
    },
  },
  delete: {
    action: 'Ort löschen',
    title: '{{name}} löschen?',
    message: 'Routine und Erinnerung werden ebenfalls gelöscht.',
    messageWithTrips_one: 'Routine, Erinnerung und {{count}} Reise werden ebenfalls gelöscht.',
    messageWithTrips_other: 'Routine, Erinnerung und {{count}} Reisen werden ebenfalls gelöscht.',
  },
};
