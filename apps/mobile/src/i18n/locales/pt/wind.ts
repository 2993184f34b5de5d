export const wind = {
  title: 'Mapa do vento',
  recenter: 'Centrar na praia',
  play: 'Reproduzir as próximas horas',
  pause: 'Pausa',
  slider: 'Hora',
  atBeach: '{{speed}} na praia',
  noValue: 'Sem dados de vento para esta hora',
  gusts: 'Rajadas {{gust}}',
  gustsUnavailable: 'Rajadas indisponíveis',
  areaSummary: 'À volta da praia, o vento é de {{range}}.',
  legend: {
    label:
      'As setas apontam para onde o vento sopra: azuis com calma, vermelhas a partir de {{speed}}.',
    maximum: '{{value}}+\u00A0{{unit}}',
  },
  beyondRange:
    '{{selection}} fica além das 48 horas deste mapa. A seleção mantém-se até moveres o cursor.',
  lastSavedHour: 'Esta é a última hora guardada.',
  missing: {
    offline: {
      title: 'Mapa indisponível sem ligação',
      message:
        'Ainda não há mapa do vento guardado para esta praia. Carrega quando voltares a ter ligação.',
    },
    unavailable: {
      title: 'O mapa do vento não carregou',
      message: 'O serviço meteorológico não responde. Tenta de novo daqui a pouco.',
    },
  },
  beachTime: 'Hora local da praia',
};
