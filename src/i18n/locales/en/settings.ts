export const settings = {
  title: 'Settings',
  serverVersion: 'version {{version}}',
  serverCount_one: '{{count}} saved',
  serverCount_other: '{{count}} saved',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of {{name}}?',
    message:
      'Alerts stop, and the data saved for offline use is erased from this device.',
  },
};
