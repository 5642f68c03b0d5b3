export const cardHistory = {
  title: 'Historial de la tarjeta',
  changes: 'Cambios',
  noChanges: 'No hay cambios registrados para esta tarjeta.',
};
