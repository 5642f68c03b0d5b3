export const security = {
  biometryTypes: {
    faceId: 'Face ID',
    touchId: 'Touch ID',
    generic: 'biometrics',
  },
  lock: {
    title: 'Lintel is locked',
    prompt: 'Unlock Lintel',
    unlock: 'Unlock with {{method}}',
    alertsPaused: 'Alerts resume when you unlock.',
    usePassword: 'Use password',
  },
  biometricFailures: {
    lockedOut: {
      title: 'Too many attempts',
      lock: 'Your device has paused biometric unlock. Use your password, or try again later.',
      settings:
        'Lock and unlock your device with its passcode, then try again.',
    },
    notEnrolled: {
      title: 'No face or fingerprint is set up',
      lock: 'Use your password to continue.',
      settings: 'Add one in your device’s settings, then try again.',
    },
    invalidated: {
      title: 'This device’s biometrics have changed',
      lock: 'Use your password to continue.',
      settings: 'Try again.',
    },
    failed: {
      title: 'Biometric check failed',
      lock: 'Try again, or use your password.',
      settings: 'Try again.',
    },
  },
  endWarning: {
    countdown_one: 'Signing out in {{count}} second',
    countdown_other: 'Signing out in {{count}} seconds',
    inactive: {
      title: 'Are you still there?',
      message:
        'Lintel signs you out after 15 minutes of inactivity, and alerts stop.',
      continueLabel: 'Stay signed in',
      endLabel: 'Sign out',
    },
    expired: {
      title: 'Your session is about to end',
      message:
        'This server limits how long a session lasts. Your unsaved input returns when you sign in again.',
      continueLabel: 'Keep working',
      endLabel: 'Sign in again now',
    },
  },
  unsavedInput: {
    title: 'You have unsaved input',
    message: 'Signing out discards it.',
  },
  endNotification: {
    channel: 'Session ended',
    body: 'Alerts have stopped. Open Lintel to sign in again.',
  },
  integrity: {
    title: 'This device may not be secure',
    message:
      'It appears to be rooted or jailbroken, so other apps could read your session and control your site’s doors. Use another device if you can.',
    confirm: 'I understand',
  },
  recovery: {
    title: 'Lintel ran into a problem',
    message:
      'This screen could not be shown. Your site’s doors and alarms keep working.',
    action: 'Restart Lintel',
  },
};
