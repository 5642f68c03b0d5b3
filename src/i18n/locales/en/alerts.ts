export const alerts = {
  summary_one: '{{count}} new event',
  summary_other: '{{count}} new events',
  banner_one: 'New alarm',
  banner_other: '{{count}} new alarms',
  dismiss: 'Dismiss',
  settings: {
    title: 'Push alerts',
    limit:
      'These alerts need a live connection, so they stop when your device suspends Lintel: on iPhone and iPad, seconds after you leave it. While Lintel is open, every alarm shows a banner.',
    lockedPhone: {
      title: 'Reach a locked phone',
      subtitle:
        'Alert rules send alarms by e-mail or to a chat, also while Lintel is closed.',
      askAdministrator:
        'Ask your administrator for an alert rule, which sends alarms by e-mail or to a chat.',
    },
    doNotDisturb: {
      title: 'Do Not Disturb',
      subtitle: 'Let critical alerts through',
    },
    blocked: {
      title: 'Notifications are off',
      message: 'Allow them in your device’s settings to get alerts.',
    },
  },
};
