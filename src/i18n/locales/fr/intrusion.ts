export const intrusion = {
  states: {
    armed: 'Armé',
    disarmed: 'Désarmé',
    alarm: 'En alarme',
    trouble: 'Défaut',
  },
  since: 'Depuis {{time}}',
  troubleHint:
    'La centrale est injoignable ou en défaut, et n’accepte aucune commande.',
  liveView: 'Voir {{name}} en direct',
  empty: {
    title: 'Aucun secteur',
    message:
      'Demandez à votre administrateur d’ajouter les secteurs au serveur.',
  },
};
