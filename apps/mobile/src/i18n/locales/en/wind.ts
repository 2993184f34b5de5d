export const wind = {
  title: 'Wind map',
  recenter: 'Centre on the beach',
  play: 'Play the next hours',
  pause: 'Pause',
  slider: 'Hour',
  atBeach: '{{speed}} at the beach',
  noValue: 'No wind data for this hour',
  gusts: 'Gusts {{gust}}',
  gustsUnavailable: 'Gusts unavailable',
  areaSummary: 'Around the beach the wind is {{range}}.',
  legend: {
    label: 'Arrows point where the wind blows to: blue when calm, red from {{speed}}.',
    maximum: '{{value}}+\u00A0{{unit}}',
  },
  beyondRange:
    '{{selection}} is beyond this 48-hour map. It stays selected until you move the slider.',
  lastSavedHour: 'This is the last saved hour.',
  missing: {
    offline: {
      title: 'Map unavailable offline',
      message: 'No wind map is saved for this beach yet. It will load when you’re back online.',
    },
    unavailable: {
      title: 'The wind map didn’t load',
      message: 'The weather service isn’t answering. Try again in a moment.',
    },
  },
  beachTime: 'Times are local to the beach',
};
