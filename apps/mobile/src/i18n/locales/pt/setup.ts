export const setup = {
  save: 'Guardar local',
  defaultName: 'A minha praia',
  search: {
    title: 'Encontra a tua praia',
    label: 'Praia ou localidade',
    clear: 'Limpar pesquisa',
    useLocation: 'Perto de mim',
    pickOnMap: 'Escolher no mapa',
    wellKnown: 'Praias conhecidas',
    nearby: 'Praias perto de ti',
    beaches: 'Praias',
    towns: 'Localidades, para abrir no mapa',
    empty: {
      title: 'Nenhuma praia encontrada',
      message: 'Experimenta o nome da localidade mais próxima ou escolhe o sítio no mapa.',
    },
    offline: {
      title: 'Estás sem ligação',
      message:
        'Para encontrar uma praia é preciso acesso à internet. Os resultados aparecem quando voltares a ter ligação.',
    },
    unavailable: {
      title: 'A pesquisa falhou',
      message: 'O Sandglass não responde. Tenta de novo daqui a pouco.',
    },
  },
  location: {
    use: 'Usar a minha localização',
    denied: 'O Sandglass não tem permissão para usar a tua localização.',
    unavailable:
      'Não foi possível obter a tua localização. Confirma que a localização está ativada.',
    openSettings: 'Definições',
  },
  map: {
    hint: 'Move o mapa ou toca nele para pôr o marcador',
    name: 'Nome deste local',
    confirm: 'Usar este sítio',
  },
  nameError: {
    required: 'Dá um nome a este local.',
  },
  point: {
    offline: 'Liga-te à internet para guardar este local.',
    unavailable: 'Os dados deste local não carregaram, por isso ainda não pode ser guardado.',
  },
  link: {
    invalidValues: 'Alguns valores da ligação não eram válidos e foram ignorados.',
    chooseBeach: 'A rotina da ligação está pronta. Escolhe uma praia para ela.',
    checkTravel:
      'Preenchido a partir de uma ligação. Indica o teu tempo de viagem antes de guardar.',
  },
  limit: {
    title: 'Adicionar uma praia',
    guest: {
      title: 'Mais uma praia?',
      message: 'Sem conta, o Sandglass guarda só uma praia.',
    },
    replace: 'Substituir {{name}}',
    replaceHint: 'Nada muda até guardares a nova',
    full: {
      title: 'Tens {{max}} locais',
      message: 'É o máximo que uma conta pode guardar. Elimina um para dar lugar a uma nova praia.',
    },
    reached: 'Não tens espaço para outro local. Elimina um primeiro.',
  },
  replace: {
    title: 'Substituir {{name}}?',
    message: 'A rotina e o lembrete serão eliminados, e {{newName}} fica no seu lugar.',
    confirm: 'Substituir',
  },
};
