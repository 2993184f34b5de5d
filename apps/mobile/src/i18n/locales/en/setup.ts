export const setup = {
  save: 'Save place',
  defaultName: 'My beach',
  search: {
    title: 'Find your beach',
    label: 'Beach or town',
    clear: 'Clear search',
    useLocation: 'Near me',
    pickOnMap: 'Pick on the map',
    wellKnown: 'Well-known beaches',
    nearby: 'Beaches near you',
    beaches: 'Beaches',
    towns: 'Towns, to open on the map',
    empty: {
      title: 'No beach found',
      message: 'Try the name of the nearest town, or pick your spot on the map.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Finding a beach needs a connection. The results will load when you’re back online.',
    },
    unavailable: {
      title: 'The search didn’t work',
      message: 'Sandglass isn’t answering. Try again in a moment.',
    },
  },
  location: {
    use: 'Use my location',
    denied: 'Sandglass isn’t allowed to use your location.',
    unavailable: 'Your location wasn’t found. Check that location services are on.',
    openSettings: 'Settings',
  },
  map: {
    hint: 'Move the map or tap it to place the pin',
    name: 'Name of this place',
    confirm: 'Use this spot',
  },
  nameError: {
    required: 'Give this place a name.',
  },
  point: {
    offline: 'Connect to the internet to save this place.',
    unavailable: 'This place’s details didn’t load, so it can’t be saved yet.',
  },
  link: {
    invalidValues: 'Some values in the link weren’t valid and were left out.',
    chooseBeach: 'The link’s routine is ready. Choose a beach for it.',
    checkTravel: 'Filled in from a link. Set your own travel time before you save.',
  },
  limit: {
    title: 'Add a beach',
    guest: {
      title: 'One more beach?',
      message: 'Without an account, Sandglass keeps one beach.',
    },
    replace: 'Replace {{name}}',
    replaceHint: 'Nothing changes until you save',
    full: {
      title: 'You have {{max}} places',
      message: 'That’s as many as an account can keep. Delete one to make room for a new beach.',
    },
    reached: 'You have no room for another place. Delete one first.',
  },
  replace: {
    title: 'Replace {{name}}?',
    message: 'Its routine and reminder will be deleted, and {{newName}} saved instead.',
    confirm: 'Replace',
  },
};
