export const welcome = {
  skip: 'Passer',
  next: 'Suivant',
  continue: 'Continuer',
  signIn: 'Connexion',
  progress: 'Étape {{step}} sur {{total}}',
  leaveTime: {
    title: 'Sachez quand partir à la plage',
    message: 'Sandglass suit la marée, le soleil et le vent, et vous donne une heure de départ.',
    cardTitle: 'Partez à {{time}}',
    cardMessage: 'Marée basse, {{temperature}}, brise légère',
  },
  routine: {
    title: 'Votre marée, votre météo idéale',
    message:
      'Pêche à pied ou vent pour le kite\u00A0? Décrivez votre journée idéale, plage par plage.',
  },
  timeline: {
    title: 'Voyez pourquoi, heure par heure',
    message:
      'Votre créneau, c’est quand tout s’aligne. Sinon, vous voyez le prochain jour favorable.',
  },
  reminder: {
    title: 'Un rappel quand il est temps de partir',
    message: 'Touchez la cloche et profitez de votre matinée. Le rappel suit les prévisions.',
    cardTitle: 'À vos serviettes\u00A0!',
  },
};
