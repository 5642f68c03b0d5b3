export const errors = {
  unreachable: {
    title: 'Serveur injoignable',
    message: 'Vérifiez votre connexion et réessayez.',
  },
  notPermitted: {
    title: 'Non autorisé',
    message: 'Demandez cette autorisation à votre administrateur.',
  },
  notFound: {
    title: 'N’est plus disponible',
    message: 'Quelqu’un d’autre l’a peut-être supprimé.',
  },
  unexpected: {
    title: 'Une erreur est survenue',
    message: 'Réessayez. Si cela persiste, prévenez votre administrateur.',
  },
};
