export const welcome = {
  skip: 'Omitir',
  next: 'Siguiente',
  continue: 'Continuar',
  signIn: 'Iniciar sesión',
  progress: 'Paso {{step}} de {{total}}',
  leaveTime: {
    title: 'Descubre cuándo salir hacia la playa',
    message: 'Sandglass sigue la marea, el sol y el viento, y te da una sola hora.',
    cardTitle: 'Sal a las {{time}}',
    cardMessage: 'Marea baja, {{temperature}}, brisa suave',
  },
  routine: {
    title: 'Tu marea y el tiempo que te gusta',
    message: '¿Charcas en bajamar o viento para el kite? Di qué es un buen día en cada playa.',
  },
  timeline: {
    title: 'Entiende por qué, hora a hora',
    message: 'Tu franja es cuando todo encaja. Si hoy no puede ser, verás el próximo día bueno.',
  },
  reminder: {
    title: 'Recibe un aviso a la hora de salir',
    message: 'Toca la campana y sigue con tu mañana. El recordatorio se ajusta a la previsión.',
    cardTitle: 'Hora de coger la toalla',
  },
};
