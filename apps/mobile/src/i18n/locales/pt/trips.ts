export const trips = {
  add: 'Adicionar uma viagem',
  editNamed: 'Editar a viagem a {{name}}',
  phase: {
    current: 'A decorrer',
    upcoming: 'Próximas',
    past: 'Anteriores',
  },
  dayCount_one: '{{count}}\u00A0dia',
  dayCount_other: '{{count}}\u00A0dias',
  progress: 'Dia {{day}} de {{dayCount}}',
  countdown_one: 'Daqui a {{count}} dia',
  countdown_other: 'Daqui a {{count}} dias',
  outlook: {
    goodDays_one: '{{count}} dia bom na previsão',
    goodDays_other: '{{count}} dias bons na previsão',
    noGoodDay: 'Ainda nenhum dia bom na previsão',
    laterDays_one: 'Há mais {{count}} dia para lá da previsão.',
    laterDays_other: 'Há mais {{count}} dias para lá da previsão.',
    knownAlready: 'As marés e as horas de luz já são conhecidas.',
  },
  empty: {
    title: 'Vais viajar?',
    message:
      'Adiciona as datas da viagem e o Sandglass encontra os melhores dias de praia enquanto lá estiveres.',
  },
  benefit: {
    tides: {
      title: 'Marés com meses de antecedência',
      message: 'Com o nascer e o pôr do sol de cada dia.',
    },
    forecast: {
      title: 'Os dias bons, uma semana antes',
      message: 'Uma hora de saída assim que chega a previsão.',
    },
  },
  signIn: {
    title: 'Inicia sessão para planear viagens',
    message: 'Ficam na tua conta, em todos os telemóveis.',
  },
  form: {
    newTitle: 'Nova viagem',
    editTitle: 'Editar viagem',
    where: 'Onde',
    when: 'Quando',
    place: 'Praia',
    startDate: 'Primeiro dia',
    endDate: 'Último dia',
    datesPassed: 'Estas datas já passaram',
    checkDates: 'Verifica as datas',
    save: 'Guardar viagem',
    error: {
      endBeforeStart: 'O último dia não pode ser anterior ao primeiro.',
      tripTooLong: 'Uma viagem pode durar até {{max}} dias. Esta tem {{dayCount}}.',
    },
  },
  delete: {
    action: 'Eliminar viagem',
    title: 'Eliminar esta viagem?',
    message: 'A praia e a rotina continuam guardadas.',
  },
  missing: {
    title: 'Esta viagem já não está guardada',
    message: 'Pode ter sido eliminada noutro telemóvel.',
  },
};
