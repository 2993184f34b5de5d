export const week = {
  best: {
    title: 'O melhor da semana',
    reason: {
      onlyWindow: 'A única janela desta semana',
      onlyFullWindow: 'A única janela em que cabe toda a tua estadia',
      fewestCautions: 'A opção com menos avisos da semana',
      longestRun: 'As boas condições duram mais tempo',
      lowestRain: 'A mais seca das janelas mais longas',
      soonest: 'A primeira de várias janelas igualmente boas',
    },
  },
  none: {
    title: 'Sem janela esta semana',
    message: 'Abre um dia para ver o que falha e se uma pequena alteração ajuda.',
  },
  missing_one: 'Ainda sem previsão para {{count}} local',
  missing_other: 'Ainda sem previsão para {{count}} locais',
  localToday: 'Onde hoje é {{date}}',
  localTimes: 'As horas são as de cada praia.',
  goodDays_one: '{{count}} dia bom',
  goodDays_other: '{{count}} dias bons',
  noGoodDay: 'Nenhum dia bom',
};
