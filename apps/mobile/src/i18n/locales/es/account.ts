export const account = {
  card: {
    title: 'Inicia sesión para añadir más lugares',
    message: 'Guarda hasta 50 playas y tus viajes en todos tus móviles.',
    action: 'Iniciar sesión con correo',
  },
  signIn: {
    title: 'Iniciar sesión',
  },
  form: {
    title: 'Tus playas, en todos tus móviles',
    message:
      'Guarda hasta 50 lugares y tus viajes. Sin contraseña: te enviamos un enlace por correo.',
    email: 'Correo electrónico',
    placeholder: 'nombre@example.com',
    invalidEmail: 'Escribe una dirección como nombre@example.com.',
    submit: 'Enviar enlace de acceso',
    note: '¿Es tu primera vez? El enlace crea tu cuenta. Solo usamos tu dirección para que inicies sesión.',
  },
  sendError: {
    failed: 'No hemos podido enviar el enlace. Revisa tu conexión.',
    unavailable: 'Ahora no podemos enviar correos. Inténtalo en un momento.',
    tooMany:
      'Se han pedido demasiados enlaces. Usa uno de tu bandeja de entrada o inténtalo más tarde.',
    refused: 'No se ha aceptado esta dirección. Comprueba que esté bien escrita.',
  },
  inbox: {
    title: 'Revisa tu correo',
    message: 'Abre el enlace en este móvil. Funciona una vez, durante 15 minutos.',
    sentTo: 'Enviado a',
    change: 'Usar otra dirección',
    open: 'Abrir el correo',
    noMailApp: 'No se ha encontrado ninguna app de correo.',
    resend: 'Reenviar enlace',
    resendIn: 'Reenviar en {{seconds}}\u00A0s',
    resent: 'Un enlace nuevo va de camino.',
    spamHint: '¿Nada después de un minuto? Mira en la carpeta de spam.',
  },
  verifying: {
    title: 'Iniciando sesión',
    message: 'Estamos comprobando el enlace y trayendo tus playas.',
    done: 'Sesión iniciada como {{email}}',
  },
  verifyFailed: {
    title: 'No hemos podido comprobar el enlace',
    message: 'Revisa tu conexión e inténtalo de nuevo. El enlace dura 15 minutos.',
  },
  expired: {
    title: 'El enlace ha caducado, pide uno nuevo',
    message: 'Un enlace de acceso funciona una vez, durante 15 minutos.',
    action: 'Pedir un enlace nuevo',
  },
  alreadySignedIn: {
    title: 'Ya has iniciado sesión',
    message: 'Ese enlace ha caducado o ya se ha usado. La sesión sigue abierta en este móvil.',
    action: 'Continuar',
  },
  confirm: {
    title: '¿Es tuya esta dirección?',
    message:
      'Este móvil no ha pedido este enlace. Si continúas, los lugares que tengas aquí se guardarán en esta cuenta.',
    switchTitle: '¿Cambiar de cuenta?',
    switchMessage: 'Los lugares y viajes de {{email}} se quitarán de este móvil.',
    signInAs: 'Iniciar sesión como',
    accept: 'Sí, iniciar sesión',
  },
  unsent_one: '{{count}} cambio no ha llegado a tu cuenta y se perderá.',
  unsent_other: '{{count}} cambios no han llegado a tu cuenta y se perderán.',
  title: 'Cuenta',
  signedInAs: 'Sesión iniciada como',
  places: 'Lugares',
  placeCount: '{{used}} de {{limit}}',
  sync: {
    group: 'Sincronización',
    now: 'Sincronizar ahora',
    status: {
      guest: 'Guardado en este móvil',
      synced: 'Todo está sincronizado',
      syncing: 'Sincronizando…',
      offline: 'Sin conexión',
      failed: 'Ahora no se puede sincronizar',
      rejected: 'Hay cambios solo en este móvil',
      signInRequired: 'Vuelve a iniciar sesión para sincronizar',
    },
    waiting_one: '{{count}} cambio espera en este móvil',
    waiting_other: '{{count}} cambios esperan en este móvil',
    notRestored: 'Aún no hemos podido traer los lugares de tu cuenta.',
    storageFailed: 'El móvil no ha podido guardar el último cambio. Libera algo de espacio.',
    review: 'Revisar',
  },
  rejected: {
    group: 'Solo en este móvil',
    placeLimit:
      'Tu cuenta ya tiene 50 lugares, así que {{name}} se queda en este móvil. Elimina otro lugar y se sincronizará.',
    tripLimit:
      'Tu cuenta no admite más viajes, así que el viaje a {{name}} se queda en este móvil. Elimina viajes antiguos y reinténtalo.',
    change: 'Tu cuenta no ha aceptado un cambio en {{name}}. Se queda en este móvil.',
    deletion: 'Tu cuenta no ha aceptado una eliminación.',
    discard: 'Descartar',
    discardTitle: '¿Descartar estos cambios?',
    discardMessage: 'Este móvil volverá a lo que hay guardado en tu cuenta.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Tus lugares, viajes y recordatorios se quitan de este móvil. Siguen en tu cuenta.',
    anyway: 'Cerrar de todos modos',
    done: 'Has cerrado la sesión.',
  },
  deletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Se eliminarán tus lugares, viajes, planes compartidos y comentarios en todas partes. No se puede deshacer.',
    failed: 'No hemos podido eliminar tu cuenta. Revisa tu conexión.',
    signInRequired: 'Vuelve a iniciar sesión para eliminar tu cuenta.',
    done: 'Tu cuenta se ha eliminado.',
  },
};
