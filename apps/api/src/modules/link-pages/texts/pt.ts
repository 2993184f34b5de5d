import type { LinkPageTexts } from './en.js';

export const pt: LinkPageTexts = {
  openApp: 'Abrir no Sandglass',
  aboutTitle: 'Ainda não conheces o Sandglass?',
  aboutBody: 'Acompanha a maré, o sol e o vento e diz-te quando sair para a praia.',
  disclaimer:
    'As estimativas podem estar atrasadas, em falta ou erradas. Consulta as condições, os avisos, as regras de acesso e as indicações de segurança oficiais do local.',
  signIn: {
    label: 'Iniciar sessão',
    title: 'Só falta um toque',
    body: 'Abre esta ligação no telemóvel onde tens o Sandglass. Funciona uma vez, durante 15 minutos.',
  },
  signInIncomplete: {
    label: 'Iniciar sessão',
    title: 'Esta ligação está incompleta',
    body: 'Usa o botão do e-mail ou pede uma nova ligação no Sandglass.',
  },
  plan: {
    label: 'Plano de praia partilhado',
    body: 'Abre o plano para veres as condições mais recentes e a tua hora de saída.',
  },
  planExpired: {
    label: 'Plano de praia partilhado',
    title: 'A ligação deste plano expirou',
    body: 'As ligações duram 30 dias. Pede uma nova ou planeia o teu próprio dia de praia.',
  },
  planUnknown: {
    label: 'Plano de praia partilhado',
    title: 'Não encontramos este plano',
    body: 'A ligação pode estar incompleta ou o plano foi removido. Pede uma nova.',
  },
  setup: {
    label: 'Configuração rápida',
    title: 'Configura a tua praia',
    body: 'Abre o Sandglass com estes dados já preenchidos. Podes alterar tudo antes de guardar.',
  },
  routine: {
    title: 'As condições ideais',
    tide: 'Maré',
    temperature: 'Temperatura',
    wind: 'Vento',
    rain: 'Probabilidade de chuva',
    stay: 'Tempo na praia',
    earliestLeaveTime: 'Sair a partir das',
    latestHomeTime: 'Em casa até às',
    uvIndex: 'Índice UV',
    gusts: 'Rajadas',
    waves: 'Ondas',
    windDirections: 'Vento de',
    upTo: (value) => `Até ${value}`,
    atLeast: (value) => `Pelo menos ${value}`,
  },
  tides: {
    any: 'Qualquer',
    rising: 'A encher',
    falling: 'A vazar',
    nearHigh: 'Perto da maré alta',
    nearLow: 'Perto da maré baixa',
  },
  directions: { N: 'N', NE: 'NE', E: 'E', SE: 'SE', S: 'S', SW: 'SO', W: 'O', NW: 'NO' },
};
