export const intrusion = {
  states: {
    armed: 'Armé',
    disarmed: 'Désarmé',
    alarm: 'En alarme',
    trouble: 'Défaut',
  },
  partitionCount_one: '{{count, number}} secteur',
  partitionCount_other: '{{count, number}} secteurs',
  armedCount_one: '{{count, number}} armé sur {{totalCount, number}}',
  armedCount_other: '{{count, number}} armés sur {{totalCount, number}}',
  armAll: 'Tout armer',
  since: 'Depuis {{time}}',
  troubleHint:
    'La centrale est injoignable ou en défaut, et n’accepte aucune commande.',
  exitDelayHint: 'La centrale confirme à la fin de la temporisation de sortie.',
  history: 'Événements de {{name}}',
  liveView: 'Voir {{name}} en direct',
  empty: {
    title: 'Aucun secteur',
    message:
      'Demandez à votre administrateur d’ajouter les secteurs au serveur.',
  },
};
