export const sharing = {
  share: {
    button: 'Partilhar este plano',
    message: 'O meu plano de praia: {{name}}, {{date}}',
    error: {
      offline: 'Precisas de internet para criar a ligação.',
      rateLimited: 'Já partilhaste muitos planos. Tenta de novo daqui a uma hora.',
      failed: 'Não foi possível partilhar o plano.',
    },
  },
  title: 'Plano partilhado',
  subtitle: 'Plano partilhado · {{date}}',
  datePassed: 'A data deste plano já passou. Estes são os próximos dias, com a mesma rotina.',
  routine: 'A rotina deste plano',
  limits: 'Limites pessoais',
  travelNote: 'A hora de saída conta com {{duration}} de viagem. Indica o teu tempo ao guardar.',
  save: 'Guardar como meu local',
  openApp: 'Planear o meu dia de praia',
  problem: {
    expired: {
      title: 'A ligação deste plano expirou',
      message: 'As ligações duram 30 dias. Pede a quem a enviou que volte a partilhar o plano.',
    },
    unknown: {
      title: 'Não encontramos este plano',
      message:
        'A ligação pode estar incompleta ou o plano foi eliminado. Pede uma nova a quem a enviou.',
    },
    offline: {
      title: 'Estás sem ligação',
      message: 'O plano abre assim que voltares a ter ligação.',
    },
    unavailable: {
      title: 'O plano não carregou',
      message: 'O Sandglass não está a responder. Tenta de novo daqui a pouco.',
    },
  },
};
