export const errorScreens = {
  crash: {
    title: 'Algo ha salido mal',
    message: 'Sandglass ha tenido un problema inesperado. Tus playas guardadas siguen aquí.',
    action: 'Volver a intentarlo',
  },
  notFound: {
    header: 'Página no encontrada',
    title: 'Este enlace no lleva a ninguna parte',
    message: 'Puede que esté incompleto o que necesite una versión más reciente de Sandglass.',
    action: 'Ir a Inicio',
  },
};
