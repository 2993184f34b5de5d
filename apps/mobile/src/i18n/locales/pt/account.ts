export const account = {
  card: {
    title: 'Inicia sessão para adicionar mais locais',
    message: 'Guarda até 50 praias e as tuas viagens em todos os telemóveis.',
    action: 'Iniciar sessão com e-mail',
  },
  signIn: {
    title: 'Iniciar sessão',
  },
  form: {
    title: 'As tuas praias, em todos os telemóveis',
    message:
      'Guarda até 50 locais e as tuas viagens. Sem palavra-passe: enviamos-te uma ligação por e-mail.',
    email: 'Endereço de e-mail',
    placeholder: 'nome@example.com',
    invalidEmail: 'Escreve um endereço como nome@example.com.',
    submit: 'Enviar ligação de acesso',
    note: 'É a primeira vez? A ligação cria a tua conta. Só usamos o teu endereço para iniciares sessão.',
  },
  sendError: {
    failed: 'Não conseguimos enviar a ligação. Verifica a tua rede.',
    unavailable: 'Não conseguimos enviar e-mails agora. Tenta daqui a pouco.',
    tooMany:
      'Foram pedidas demasiadas ligações. Usa uma da tua caixa de entrada ou tenta mais tarde.',
    refused: 'Este endereço não foi aceite. Vê se tem algum erro.',
  },
  inbox: {
    title: 'Vê a tua caixa de entrada',
    message: 'Abre a ligação neste telemóvel. Funciona uma vez, durante 15 minutos.',
    sentTo: 'Enviada para',
    change: 'Usar outro endereço',
    open: 'Abrir o e-mail',
    noMailApp: 'Não foi encontrada nenhuma app de e-mail.',
    resend: 'Reenviar ligação',
    resendIn: 'Reenviar dentro de {{seconds}}\u00A0s',
    resent: 'Vai a caminho uma nova ligação.',
    spamHint: 'Nada ao fim de um minuto? Vê a pasta de spam.',
  },
  verifying: {
    title: 'A iniciar sessão',
    message: 'Estamos a verificar a ligação e a ir buscar as tuas praias.',
    done: 'Sessão iniciada como {{email}}',
  },
  verifyFailed: {
    title: 'Não conseguimos verificar a ligação',
    message: 'Verifica a tua rede e tenta de novo. A ligação dura 15 minutos.',
  },
  expired: {
    title: 'A ligação expirou, pede uma nova',
    message: 'Uma ligação de acesso funciona uma vez, durante 15 minutos.',
    action: 'Pedir nova ligação',
  },
  alreadySignedIn: {
    title: 'Já tens sessão iniciada',
    message: 'Essa ligação expirou ou já foi usada. A sessão neste telemóvel mantém-se.',
    action: 'Continuar',
  },
  confirm: {
    title: 'Este endereço é teu?',
    message:
      'Este telemóvel não pediu esta ligação. Se continuares, os locais que tens aqui ficam guardados nesta conta.',
    switchTitle: 'Mudar de conta?',
    switchMessage: 'Os locais e as viagens de {{email}} serão removidos deste telemóvel.',
    signInAs: 'Iniciar sessão como',
    accept: 'Sim, iniciar sessão',
  },
  unsent_one: '{{count}} alteração ainda não chegou à tua conta e vai perder-se.',
  unsent_other: '{{count}} alterações ainda não chegaram à tua conta e vão perder-se.',
  title: 'Conta',
  signedInAs: 'Sessão iniciada como',
  places: 'Locais',
  placeCount: '{{used}} de {{limit}}',
  sync: {
    group: 'Sincronização',
    now: 'Sincronizar agora',
    status: {
      guest: 'Guardado neste telemóvel',
      synced: 'Está tudo sincronizado',
      syncing: 'A sincronizar…',
      offline: 'Sem ligação',
      failed: 'Não é possível sincronizar agora',
      rejected: 'Há alterações só neste telemóvel',
      signInRequired: 'Inicia sessão de novo para sincronizar',
    },
    waiting_one: '{{count}} alteração aguarda neste telemóvel',
    waiting_other: '{{count}} alterações aguardam neste telemóvel',
    notRestored: 'Ainda não conseguimos obter os locais da tua conta.',
    storageFailed: 'O telemóvel não conseguiu guardar a última alteração. Liberta algum espaço.',
    review: 'Rever',
  },
  rejected: {
    group: 'Só neste telemóvel',
    placeLimit:
      'A tua conta já tem 50 locais, por isso {{name}} fica neste telemóvel. Elimina outro local para o sincronizar.',
    tripLimit:
      'A tua conta não comporta mais viagens, por isso a viagem a {{name}} fica neste telemóvel. Elimina viagens antigas e tenta de novo.',
    change: 'A tua conta não aceitou uma alteração a {{name}}. Fica neste telemóvel.',
    deletion: 'A tua conta não aceitou uma eliminação.',
    discard: 'Descartar',
    discardTitle: 'Descartar estas alterações?',
    discardMessage: 'Este telemóvel volta ao que está guardado na tua conta.',
  },
  signOut: {
    action: 'Terminar sessão',
    title: 'Terminar sessão?',
    message: 'Os teus locais, viagens e lembretes saem deste telemóvel. Continuam na tua conta.',
    anyway: 'Terminar mesmo assim',
    done: 'Sessão terminada.',
  },
  deletion: {
    action: 'Eliminar conta',
    title: 'Eliminar a tua conta?',
    message:
      'Isto elimina os teus locais, viagens, planos partilhados e comentários em todo o lado. Não pode ser anulado.',
    failed: 'Não conseguimos eliminar a tua conta. Verifica a tua rede.',
    signInRequired: 'Inicia sessão de novo para eliminares a tua conta.',
    done: 'A tua conta foi eliminada.',
  },
};
