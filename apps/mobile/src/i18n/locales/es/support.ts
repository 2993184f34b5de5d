export const support = {
  title: 'Ayuda',
  planning: 'Tu plan',
  app: 'La app',
  contact: {
    title: 'Contacto',
    noMailApp: 'No hay app de correo. Escribe a {{email}}.',
  },
  leaveTime: {
    question: '¿Cómo se calcula la hora de salida?',
    answer:
      'Sandglass busca las primeras horas de luz que cumplen todos tus límites durante toda la estancia y resta el trayecto. No tiene en cuenta el tráfico. Las horas son siempre las de la playa.',
  },
  noWindow: {
    question: '¿Por qué no hay una franja adecuada?',
    answer:
      'Basta un límite, o una tormenta, para descartar una hora. Inicio indica la causa y el gráfico la muestra hora a hora. Prueba una estancia más corta, límites más amplios o cualquier marea: la franja de pleamar o bajamar solo dura tres horas.',
  },
  tides: {
    question: '¿Qué precisión tienen las mareas?',
    answer:
      'Se predicen para el mareógrafo que mejor representa tu playa. Lejos de él, o en una ría o laguna, pueden desviarse media hora o más. Sin mareógrafo se usa un modelo menos preciso. Toca Fuente en Previsión para ver el tuyo.',
  },
  confidence: {
    question: '¿Qué significa la fiabilidad?',
    answer:
      'Es alta hasta dos días, media hasta cinco y después baja. Disminuye si la previsión tiene más de seis horas, si falta un dato que has limitado o si el plan depende de una marea incierta.',
  },
  reminders: {
    question: '¿Por qué no sonó mi recordatorio?',
    answer:
      'La campana crea un recordatorio por playa, para la fecha que estabas viendo. Se ajusta a la previsión y no suena si la franja desaparece. Revisa Notificaciones en Ajustes. En Android, permite también «Alarmas y recordatorios» para que no se retrase.',
  },
  offline: {
    question: '¿Funciona sin conexión?',
    answer:
      'Sí. Los planes se calculan en tu móvil con la última previsión e indican su antigüedad. Tus cambios se guardan y se sincronizan después. La búsqueda, los mapas, compartir e iniciar sesión requieren conexión.',
  },
  account: {
    question: '¿Necesito una cuenta?',
    answer:
      'Para una playa, no. Una cuenta guarda hasta 50 playas y tus viajes en todos tus móviles, incluida la playa que ya tienes. Puedes cerrar sesión o eliminarla en Ajustes › Cuenta.',
  },
  signIn: {
    question: 'Mi enlace de acceso no funciona',
    answer:
      'Cada enlace funciona una vez, durante 15 minutos. Pide otro y ábrelo en este móvil. Si no llega el correo, revisa la dirección y la carpeta de spam.',
  },
  feedback: {
    title: 'Enviar comentarios',
    heading: 'Ayuda a mejorar Sandglass',
    message: '¿Falló una hora de salida o echas algo en falta? Dinos la playa y el día.',
    label: 'Tu mensaje',
    counter: '{{length}} / {{max}}',
    counterLabel: '{{length}} de {{max}} caracteres',
    guestNote: 'Se envía de forma anónima, con la versión de la app.',
    accountNote: 'Se envía con tu cuenta y la versión de la app.',
    send: 'Enviar',
    invalid: {
      required: 'Escribe primero un mensaje.',
      tooLong: 'Acórtalo a {{max}} caracteres.',
    },
    sendError: {
      failed: 'No se ha enviado. Tu mensaje queda guardado en este móvil.',
      rateLimited: 'Demasiados mensajes. El tuyo queda guardado: prueba en una hora.',
      rejected: 'No se puede enviar este mensaje. Quita los caracteres inusuales.',
    },
    sent: {
      title: '¡Gracias!',
      message: 'Tu mensaje ha llegado. Si necesitas respuesta, escribe a {{email}}.',
    },
  },
};
