export const setup = {
  save: 'Guardar lugar',
  defaultName: 'Mi playa',
  search: {
    title: 'Encuentra tu playa',
    label: 'Playa o localidad',
    clear: 'Borrar búsqueda',
    useLocation: 'Cerca de mí',
    pickOnMap: 'Elegir en el mapa',
    wellKnown: 'Playas conocidas',
    nearby: 'Playas cerca de ti',
    beaches: 'Playas',
    towns: 'Localidades, para abrir en el mapa',
    empty: {
      title: 'No se encontró ninguna playa',
      message: 'Prueba con la localidad más cercana o elige tu sitio en el mapa.',
    },
    offline: {
      title: 'No tienes conexión',
      message:
        'Para buscar una playa hace falta conexión. Los resultados aparecerán cuando la recuperes.',
    },
    unavailable: {
      title: 'La búsqueda ha fallado',
      message: 'Sandglass no responde. Inténtalo de nuevo en un momento.',
    },
  },
  location: {
    use: 'Usar mi ubicación',
    denied: 'Sandglass no tiene permiso para usar tu ubicación.',
    unavailable: 'No se encontró tu ubicación. Comprueba que la ubicación está activada.',
    openSettings: 'Ajustes',
  },
  map: {
    hint: 'Mueve el mapa o tócalo para poner el marcador',
    name: 'Nombre de este lugar',
    confirm: 'Usar este sitio',
  },
  nameError: {
    required: 'Ponle un nombre a este lugar.',
  },
  point: {
    offline: 'Conéctate a internet para guardar este lugar.',
    unavailable: 'Los datos de este lugar no se han cargado, así que aún no se puede guardar.',
  },
  link: {
    invalidValues: 'Algunos valores del enlace no eran válidos y se han omitido.',
    chooseBeach: 'La rutina del enlace está lista. Elige una playa para ella.',
    checkTravel: 'Rellenado desde un enlace. Indica tu trayecto antes de guardar.',
  },
  limit: {
    title: 'Añadir una playa',
    guest: {
      title: '¿Una playa más?',
      message: 'Sin cuenta, Sandglass guarda solo una playa.',
    },
    replace: 'Sustituir {{name}}',
    replaceHint: 'Nada cambia hasta que guardes la nueva',
    full: {
      title: 'Tienes {{max}} lugares',
      message:
        'Es el máximo que puede guardar una cuenta. Elimina uno para hacer sitio a otra playa.',
    },
    reached: 'No tienes sitio para otro lugar. Elimina uno antes.',
  },
  replace: {
    title: '¿Sustituir {{name}}?',
    message: 'Se eliminarán su rutina y su recordatorio, y se guardará {{newName}} en su lugar.',
    confirm: 'Sustituir',
  },
};
