export const wind = {
  title: 'Windkarte',
  recenter: 'Auf den Strand zentrieren',
  play: 'Nächste Stunden abspielen',
  pause: 'Pause',
  slider: 'Stunde',
  atBeach: '{{speed}} am Strand',
  noValue: 'Keine Winddaten für diese Stunde',
  gusts: 'Böen {{gust}}',
  gustsUnavailable: 'Böen nicht verfügbar',
  areaSummary: 'Rund um den Strand weht der Wind mit {{range}}.',
  legend: {
    label: 'Die Pfeile zeigen, wohin der Wind weht: blau bei Flaute, rot ab {{speed}}.',
    maximum: '{{value}}+\u00A0{{unit}}',
  },
  beyondRange:
    '{{selection}} liegt außerhalb der 48 Stunden dieser Karte. Die Auswahl bleibt, bis du den Regler bewegst.',
  lastSavedHour: 'Das ist die letzte gespeicherte Stunde.',
  missing: {
    offline: {
      title: 'Karte offline nicht verfügbar',
      message:
        'Für diesen Strand ist noch keine Windkarte gespeichert. Sie lädt, sobald du wieder online bist.',
    },
    unavailable: {
      title: 'Die Windkarte wurde nicht geladen',
      message: 'Der Wetterdienst antwortet nicht. Versuch es gleich noch einmal.',
    },
  },
  beachTime: 'Ortszeit am Strand',
};
