export const signIn = {
  title: 'Sign in',
  submit: 'Sign in',
  username: 'Username',
  password: 'Password',
  rememberUsername: 'Remember username',
  errors: {
    usernameRequired: 'Enter your username',
    passwordRequired: 'Enter your password',
  },
  refusals: {
    INVALID_CREDENTIALS: {
      title: 'Invalid credentials',
      message: 'Check your username and password.',
    },
    ACCOUNT_LOCKED: {
      title: 'Account locked',
      message:
        'Try again in 15 minutes, or ask your administrator to unlock it.',
    },
    LICENSE_SEATS_FULL: {
      title: 'License seats full',
      message: 'Ask another operator to sign out, then try again.',
    },
    TOO_MANY_REQUESTS: {
      title: 'Too many attempts',
      message: 'Wait a minute, then try again.',
    },
  },
  disabledAccount: 'Ask your administrator to enable it.',
  endReasons: {
    expired: {
      title: 'Your session has ended',
      message: 'Sign in again to continue.',
    },
    inactive: {
      title: 'Signed out after 15 minutes of inactivity',
      message: 'Sign in again to continue.',
    },
    serverChanged: {
      title: 'The server’s address changed',
      message: 'Sign in at the new address.',
    },
  },
};
