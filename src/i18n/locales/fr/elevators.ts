export const elevators = {
  cab: 'Ascenseur',
  states: {
    secured: 'Sécurisé',
    free: 'Accès libre',
    schedule: 'Horaire',
    offline: 'Hors ligne',
  },
  freeNow: 'Libre actuellement',
  leftFree: 'Laissé en accès libre',
  cardNeeded: 'Badge requis',
  floorCount_one: '{{count, number}} étage',
  floorCount_other: '{{count, number}} étages',
  freeCount_one: '{{count, number}} libre',
  freeCount_other: '{{count, number}} libres',
  offlineCount_one: '{{count, number}} hors ligne',
  offlineCount_other: '{{count, number}} hors ligne',
  overriddenCount_one: '{{count, number}} en dérogation',
  overriddenCount_other: '{{count, number}} en dérogation',
  allFloors: 'Tous les étages',
  allFloorsAction: 'Tous les étages : {{label}}',
  allFloorsTarget: 'tous les étages de {{name}}',
  floorTarget: 'l’étage {{label}} ({{name}})',
  newState: 'Nouvel état',
  noSelection: {
    title: 'Sélectionnez un ascenseur',
    message: 'Ses étages et leur état s’affichent ici.',
  },
  empty: {
    title: 'Aucun ascenseur',
    message:
      'Demandez à votre administrateur d’ajouter les ascenseurs au serveur.',
  },
};
