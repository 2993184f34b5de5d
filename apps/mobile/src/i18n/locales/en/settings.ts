export const settings = {
  preferences: 'Preferences',
  about: 'About',
  legal: 'Legal',
  replayWelcome: 'Replay welcome',
  version: 'Sandglass {{version}}',
  language: {
    title: 'Language',
    device: 'Same as device',
  },
  theme: {
    title: 'Theme',
    auto: 'Auto',
    autoDescription: 'Follows the sun at your beach',
    day: 'Day',
    night: 'Night',
  },
  units: {
    title: 'Units',
    metric: 'Metric',
    imperial: 'Imperial',
    wind: 'Wind speed',
    kmh: 'Kilometres per hour',
    mph: 'Miles per hour',
    knots: 'Knots',
  },
};
