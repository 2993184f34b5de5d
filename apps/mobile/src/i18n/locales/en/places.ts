export const places = {
  title: 'Your places',
  count: '{{placeCount}} of {{limit}} saved',
  weekDetail: 'Compare the next seven days',
  hint: 'Drag the handle to reorder, or swipe left to delete.',
  leaveAt: 'Leave at {{time}}',
  leaveDayBefore: 'Leave the day before, at {{time}}',
  options: 'Options for {{name}}',
  position: 'Position {{position}} of {{placeCount}}',
  move: {
    top: 'Move to top',
    up: 'Move up',
    down: 'Move down',
  },
  rename: {
    action: 'Rename',
    title: 'What do you call it?',
    message: 'The name appears in your reminders and in the plans that you share.',
    label: 'Name',
    error: {
      required: 'Enter a name.',
      tooLong: 'Use at most {{max}} characters.',
      invalidCharacter: 'The name has a character that can’t be saved.',
    },
  },
  delete: {
    action: 'Delete place',
    title: 'Delete {{name}}?',
    message: 'Its routine and reminder are deleted too.',
    messageWithTrips_one: 'Its routine, its reminder and {{count}} trip are deleted too.',
    messageWithTrips_other: 'Its routine, its reminder and {{count}} trips are deleted too.',
  },
};
