export const reminders = {
  bell: 'Lembrar-me de sair',
  notification: {
    title: 'Sai às {{time}} para {{place}}',
    body: 'Na areia: {{timeRange}}.',
    partialBody: 'Na areia: {{timeRange}}, menos tempo do que o habitual.',
    channel: 'Lembretes de saída',
    beachTime: 'As horas são as da praia.',
  },
  status: {
    scheduled: 'Lembrete às {{time}}',
    scheduledDayBefore: 'Lembrete na véspera às {{time}}',
    fired: 'Lembrámos-te às {{time}}',
    waiting: 'Lembrete à espera de uma janela',
    otherDate: 'O teu lembrete é para {{date}}',
    denied: 'Ativa as notificações nas definições do sistema',
    needsPermission: 'Permite as notificações para este telemóvel te lembrar',
    failed: 'Não foi possível criar o lembrete',
  },
  action: {
    show: 'Ver',
    open: 'Abrir',
    allow: 'Permitir',
  },
  lead: {
    title: 'Quando te lembrar',
    before: '{{duration}} antes',
    atLeaveTime: 'À hora de sair',
  },
  title: 'Notificações',
  permission: {
    granted: {
      label: 'Permitidas',
      title: 'As notificações estão permitidas',
      message: 'O Sandglass só te notifica quando é hora de sair. O lembrete acompanha a previsão.',
    },
    denied: {
      label: 'Desativadas',
      title: 'As notificações estão desativadas',
      message:
        'Os lembretes só tocam depois de ativares as notificações nas definições do sistema.',
    },
    undetermined: {
      label: 'Por configurar',
      title: 'Não percas a hora de sair',
      message: 'Permite as notificações e o Sandglass lembra-te pouco antes da hora de sair.',
    },
    unsupported: {
      label: 'Indisponíveis',
      title: 'Os lembretes estão indisponíveis',
      message: 'Este dispositivo não mostra notificações. A hora de sair está sempre no Início.',
    },
  },
  allow: 'Permitir notificações',
  openSettings: 'Abrir definições do sistema',
  exactAlarm: {
    title: 'Tocar à hora certa',
    subtitle: 'Permite «Alarmes e lembretes», ou o Android pode atrasar os lembretes.',
    hint: 'Permite «Alarmes e lembretes» para tocar a horas',
  },
  list: {
    title: 'Os teus lembretes',
    emptyTitle: 'Ainda sem lembretes',
    emptyMessage: 'Toca no sino junto à hora de sair, no Início.',
    turnOff: 'Desativar o lembrete de {{place}}',
    turnedOff: 'Lembrete desativado',
  },
};
