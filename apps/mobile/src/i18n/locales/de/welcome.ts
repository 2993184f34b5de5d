export const welcome = {
  skip: 'Überspringen',
  next: 'Weiter',
  continue: 'Los geht’s',
  signIn: 'Anmelden',
  progress: 'Schritt {{step}} von {{total}}',
  leaveTime: {
    title: 'Zur besten Zeit an den Strand',
    message: 'Sandglass prüft Gezeiten, Sonne und Wind und sagt dir, wann du losmusst.',
    cardTitle: 'Los um {{time}}',
    cardMessage: 'Ebbe, {{temperature}}, leichte Brise',
  },
  routine: {
    title: 'Deine Gezeiten, dein Wetter',
    message: 'Watt bei Ebbe oder Wind zum Kiten? Sag für jeden Strand, was ein guter Tag ist.',
  },
  timeline: {
    title: 'Sieh warum, Stunde für Stunde',
    message:
      'Dein Zeitfenster ist da, wo alles passt. Klappt es heute nicht, siehst du den nächsten guten Tag.',
  },
  reminder: {
    title: 'Ein Stups, wenn es Zeit wird',
    message: 'Tippe auf die Glocke und genieß den Morgen. Die Erinnerung folgt der Vorhersage.',
    cardTitle: 'Pack das Handtuch ein',
  },
};
