export const setup = {
  save: 'Ort speichern',
  defaultName: 'Mein Strand',
  search: {
    title: 'Finde deinen Strand',
    label: 'Strand oder Ort',
    clear: 'Suche löschen',
    useLocation: 'In der Nähe',
    pickOnMap: 'Auf der Karte wählen',
    wellKnown: 'Bekannte Strände',
    nearby: 'Strände in deiner Nähe',
    beaches: 'Strände',
    towns: 'Ortschaften auf der Karte öffnen',
    empty: {
      title: 'Kein Strand gefunden',
      message: 'Versuch es mit dem nächsten Ort oder wähle deinen Platz auf der Karte.',
    },
    offline: {
      title: 'Du bist offline',
      message:
        'Die Suche braucht eine Verbindung. Die Ergebnisse laden, sobald du wieder online bist.',
    },
    unavailable: {
      title: 'Die Suche hat nicht geklappt',
      message: 'Sandglass antwortet nicht. Versuch es gleich noch einmal.',
    },
  },
  location: {
    use: 'Meinen Standort verwenden',
    denied: 'Sandglass darf deinen Standort nicht verwenden.',
    unavailable: 'Dein Standort wurde nicht gefunden. Prüfe, ob die Ortung eingeschaltet ist.',
    openSettings: 'Einstellungen',
  },
  map: {
    hint: 'Verschiebe die Karte oder tippe, um die Nadel zu setzen',
    name: 'Name dieses Ortes',
    confirm: 'Diesen Platz wählen',
  },
  nameError: {
    required: 'Gib diesem Ort einen Namen.',
  },
  point: {
    offline: 'Geh online, um diesen Ort zu speichern.',
    unavailable:
      'Die Angaben zu diesem Ort wurden nicht geladen, daher lässt er sich noch nicht speichern.',
  },
  link: {
    invalidValues: 'Einige Werte im Link waren ungültig und wurden ausgelassen.',
    chooseBeach: 'Die Routine aus dem Link ist bereit. Wähle einen Strand dafür.',
    checkTravel: 'Aus einem Link übernommen. Trag vor dem Speichern deine eigene Anfahrt ein.',
  },
  limit: {
    title: 'Strand hinzufügen',
    guest: {
      title: 'Noch ein Strand?',
      message: 'Ohne Konto speichert Sandglass nur einen Strand.',
    },
    replace: '{{name}} ersetzen',
    replaceHint: 'Bis du den neuen speicherst, ändert sich nichts',
    full: {
      title: 'Du hast {{max}} Orte',
      message:
        'Mehr kann ein Konto nicht speichern. Lösche einen, um Platz für einen neuen Strand zu schaffen.',
    },
    reached: 'Du hast keinen Platz für einen weiteren Ort. Lösche zuerst einen.',
  },
  replace: {
    title: '{{name}} ersetzen?',
    message: 'Routine und Erinnerung werden gelöscht, stattdessen wird {{newName}} gespeichert.',
    confirm: 'Ersetzen',
  },
};
