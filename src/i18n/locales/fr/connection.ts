export const connection = {
  connecting: 'Connexion',
  connected: 'Connecté',
  offline: 'Hors ligne',
  offlineSince: 'Hors ligne — dernière mise à jour {{time}}',
  notWritable: {
    title: 'Le serveur ne peut rien enregistrer',
    message:
      'Le verrouillage et le confinement fonctionnent et seront enregistrés plus tard. Les événements et alarmes sont retardés. Prévenez votre administrateur.',
  },
};
