export const selection = {
  switcher: {
    title: 'As tuas praias',
    open: '{{name}}. Mudar de praia',
    add: 'Adicionar uma praia',
    week: 'Resumo da semana',
    manage: 'Gerir locais',
  },
  empty: {
    title: 'Qual é a tua praia?',
    message:
      'Escolhe uma praia e diz como é um bom dia para ti. O Sandglass calcula a hora de sair.',
    choose: 'Escolher uma praia',
    signIn: 'Já tenho uma conta',
  },
};
