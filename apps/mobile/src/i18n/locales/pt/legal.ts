export const legal = {
  privacy: {
    title: 'Privacidade',
    summary:
      'O Sandglass não tem anúncios e funciona sem conta. O responsável pelos dados aqui descritos é {{operator}}.',
  },
  terms: {
    title: 'Termos de utilização',
    summary:
      '{{operator}} disponibiliza o Sandglass para te ajudar a planear idas à praia. Ao usá-lo, aceitas estes termos.',
  },
  safety: {
    title: 'Segurança',
    summary:
      'Uma boa janela significa que a previsão corresponde às tuas preferências. Nunca significa que a praia é segura.',
  },
  credits: {
    title: 'Fontes dos dados',
    summary:
      'O Sandglass assenta no trabalho destas pessoas e projetos. Adapta os seus dados, sem que isso implique o seu apoio.',
    forecasts: 'As tuas previsões',
    noForecasts: 'As fontes aparecem aqui depois de carregar uma previsão.',
    builtIn: 'Na app',
    usage: {
      beaches: 'Praias e linhas de costa',
      towns: 'Localidades',
      tides: 'Marégrafos',
      maps: 'Mapas',
      countries: 'Nomes de países',
      font: 'Tipo de letra',
      icons: 'Ícones',
    },
  },
  sections: {
    device: {
      title: 'No teu telemóvel',
      body: 'Os teus locais, rotinas, definições, previsões e comentários por enviar ficam neste telemóvel. É aqui que os planos são calculados e os lembretes agendados.',
    },
    location: {
      title: 'Praias e a tua localização',
      body: 'O nosso servidor recebe as tuas pesquisas e as coordenadas das tuas praias e marcadores. O fornecedor meteorológico recebe coordenadas arredondadas e nada sobre ti; guardamos a resposta até 7 dias. A tua localização só é lida quando pedes, para ordenar resultados (arredondada a cerca de 1\u00A0km) ou colocar o marcador.',
    },
    account: {
      title: 'Com uma conta',
      body: 'Para manter a tua conta, guardamos o teu e-mail, locais, rotinas, viagens e lembretes até os eliminares. As ligações de acesso passam pelo nosso serviço de e-mail e expiram em 15 minutos. Uma sessão termina após um ano sem uso.',
    },
    sharing: {
      title: 'Planos partilhados e comentários',
      body: 'Quem tiver a ligação de um plano vê o local, a rotina e a data, mas não quem o partilhou. Estes dados são apagados após 30 dias. Os comentários ficam guardados sem prazo, com a versão da app e, se tiveres sessão iniciada, ligados à tua conta.',
    },
    logs: {
      title: 'Registos do servidor',
      body: 'O nosso servidor não regista endereços IP, e-mails nem coordenadas. Para limitar abusos, conta os pedidos por endereço IP ou conta e guarda um hash deste durante cerca de um dia.',
    },
    thirdParties: {
      title: 'Mapas e relatórios de falhas',
      body: 'Ao abrires um mapa, a Google recebe o teu endereço IP, dados do dispositivo e a área mostrada. O Sentry recebe relatórios de erros e contagens de sessões, com a versão da app, dados do dispositivo e um ID de instalação aleatório. Não juntamos e-mail nem localização.',
    },
    rights: {
      title: 'Os teus direitos',
      body: 'Eliminar a conta nas Definições apaga-a de imediato, com os seus planos partilhados e comentários. Escreve-nos para obter uma cópia dos teus dados, corrigi-los ou opor-te ao seu uso. Também podes reclamar junto da autoridade de proteção de dados.',
    },
    estimates: {
      title: 'Estimativas, não promessas',
      body: 'Previsões, marés, planos e lembretes podem atrasar-se, faltar ou estar errados. Não os uses para navegação nem em decisões de que dependa uma vida. A decisão de ir é tua.',
    },
    fairUse: {
      title: 'Uso correto',
      body: 'Usa o Sandglass para os teus passeios, com o teu próprio e-mail. Não sobrecarregues o serviço, não recolhas dados em massa nem partilhes conteúdo ilícito. Nesses casos, podemos limitar ou cancelar o acesso.',
    },
    content: {
      title: 'O teu conteúdo e o de terceiros',
      body: 'O que introduzes continua a ser teu. Autorizas-nos a guardá-lo, a mostrar os planos que partilhas e a usar os teus comentários. Os outros dados mantêm as licenças indicadas em Fontes dos dados, e aos mapas aplicam-se os termos do Google Maps.',
    },
    liability: {
      title: 'Disponibilidade e responsabilidade',
      body: 'O serviço e estes termos podem mudar, e o serviço pode ser suspenso ou terminar. Na medida em que a lei o permita, não respondemos por danos resultantes de confiar nele. Os teus direitos de consumidor mantêm-se e podes sair a qualquer momento.',
    },
    localAdvice: {
      title: 'Os avisos locais vêm primeiro',
      body: 'Consulta as condições, os avisos e as regras de acesso oficiais, e respeita as bandeiras e os nadadores-salvadores. O Sandglass desconhece correntes, qualidade da água, alforrecas, derrocadas e interdições.',
    },
    water: {
      title: 'Marés e correntes',
      body: 'A maré pode chegar mais cedo e mais alta do que o indicado e isolar enseadas e bancos de areia. Conhece o caminho de volta. Num agueiro, não nades contra a corrente: flutua, pede ajuda e nada paralelamente à costa.',
    },
    weather: {
      title: 'Trovoada, vento e sol',
      body: 'Sai da água e da praia se ouvires trovões. O vento de terra arrasta insufláveis e pranchas para o largo. Entra devagar na água fria, usa sombra e protetor solar e mantém as crianças ao teu alcance.',
    },
    emergency: {
      title: 'Numa emergência',
      body: 'Avisa um nadador-salvador e liga para o número de emergência local, como o 112 na Europa ou o 911 na América do Norte. Atira algo que flutue em vez de entrares na água.',
    },
  },
};
