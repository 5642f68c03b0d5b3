export const cards = {
  states: {
    active: 'Activa',
    notYetValid: 'Aún no válida',
    suspended: 'Suspendida',
    lost: 'Perdida',
    expired: 'Caducada',
  },
  startsOn: 'Desde el {{date}}',
  sync: {
    pending: {title: 'Sincronización pendiente'},
    failed: {title: 'Error de sincronización'},
  },
};
