export const support = {
  title: 'Ajuda',
  planning: 'O teu plano',
  app: 'A app',
  contact: {
    title: 'Contacto',
    noMailApp: 'Não há app de e-mail. Escreve para {{email}}.',
  },
  leaveTime: {
    question: 'Como é calculada a hora de saída?',
    answer:
      'O Sandglass procura as primeiras horas de luz que cumprem todos os teus limites durante toda a estadia e desconta o tempo de viagem. Não considera o trânsito. As horas são sempre as da praia.',
  },
  noWindow: {
    question: 'Porque não há uma janela adequada?',
    answer:
      'Basta um limite, ou uma trovoada, para excluir uma hora. O Início indica a causa e o gráfico mostra-a hora a hora. Experimenta uma estadia mais curta, limites mais largos ou qualquer maré: a janela da maré alta ou baixa dura só três horas.',
  },
  tides: {
    question: 'Qual é a precisão das marés?',
    answer:
      'São previstas para o marégrafo que melhor representa a tua praia. Longe dele, ou numa ria ou estuário, podem falhar por meia hora ou mais. Sem marégrafo, usa-se um modelo menos preciso. Toca em Fonte, na Previsão, para ver o teu.',
  },
  confidence: {
    question: 'O que significa a confiança?',
    answer:
      'É alta até dois dias, média até cinco e depois baixa. Desce se a previsão tiver mais de seis horas, se faltar um valor que limitaste ou se o plano depender de uma maré incerta.',
  },
  reminders: {
    question: 'Porque é que o lembrete não tocou?',
    answer:
      'O sino cria um lembrete por praia, para a data que estavas a ver. Acompanha a previsão e não toca se a janela desaparecer. Verifica as Notificações nas Definições. No Android, permite também «Alarmes e lembretes» para que não se atrase.',
  },
  offline: {
    question: 'Funciona sem ligação?',
    answer:
      'Sim. Os planos são calculados no telemóvel com a última previsão e mostram quando foi atualizada. As alterações ficam guardadas e sincronizam depois. A pesquisa, os mapas, a partilha e o início de sessão precisam de ligação.',
  },
  account: {
    question: 'Preciso de uma conta?',
    answer:
      'Para uma praia, não. Uma conta guarda até 50 praias e as tuas viagens em todos os telemóveis, incluindo a praia que já tens. Podes terminar sessão ou eliminá-la em Definições › Conta.',
  },
  signIn: {
    question: 'A ligação de acesso não funciona',
    answer:
      'Cada ligação funciona uma vez, durante 15 minutos. Pede uma nova e abre-a neste telemóvel. Se o e-mail não chegar, verifica o endereço e a pasta de spam.',
  },
  feedback: {
    title: 'Enviar comentário',
    heading: 'Ajuda a melhorar o Sandglass',
    message: 'Uma hora de saída falhou ou falta alguma coisa? Diz-nos a praia e o dia.',
    label: 'A tua mensagem',
    counter: '{{length}} / {{max}}',
    counterLabel: '{{length}} de {{max}} carateres',
    guestNote: 'Enviada anonimamente, com a versão da app.',
    accountNote: 'Enviada com a tua conta e a versão da app.',
    send: 'Enviar',
    invalid: {
      required: 'Escreve primeiro uma mensagem.',
      tooLong: 'Encurta-a para {{max}} carateres.',
    },
    sendError: {
      failed: 'Não foi enviada. A mensagem fica guardada neste telemóvel.',
      rateLimited: 'Demasiadas mensagens. A tua fica guardada: tenta daqui a uma hora.',
      rejected: 'Não é possível enviar esta mensagem. Remove os carateres invulgares.',
    },
    sent: {
      title: 'Obrigado!',
      message: 'A tua mensagem chegou. Se precisares de resposta, escreve para {{email}}.',
    },
  },
};
