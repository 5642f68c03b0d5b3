export const settings = {
  title: 'Settings',
  serverCount_one: '{{count}} saved',
  serverCount_other: '{{count}} saved',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of {{name}}?',
    message:
      'Alerts stop, and the data saved for offline use is erased from this device.',
  },
  security: 'Security',
  biometricUnlock: {
    title: 'Biometric unlock',
    description: 'Open your session with {{method}}',
    unavailable: 'Not set up on this device',
  },
  app: 'App',
  language: 'Language',
  deviceLanguage: 'Same as device',
  versions: {
    title: 'Version',
    app: 'Lintel {{version}}',
    server: 'Server {{version}}',
  },
};
