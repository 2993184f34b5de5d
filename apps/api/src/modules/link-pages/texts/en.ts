export const en = {
  openApp: 'Open in Sandglass',
  aboutTitle: 'New to Sandglass?',
  aboutBody: 'It watches the tide, sun and wind, and tells you when to leave for the beach.',
  disclaimer:
    'Estimates can be late, missing or wrong. Check official local conditions, warnings, access rules and safety guidance.',
  signIn: {
    label: 'Sign in',
    title: 'One more tap',
    body: 'Open this link on the phone that has Sandglass. It works once, for 15 minutes.',
  },
  signInIncomplete: {
    label: 'Sign in',
    title: 'This link is incomplete',
    body: 'Use the button in the e-mail, or request a new link in Sandglass.',
  },
  plan: {
    label: 'Shared beach plan',
    body: 'Open the plan to see the latest conditions and your own time to leave.',
  },
  planExpired: {
    label: 'Shared beach plan',
    title: 'This plan link has expired',
    body: 'Plan links last 30 days. Ask for a new one, or plan your own beach day.',
  },
  planUnknown: {
    label: 'Shared beach plan',
    title: 'We can’t find this plan',
    body: 'The link may be incomplete, or the plan was removed. Ask for a new one.',
  },
  setup: {
    label: 'Quick setup',
    title: 'Set up your beach',
    body: 'Open Sandglass with these details filled in. You can change anything before you save.',
  },
  routine: {
    title: 'The ideal conditions',
    tide: 'Tide',
    temperature: 'Temperature',
    wind: 'Wind',
    rain: 'Chance of rain',
    stay: 'Stay',
    earliestLeaveTime: 'Earliest departure',
    latestHomeTime: 'Home by',
    uvIndex: 'UV index',
    gusts: 'Gusts',
    waves: 'Waves',
    windDirections: 'Wind from',
    upTo: (value: string) => `Up to ${value}`,
    atLeast: (value: string) => `At least ${value}`,
  },
  tides: {
    any: 'Any',
    rising: 'Rising',
    falling: 'Falling',
    nearHigh: 'Near high',
    nearLow: 'Near low',
  },
  directions: { N: 'N', NE: 'NE', E: 'E', SE: 'SE', S: 'S', SW: 'SW', W: 'W', NW: 'NW' },
};

export type LinkPageTexts = typeof en;
