export const cardHistory = {
  title: 'Card history',
  changes: 'Changes',
  noChanges: 'No changes are recorded for this card.',
};
