export const legal = {
  privacy: {
    title: 'Privacy',
    summary:
      'Sandglass has no ads and works without an account. {{operator}} is responsible for the data described here.',
  },
  terms: {
    title: 'Terms of use',
    summary:
      '{{operator}} provides Sandglass to help you plan beach outings. By using it, you accept these terms.',
  },
  safety: {
    title: 'Safety',
    summary:
      'A good window means that the forecast matches your preferences. It never means that a beach is safe.',
  },
  credits: {
    title: 'Data credits',
    summary:
      'Sandglass is built on the work of these people and projects. It adapts their data, and they do not endorse it.',
    forecasts: 'Your forecasts',
    noForecasts: 'Sources appear here once a forecast has loaded.',
    builtIn: 'In the app',
    usage: {
      beaches: 'Beaches and coastlines',
      towns: 'Towns',
      tides: 'Tide stations',
      maps: 'Maps',
      countries: 'Country names',
      font: 'Typeface',
      icons: 'Icons',
    },
  },
  sections: {
    device: {
      title: 'On your phone',
      body: 'Your places, routines, settings, forecasts and unsent feedback are stored on this phone. Plans are worked out here, and reminders ring from here.',
    },
    location: {
      title: 'Beaches and your location',
      body: 'Our server receives your searches and the coordinates of your beaches and map pins. The weather provider gets rounded coordinates and nothing about you; we cache its answer for up to 7 days. Your location is read only when you ask, to rank search results (rounded to about 1\u00A0km) or to place the pin.',
    },
    account: {
      title: 'With an account',
      body: 'To provide your account, we store your e-mail address, places, routines, trips and reminders until you delete them. Sign-in links go through our mail service and expire after 15 minutes. A session ends after a year without use.',
    },
    sharing: {
      title: 'Shared plans and feedback',
      body: 'Anyone with a plan link can see its place, routine and date, but not who shared it. These are erased after 30 days. Feedback is kept with the app version and no time limit; if you are signed in, it is linked to your account.',
    },
    logs: {
      title: 'Server logs',
      body: 'Our server logs no IP address, e-mail address or coordinates. To limit abuse, it counts requests per IP address or account, and keeps a hash of it for about a day.',
    },
    thirdParties: {
      title: 'Maps and crash reports',
      body: 'When you open a map, Google receives your IP address, device details and the area shown. Sentry receives error reports and session counts, with the app version, device details and a random installation ID. We attach no e-mail address or location.',
    },
    rights: {
      title: 'Your rights',
      body: 'Deleting your account in Settings erases it at once, with its shared plans and feedback. Write to us to get a copy of your data, correct it or object to its use. You can also complain to your data protection authority.',
    },
    estimates: {
      title: 'Estimates, not promises',
      body: 'Forecasts, tides, plans and reminders can be late, missing or wrong. Don’t use them for navigation or for decisions that a life depends on. Whether to go is your decision.',
    },
    fairUse: {
      title: 'Fair use',
      body: 'Use Sandglass for your own outings, with your own e-mail address. Don’t overload the service, collect its data in bulk or share unlawful content. We may limit or end access that does.',
    },
    content: {
      title: 'Your content and others’',
      body: 'What you enter stays yours. You let us store it, show the plans you share and act on your feedback. Other data keeps the licences listed in Data credits, and the Google Maps terms apply to maps.',
    },
    liability: {
      title: 'Availability and liability',
      body: 'The service and these terms may change, and the service may pause or end. As far as the law allows, we are not liable for loss from relying on it. Your rights as a consumer are unaffected, and you can leave at any time.',
    },
    localAdvice: {
      title: 'Local advice comes first',
      body: 'Check official conditions, warnings and access rules, and follow flags and lifeguards. Sandglass knows nothing of currents, water quality, jellyfish, cliff falls or closures.',
    },
    water: {
      title: 'Tides and currents',
      body: 'The tide can come earlier and higher than shown, and cut off coves and sandbanks. Know your way back. In a rip current, don’t swim against it: float, signal for help and swim parallel to the shore.',
    },
    weather: {
      title: 'Storms, wind and sun',
      body: 'Leave the water and the beach when you hear thunder. Wind from the land carries inflatables and boards out to sea. Enter cold water slowly, use shade and sunscreen, and keep children within reach.',
    },
    emergency: {
      title: 'In an emergency',
      body: 'Alert a lifeguard and call the local emergency number, such as 112 in Europe or 911 in North America. Throw something that floats instead of going in yourself.',
    },
  },
};
