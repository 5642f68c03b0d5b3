export const cardHistory = {
  title: 'Historique du badge',
  changes: 'Modifications',
  noChanges: 'Aucune modification enregistrée pour ce badge.',
};
