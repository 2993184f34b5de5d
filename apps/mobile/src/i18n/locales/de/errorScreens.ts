export const errorScreens = {
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Bei Sandglass ist ein unerwartetes Problem aufgetreten. Deine gespeicherten Strände sind noch da.',
    action: 'Noch einmal versuchen',
  },
  notFound: {
    header: 'Seite nicht gefunden',
    title: 'Dieser Link führt ins Leere',
    message: 'Er ist vielleicht unvollständig oder braucht eine neuere Version von Sandglass.',
    action: 'Zur Startseite',
  },
};
