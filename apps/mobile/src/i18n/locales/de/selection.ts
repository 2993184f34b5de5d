export const selection = {
  switcher: {
    title: 'Deine Strände',
    open: '{{name}}. Strand wechseln',
    add: 'Strand hinzufügen',
    week: 'Wochenübersicht',
    manage: 'Orte verwalten',
  },
  empty: {
    title: 'Wo ist dein Strand?',
    message:
      'Wähle einen Strand und sag, wie ein guter Tag für dich aussieht. Sandglass berechnet, wann du losmusst.',
    choose: 'Strand auswählen',
    signIn: 'Ich habe schon ein Konto',
  },
};
