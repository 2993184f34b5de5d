import type { LinkPageTexts } from './en.js';

export const es: LinkPageTexts = {
  openApp: 'Abrir en Sandglass',
  aboutTitle: '¿Aún no conoces Sandglass?',
  aboutBody: 'Sigue la marea, el sol y el viento, y te dice cuándo salir hacia la playa.',
  disclaimer:
    'Las estimaciones pueden llegar tarde, faltar o ser erróneas. Consulta las condiciones, los avisos, las normas de acceso y los consejos de seguridad oficiales del lugar.',
  signIn: {
    label: 'Iniciar sesión',
    title: 'Solo falta un toque',
    body: 'Abre este enlace en el móvil donde tienes Sandglass. Funciona una vez, durante 15 minutos.',
  },
  signInIncomplete: {
    label: 'Iniciar sesión',
    title: 'Este enlace está incompleto',
    body: 'Usa el botón del correo o pide un enlace nuevo en Sandglass.',
  },
  plan: {
    label: 'Plan de playa compartido',
    body: 'Abre el plan para ver las condiciones más recientes y tu hora de salida.',
  },
  planExpired: {
    label: 'Plan de playa compartido',
    title: 'El enlace de este plan ha caducado',
    body: 'Los enlaces duran 30 días. Pide uno nuevo o planea tu propio día de playa.',
  },
  planUnknown: {
    label: 'Plan de playa compartido',
    title: 'No encontramos este plan',
    body: 'Puede que el enlace esté incompleto o que el plan se haya eliminado. Pide uno nuevo.',
  },
  setup: {
    label: 'Configuración rápida',
    title: 'Configura tu playa',
    body: 'Abre Sandglass con estos datos ya rellenados. Puedes cambiarlo todo antes de guardar.',
  },
  routine: {
    title: 'Las condiciones ideales',
    tide: 'Marea',
    temperature: 'Temperatura',
    wind: 'Viento',
    rain: 'Probabilidad de lluvia',
    stay: 'Estancia',
    earliestLeaveTime: 'Salir a partir de las',
    latestHomeTime: 'En casa antes de las',
    uvIndex: 'Índice UV',
    gusts: 'Rachas',
    waves: 'Olas',
    windDirections: 'Viento del',
    upTo: (value) => `Hasta ${value}`,
    atLeast: (value) => `Al menos ${value}`,
  },
  tides: {
    any: 'Cualquiera',
    rising: 'Subiendo',
    falling: 'Bajando',
    nearHigh: 'Cerca de la pleamar',
    nearLow: 'Cerca de la bajamar',
  },
  directions: { N: 'N', NE: 'NE', E: 'E', SE: 'SE', S: 'S', SW: 'SO', W: 'O', NW: 'NO' },
};
