export const selection = {
  switcher: {
    title: 'Vos plages',
    open: '{{name}}. Changer de plage',
    add: 'Ajouter une plage',
    week: 'Aperçu de la semaine',
    manage: 'Gérer les lieux',
  },
  empty: {
    title: 'Quelle est votre plage\u00A0?',
    message:
      'Choisissez une plage et décrivez votre journée idéale. Sandglass calcule l’heure du départ.',
    choose: 'Choisir une plage',
    signIn: 'J’ai déjà un compte',
  },
};
