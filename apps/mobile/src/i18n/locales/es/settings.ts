export const settings = {
  preferences: 'Preferencias',
  about: 'Acerca de',
  legal: 'Información legal',
  replayWelcome: 'Repetir la bienvenida',
  version: 'Sandglass {{version}}',
  language: {
    title: 'Idioma',
    device: 'El del dispositivo',
  },
  theme: {
    title: 'Tema',
    auto: 'Automático',
    autoDescription: 'Sigue el sol de tu playa',
    day: 'Día',
    night: 'Noche',
  },
  units: {
    title: 'Unidades',
    metric: 'Métricas',
    imperial: 'Imperiales',
    wind: 'Velocidad del viento',
    kmh: 'Kilómetros por hora',
    mph: 'Millas por hora',
    knots: 'Nudos',
  },
};
