export const selection = {
  switcher: {
    title: 'Tus playas',
    open: '{{name}}. Cambiar de playa',
    add: 'Añadir una playa',
    week: 'Resumen de la semana',
    manage: 'Gestionar lugares',
  },
  empty: {
    title: '¿Cuál es tu playa?',
    message:
      'Elige una playa y cuéntanos cómo es un buen día para ti. Sandglass calcula cuándo salir.',
    choose: 'Elegir una playa',
    signIn: 'Ya tengo una cuenta',
  },
};
