export const sharing = {
  share: {
    button: 'Compartir este plan',
    message: 'Mi plan de playa: {{name}}, {{date}}',
    error: {
      offline: 'Necesitas conexión para crear el enlace.',
      rateLimited: 'Has compartido muchos planes. Inténtalo dentro de una hora.',
      failed: 'No se ha podido compartir el plan.',
    },
  },
  title: 'Plan compartido',
  subtitle: 'Plan compartido · {{date}}',
  datePassed:
    'La fecha de este plan ya ha pasado. Estos son los próximos días, con la misma rutina.',
  routine: 'La rutina de este plan',
  limits: 'Límites personales',
  travelNote: 'La hora de salida cuenta con {{duration}} de trayecto. Indica el tuyo al guardar.',
  save: 'Guardar como mi lugar',
  openApp: 'Planear mi día de playa',
  problem: {
    expired: {
      title: 'El enlace de este plan ha caducado',
      message:
        'Los enlaces duran 30 días. Pide a quien te lo envió que vuelva a compartir el plan.',
    },
    unknown: {
      title: 'No encontramos este plan',
      message:
        'Puede que el enlace esté incompleto o que el plan se haya eliminado. Pide uno nuevo.',
    },
    offline: {
      title: 'No tienes conexión',
      message: 'El plan se abrirá en cuanto recuperes la conexión.',
    },
    unavailable: {
      title: 'El plan no se ha cargado',
      message: 'Sandglass no responde. Inténtalo de nuevo en un momento.',
    },
  },
};
