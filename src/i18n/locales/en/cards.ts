export const cards = {
  states: {
    active: 'Active',
    notYetValid: 'Not yet valid',
    suspended: 'Suspended',
    lost: 'Lost',
    expired: 'Expired',
  },
  startsOn: 'Starts {{date}}',
  sync: {pending: {title: 'Sync pending'}, failed: {title: 'Sync failed'}},
};
