export const settings = {
  preferences: 'Preferências',
  about: 'Sobre',
  legal: 'Informação legal',
  replayWelcome: 'Rever a introdução',
  version: 'Sandglass {{version}}',
  language: {
    title: 'Idioma',
    device: 'O do dispositivo',
  },
  theme: {
    title: 'Tema',
    auto: 'Automático',
    autoDescription: 'Segue o sol na tua praia',
    day: 'Dia',
    night: 'Noite',
  },
  units: {
    title: 'Unidades',
    metric: 'Métricas',
    imperial: 'Imperiais',
    wind: 'Velocidade do vento',
    kmh: 'Quilómetros por hora',
    mph: 'Milhas por hora',
    knots: 'Nós',
  },
};
