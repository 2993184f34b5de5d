export const errorScreens = {
  crash: {
    title: 'Algo correu mal',
    message: 'O Sandglass teve um problema inesperado. As tuas praias guardadas continuam aqui.',
    action: 'Tentar novamente',
  },
  notFound: {
    header: 'Página não encontrada',
    title: 'Esta ligação não leva a lado nenhum',
    message: 'Pode estar incompleta ou precisar de uma versão mais recente do Sandglass.',
    action: 'Ir para o Início',
  },
};
