export const errorScreens = {
  crash: {
    title: 'Something went wrong',
    message: 'Sandglass ran into an unexpected problem. Your saved beaches are still here.',
    action: 'Try again',
  },
  notFound: {
    header: 'Page not found',
    title: 'This link leads nowhere',
    message: 'It may be incomplete, or need a newer version of Sandglass.',
    action: 'Go to Home',
  },
};
