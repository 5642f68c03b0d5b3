export const connection = {
  connecting: 'Connexion',
  connected: 'Connecté',
  offline: 'Hors ligne',
  offlineSince: 'Hors ligne — dernière mise à jour {{time}}',
};
