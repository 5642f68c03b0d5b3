export const signIn = {
  title: 'Sign in',
  submit: 'Sign in',
  username: 'Username',
  password: 'Password',
  rememberUsername: 'Remember username',
  continue: 'Continue',
  forgottenPassword:
    'Forgot your password? Your Lintel administrator can give you a one-time password.',
  lostPhone:
    'No phone and no recovery code? Your Lintel administrator can reset two-step sign-in.',
  steps: {
    newPassword: {
      title: 'Choose your password',
      message: 'It replaces your one-time password.',
    },
    code: {
      title: 'Enter your code',
      message: 'Find it under Lintel in your authenticator app.',
    },
    setup: {
      title: 'Set up two-step sign-in',
      message: 'Your administrator requires it for your account.',
    },
  },
  replacedPassword: {
    title: 'The one-time password no longer works',
    message:
      'An earlier attempt may have saved your new password. Sign in with that one.',
  },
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
    TEMPORARY_PASSWORD_EXPIRED: {
      title: 'The one-time password has expired',
      message: 'Ask your administrator for a new one.',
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
