export const legal = {
  privacy: {
    title: 'Privacidad',
    summary:
      'Sandglass no tiene anuncios y funciona sin cuenta. El responsable de los datos aquí descritos es {{operator}}.',
  },
  terms: {
    title: 'Condiciones de uso',
    summary:
      '{{operator}} ofrece Sandglass para ayudarte a planear salidas a la playa. Al usarlo, aceptas estas condiciones.',
  },
  safety: {
    title: 'Seguridad',
    summary:
      'Una buena franja significa que la previsión encaja con tus preferencias. Nunca significa que la playa sea segura.',
  },
  credits: {
    title: 'Fuentes de los datos',
    summary:
      'Sandglass se basa en el trabajo de estas personas y proyectos. Adapta sus datos, sin que ello implique su respaldo.',
    forecasts: 'Tus previsiones',
    noForecasts: 'Las fuentes aparecen aquí al cargar una previsión.',
    builtIn: 'En la app',
    usage: {
      beaches: 'Playas y costas',
      towns: 'Localidades',
      tides: 'Mareógrafos',
      maps: 'Mapas',
      countries: 'Nombres de países',
      font: 'Tipografía',
      icons: 'Iconos',
    },
  },
  sections: {
    device: {
      title: 'En tu móvil',
      body: 'Tus lugares, rutinas, ajustes, previsiones y comentarios sin enviar se guardan en este móvil. Aquí se calculan los planes y se programan los recordatorios.',
    },
    location: {
      title: 'Playas y tu ubicación',
      body: 'Nuestro servidor recibe tus búsquedas y las coordenadas de tus playas y marcadores. El proveedor meteorológico recibe coordenadas redondeadas y nada sobre ti; guardamos su respuesta hasta 7 días. Tu ubicación solo se lee cuando lo pides, para ordenar resultados (redondeada a 1\u00A0km aprox.) o colocar el marcador.',
    },
    account: {
      title: 'Con una cuenta',
      body: 'Para ofrecerte la cuenta, guardamos tu correo, lugares, rutinas, viajes y recordatorios hasta que los elimines. Los enlaces de acceso pasan por nuestro servicio de correo y caducan en 15 minutos. Una sesión termina tras un año sin uso.',
    },
    sharing: {
      title: 'Planes compartidos y comentarios',
      body: 'Quien tenga el enlace de un plan ve el lugar, la rutina y la fecha, pero no quién lo compartió. Estos datos se borran a los 30 días. Los comentarios se guardan sin plazo, con la versión de la app y, si has iniciado sesión, vinculados a tu cuenta.',
    },
    logs: {
      title: 'Registros del servidor',
      body: 'Nuestro servidor no registra direcciones IP, correos ni coordenadas. Para limitar abusos, cuenta las solicitudes por dirección IP o cuenta y guarda un hash de esta durante un día aproximadamente.',
    },
    thirdParties: {
      title: 'Mapas e informes de fallos',
      body: 'Al abrir un mapa, Google recibe tu dirección IP, datos del dispositivo y la zona mostrada. Sentry recibe informes de errores y recuentos de sesiones, con la versión de la app, datos del dispositivo y un ID de instalación aleatorio. No adjuntamos correo ni ubicación.',
    },
    rights: {
      title: 'Tus derechos',
      body: 'Eliminar la cuenta en Ajustes la borra al instante, con sus planes compartidos y comentarios. Escríbenos para obtener una copia de tus datos, corregirlos u oponerte a su uso. También puedes reclamar ante tu autoridad de protección de datos.',
    },
    estimates: {
      title: 'Estimaciones, no promesas',
      body: 'Las previsiones, mareas, planes y recordatorios pueden llegar tarde, faltar o ser erróneos. No los uses para navegar ni en decisiones de las que dependa una vida. Ir o no es decisión tuya.',
    },
    fairUse: {
      title: 'Uso correcto',
      body: 'Usa Sandglass para tus salidas, con tu propio correo. No sobrecargues el servicio, no recopiles datos en masa ni compartas contenido ilícito. En esos casos podemos limitar o cancelar el acceso.',
    },
    content: {
      title: 'Tu contenido y el de terceros',
      body: 'Lo que introduces sigue siendo tuyo. Nos permites guardarlo, mostrar los planes que compartes y usar tus comentarios. Los demás datos conservan las licencias de Fuentes de los datos, y a los mapas se aplican las condiciones de Google Maps.',
    },
    liability: {
      title: 'Disponibilidad y responsabilidad',
      body: 'El servicio y estas condiciones pueden cambiar, y el servicio puede interrumpirse o terminar. Hasta donde la ley lo permita, no respondemos de los daños por confiar en él. Conservas tus derechos como consumidor y puedes dejarlo cuando quieras.',
    },
    localAdvice: {
      title: 'Los avisos locales mandan',
      body: 'Consulta las condiciones, los avisos y las normas de acceso oficiales, y respeta las banderas y a los socorristas. Sandglass no sabe de corrientes, calidad del agua, medusas, desprendimientos ni cierres.',
    },
    water: {
      title: 'Mareas y corrientes',
      body: 'La marea puede llegar antes y más alta de lo indicado y aislar calas y bancos de arena. Ten claro cómo volver. En una corriente de resaca, no nades contra ella: flota, pide ayuda y nada en paralelo a la orilla.',
    },
    weather: {
      title: 'Tormentas, viento y sol',
      body: 'Sal del agua y de la playa si oyes truenos. El viento de tierra arrastra hinchables y tablas mar adentro. Entra despacio en el agua fría, usa sombra y protector solar y ten a los niños a tu alcance.',
    },
    emergency: {
      title: 'En una emergencia',
      body: 'Avisa a un socorrista y llama al número de emergencias local, como el 112 en Europa o el 911 en Norteamérica. Lanza algo que flote en lugar de meterte en el agua.',
    },
  },
};
