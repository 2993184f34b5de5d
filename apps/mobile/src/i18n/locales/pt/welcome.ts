export const welcome = {
  skip: 'Saltar',
  next: 'Seguinte',
  continue: 'Continuar',
  signIn: 'Iniciar sessão',
  progress: 'Passo {{step}} de {{total}}',
  leaveTime: {
    title: 'Descobre quando sair para a praia',
    message: 'O Sandglass acompanha a maré, o sol e o vento, e dá-te uma hora certa.',
    cardTitle: 'Sai às {{time}}',
    cardMessage: 'Maré baixa, {{temperature}}, brisa leve',
  },
  routine: {
    title: 'A tua maré, o tempo de que gostas',
    message: 'Poças na maré baixa ou vento para o kite? Diz o que é um bom dia, praia a praia.',
  },
  timeline: {
    title: 'Percebe porquê, hora a hora',
    message: 'A tua janela é quando tudo se alinha. Se hoje não der, vês o próximo dia bom.',
  },
  reminder: {
    title: 'Recebe um aviso na hora de sair',
    message: 'Toca no sino e aproveita a manhã. O lembrete acompanha a previsão.',
    cardTitle: 'Hora de pegar na toalha',
  },
};
