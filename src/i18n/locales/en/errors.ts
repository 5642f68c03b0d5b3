export const errors = {
  unreachable: {
    title: 'Server unreachable',
    message: 'Check your connection and try again.',
  },
  notPermitted: {
    title: 'Not permitted',
    message: 'Ask your administrator for this permission.',
  },
  notFound: {
    title: 'No longer available',
    message: 'It may have been deleted by someone else.',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'Try again. If it keeps happening, tell your administrator.',
  },
};
