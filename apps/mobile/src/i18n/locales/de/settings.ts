export const settings = {
  preferences: 'Einstellungen',
  about: 'Über die App',
  legal: 'Rechtliches',
  replayWelcome: 'Einführung ansehen',
  version: 'Sandglass {{version}}',
  language: {
    title: 'Sprache',
    device: 'Wie das Gerät',
  },
  theme: {
    title: 'Design',
    auto: 'Automatisch',
    autoDescription: 'Folgt der Sonne an deinem Strand',
    day: 'Tag',
    night: 'Nacht',
  },
  units: {
    title: 'Einheiten',
    metric: 'Metrisch',
    imperial: 'Imperial',
    wind: 'Windgeschwindigkeit',
    kmh: 'Kilometer pro Stunde',
    mph: 'Meilen pro Stunde',
    knots: 'Knoten',
  },
};
