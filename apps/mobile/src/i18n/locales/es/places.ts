export const places = {
  title: 'Tus lugares',
  count: 'Guardados: {{placeCount}} de {{limit}}',
  weekDetail: 'Compara los próximos siete días',
  hint: 'Arrastra el tirador para ordenar o desliza a la izquierda para eliminar.',
  leaveAt: 'Sal a las {{time}}',
  leaveDayBefore: 'Sal el día anterior, a las {{time}}',
  options: 'Opciones de {{name}}',
  position: 'Posición {{position}} de {{placeCount}}',
  move: {
    top: 'Mover al principio',
    up: 'Subir',
    down: 'Bajar',
  },
  rename: {
    action: 'Cambiar nombre',
    title: '¿Cómo lo llamas?',
    message: 'El nombre aparece en tus recordatorios y en los planes que compartes.',
    label: 'Nombre',
    error: {
      required: 'Escribe un nombre.',
      tooLong: 'Usa {{max}} caracteres como máximo.',
      invalidCharacter: 'El nombre tiene un carácter que no se puede guardar.',
    },
  },
  delete: {
    action: 'Eliminar lugar',
    title: '¿Eliminar {{name}}?',
    message: 'También se eliminan su rutina y su recordatorio.',
    messageWithTrips_one: 'También se eliminan su rutina, su recordatorio y {{count}} viaje.',
    messageWithTrips_other: 'También se eliminan su rutina, su recordatorio y {{count}} viajes.',
  },
};
