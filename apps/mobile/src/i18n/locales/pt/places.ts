export const places = {
  title: 'Os teus locais',
  count: 'Guardados: {{placeCount}} de {{limit}}',
  weekDetail: 'Compara os próximos sete dias',
  hint: 'Arrasta a pega para reordenar ou desliza para a esquerda para eliminar.',
  leaveAt: 'Sai às {{time}}',
  leaveDayBefore: 'Sai na véspera, às {{time}}',
  options: 'Opções de {{name}}',
  position: 'Posição {{position}} de {{placeCount}}',
  move: {
    top: 'Mover para o início',
    up: 'Mover para cima',
    down: 'Mover para baixo',
  },
  rename: {
    action: 'Mudar o nome',
    title: 'Como lhe chamas?',
    message: 'O nome aparece nos teus lembretes e nos planos que partilhas.',
    label: 'Nome',
    error: {
      required: 'Escreve um nome.',
      tooLong: 'Usa no máximo {{max}} caracteres.',
      invalidCharacter: 'O nome tem um caráter que não pode ser guardado.',
    },
  },
  delete: {
    action: 'Eliminar local',
    title: 'Eliminar {{name}}?',
    message: 'A rotina e o lembrete também são eliminados.',
    messageWithTrips_one: 'A rotina, o lembrete e {{count}} viagem também são eliminados.',
    messageWithTrips_other: 'A rotina, o lembrete e {{count}} viagens também são eliminados.',
  },
};
