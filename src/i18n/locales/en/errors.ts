export const errors = {
  unreachable: {
    title: 'Server unreachable',
    message: 'Check your connection and try again.',
  },
  unconfirmed: {
    title: 'Not confirmed',
    message:
      'The server did not answer, so this may have gone through. Try again: it will not happen twice.',
  },
  earlierWrite: {
    title: 'Your earlier attempt went through',
    message: 'What you changed since then is not part of it.',
  },
  notWritable: {
    title: 'The server cannot save',
    message:
      'Nothing was changed. Tell your administrator, and try again later.',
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
