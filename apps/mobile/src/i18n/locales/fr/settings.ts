export const settings = {
  preferences: 'Préférences',
  about: 'À propos',
  legal: 'Informations légales',
  replayWelcome: 'Revoir l’introduction',
  version: 'Sandglass {{version}}',
  language: {
    title: 'Langue',
    device: 'Celle de l’appareil',
  },
  theme: {
    title: 'Thème',
    auto: 'Auto',
    autoDescription: 'Suit le soleil sur votre plage',
    day: 'Jour',
    night: 'Nuit',
  },
  units: {
    title: 'Unités',
    metric: 'Métriques',
    imperial: 'Impériales',
    wind: 'Vitesse du vent',
    kmh: 'Kilomètres par heure',
    mph: 'Miles par heure',
    knots: 'Nœuds',
  },
};
