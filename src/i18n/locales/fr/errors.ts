export const errors = {
  unreachable: {
    title: 'Serveur injoignable',
    message: 'Vérifiez votre connexion et réessayez.',
  },
  unconfirmed: {
    title: 'Non confirmé',
    message:
      'Le serveur n’a pas répondu, l’action a donc peut-être abouti. Réessayez, elle n’aura pas lieu deux fois.',
  },
  earlierWrite: {
    title: 'Votre tentative précédente a abouti',
    message: 'Ce que vous avez modifié depuis n’en fait pas partie.',
  },
  notWritable: {
    title: 'Le serveur ne peut rien enregistrer',
    message:
      'Rien n’a été modifié. Prévenez votre administrateur et réessayez plus tard.',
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
