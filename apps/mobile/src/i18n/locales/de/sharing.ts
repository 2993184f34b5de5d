export const sharing = {
  share: {
    button: 'Diesen Plan teilen',
    message: 'Mein Strandplan: {{name}}, {{date}}',
    error: {
      offline: 'Für den Link brauchst du eine Internetverbindung.',
      rateLimited: 'Du hast sehr viele Pläne geteilt. Versuch es in einer Stunde wieder.',
      failed: 'Der Plan konnte nicht geteilt werden.',
    },
  },
  title: 'Geteilter Plan',
  subtitle: 'Geteilter Plan · {{date}}',
  datePassed:
    'Das Datum dieses Plans ist vorbei. Hier sind die nächsten Tage mit derselben Routine.',
  routine: 'Die Routine hinter diesem Plan',
  limits: 'Persönliche Grenzen',
  travelNote:
    'Die Startzeit rechnet mit {{duration}} Anfahrt. Beim Speichern gibst du deine eigene an.',
  save: 'Als meinen Ort speichern',
  openApp: 'Eigenen Strandtag planen',
  problem: {
    expired: {
      title: 'Dieser Plan-Link ist abgelaufen',
      message: 'Links gelten 30 Tage. Lass dir den Plan noch einmal schicken.',
    },
    unknown: {
      title: 'Diesen Plan finden wir nicht',
      message:
        'Vielleicht ist der Link unvollständig oder der Plan wurde gelöscht. Lass dir einen neuen schicken.',
    },
    offline: {
      title: 'Du bist offline',
      message: 'Der Plan öffnet sich, sobald du wieder online bist.',
    },
    unavailable: {
      title: 'Der Plan wurde nicht geladen',
      message: 'Sandglass antwortet gerade nicht. Versuch es gleich noch einmal.',
    },
  },
};
