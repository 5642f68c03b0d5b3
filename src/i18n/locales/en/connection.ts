export const connection = {
  connecting: 'Connecting',
  connected: 'Connected',
  offline: 'Offline',
  offlineSince: 'Offline — last updated {{time}}',
};
