export const trips = {
  add: 'Reise hinzufügen',
  editNamed: 'Reise nach {{name}} bearbeiten',
  phase: {
    current: 'Gerade unterwegs',
    upcoming: 'Demnächst',
    past: 'Vergangen',
  },
  dayCount_one: '{{count}}\u00A0Tag',
  dayCount_other: '{{count}}\u00A0Tage',
  progress: 'Tag {{day}} von {{dayCount}}',
  countdown_one: 'In {{count}} Tag',
  countdown_other: 'In {{count}} Tagen',
  outlook: {
    goodDays_one: '{{count}} guter Tag in der Vorhersage',
    goodDays_other: '{{count}} gute Tage in der Vorhersage',
    noGoodDay: 'Bisher kein guter Tag in der Vorhersage',
    laterDays_one: 'Für {{count}} weiteren Tag gibt es noch keine Vorhersage.',
    laterDays_other: 'Für {{count}} weitere Tage gibt es noch keine Vorhersage.',
    knownAlready: 'Gezeiten und Tageslicht stehen schon fest.',
  },
  empty: {
    title: 'Geht es bald ans Meer?',
    message: 'Trag deine Reisedaten ein, und Sandglass findet die besten Strandtage vor Ort.',
  },
  benefit: {
    tides: {
      title: 'Gezeiten, Monate im Voraus',
      message: 'Dazu Sonnenaufgang und Sonnenuntergang.',
    },
    forecast: {
      title: 'Gute Tage, eine Woche vorher',
      message: 'Eine Startzeit, sobald die Vorhersage da ist.',
    },
  },
  signIn: {
    title: 'Melde dich an, um Reisen zu planen',
    message: 'Sie bleiben in deinem Konto, auf jedem Handy.',
  },
  form: {
    newTitle: 'Neue Reise',
    editTitle: 'Reise bearbeiten',
    where: 'Wohin',
    when: 'Wann',
    place: 'Strand',
    startDate: 'Erster Tag',
    endDate: 'Letzter Tag',
    datesPassed: 'Diese Tage sind vorbei',
    checkDates: 'Prüfe die Reisedaten',
    save: 'Reise speichern',
    error: {
      endBeforeStart: 'Der letzte Tag darf nicht vor dem ersten liegen.',
      tripTooLong: 'Eine Reise darf bis zu {{max}} Tage dauern. Diese hat {{dayCount}}.',
    },
  },
  delete: {
    action: 'Reise löschen',
    title: 'Diese Reise löschen?',
    message: 'Der Strand und seine Routine bleiben gespeichert.',
  },
  missing: {
    title: 'Diese Reise ist nicht mehr gespeichert',
    message: 'Vielleicht wurde sie auf einem anderen Handy gelöscht.',
  },
};
