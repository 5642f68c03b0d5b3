export const account = {
  title: 'My account',
  summary: 'Password, two-step sign-in, sessions',
  password: {
    title: 'Change password',
    effect: 'Ends your other sessions',
    current: 'Current password',
    new: 'New password',
    repeated: 'Repeat the new password',
    hint: 'At least 12 characters. A few unrelated words work well.',
    changed: 'Password changed',
  },
  twoStep: {
    title: 'Two-step sign-in',
    off: 'Off',
    onSince: 'On since {{date}}',
    required: 'Required by your administrator',
    benefit:
      'Add a code from an authenticator app, so that your password alone opens no door.',
    recoveryCodeCount_one: '{{count}} recovery code left',
    recoveryCodeCount_other: '{{count}} recovery codes left',
    replacementHint:
      'Set it up again to move to another phone or to get new recovery codes. Any change needs your password and a code.',
    start: 'Set up',
    replace: 'Set up again',
    enable: 'Turn on and end other sessions',
    disable: 'Turn off',
    enabled: 'Two-step sign-in is on',
    disabled: 'Two-step sign-in is off',
  },
  setup: {
    addTitle: '1. Add Lintel to your authenticator',
    openApp: 'Open authenticator app',
    noApp: {
      title: 'No authenticator app opened',
      message: 'Install one, or use the QR code or the key.',
    },
    scan: 'Or scan this with the authenticator on another device.',
    qrCode: 'QR code for an authenticator app',
    key: 'Or enter this key. Press and hold to copy it.',
    recoveryTitle: '2. Save your recovery codes',
    recovery:
      'Each signs you in once if you lose your phone. Keep them somewhere else: they are shown only now.',
    confirmTitle: '3. Enter the app’s code',
  },
  codes: {
    app: {
      label: '6-digit code',
      use: 'Use the authenticator app',
    },
    recovery: {
      label: 'Recovery code',
      use: 'Use a recovery code',
    },
  },
  sessions: {
    title: 'Sessions',
    current: 'This device',
    unknownDevice: 'Unnamed device',
    since: 'Signed in {{time}}',
    lastSeen: 'Active {{time}}',
    end: 'End',
    endOn: 'End the session on {{name}}',
    endOthers: 'End all others',
    consequence:
      'Alerts stop there. If you do not recognize a session, also change your password.',
    one: {
      title: 'End the session on {{name}}?',
      confirm: 'End session',
      done: 'Session ended',
    },
    others: {
      title: 'End all your other sessions?',
      confirm: 'End sessions',
      done: 'Other sessions ended',
    },
  },
  errors: {
    codeRequired: 'Enter the code',
    passwordTooShort: 'Use at least 12 characters',
    passwordsDiffer: 'The two passwords differ',
  },
  refusals: {
    INVALID_CREDENTIALS: 'This is not your current password',
    INVALID_CODE: 'This code is wrong or already used. Try the next one.',
    PASSWORD_TOO_COMMON: 'This password is too easy to guess',
    PASSWORD_UNCHANGED: 'Choose a password other than the current one',
  },
};
