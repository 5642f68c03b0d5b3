export const connection = {
  connecting: 'Connecting',
  connected: 'Connected',
  offline: 'Offline',
  offlineSince: 'Offline — last updated {{time}}',
  notWritable: {
    title: 'The server cannot save',
    message:
      'Lock and lockdown still work, and are recorded later. New events and alarms are delayed. Tell your administrator.',
  },
};
