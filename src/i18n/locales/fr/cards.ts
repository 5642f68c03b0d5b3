export const cards = {
  states: {
    active: 'Actif',
    notYetValid: 'À venir',
    suspended: 'Suspendu',
    lost: 'Perdu',
    expired: 'Expiré',
  },
  startsOn: 'Dès le {{date}}',
  sync: {
    pending: {title: 'Synchro en attente'},
    failed: {title: 'Échec de synchro'},
  },
};
