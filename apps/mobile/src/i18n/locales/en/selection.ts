export const selection = {
  switcher: {
    title: 'Your beaches',
    open: '{{name}}. Change beach',
    add: 'Add a beach',
    week: 'Week overview',
    manage: 'Manage places',
  },
  empty: {
    title: 'Where’s your beach?',
    message: 'Pick a beach and say what a good day looks like. Sandglass works out when to leave.',
    choose: 'Choose a beach',
    signIn: 'I already have an account',
  },
};
