export const welcome = {
  skip: 'Skip',
  next: 'Next',
  continue: 'Continue',
  signIn: 'Sign in',
  progress: 'Step {{step}} of {{total}}',
  leaveTime: {
    title: 'Know when to leave for\u00A0the beach',
    message: 'Sandglass watches the tide, sun and wind, and gives you one time.',
    cardTitle: 'Leave at {{time}}',
    cardMessage: 'Low tide, {{temperature}}, light breeze',
  },
  routine: {
    title: 'Your tide, your wind, your weather',
    message: 'Rock pools at low tide or wind for a kite? Say what a good day is, beach by beach.',
  },
  timeline: {
    title: 'See why it works, hour\u00A0by\u00A0hour',
    message: 'Your window is where everything lines up. If today fails, you see the next good day.',
  },
  reminder: {
    title: 'Get a nudge when it’s time to go',
    message: 'Tap the bell and get on with your morning. The reminder moves with the forecast.',
    cardTitle: 'Time to pack your towel',
  },
};
