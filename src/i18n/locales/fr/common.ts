export const common = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  done: 'Terminé',
  all: 'Tout',
  seeAll: 'Tout voir',
  tryAgain: 'Réessayer',
  loading: 'Chargement',
  clearSearch: 'Effacer la recherche',
  clearField: 'Effacer {{label}}',
  remove: 'Retirer {{name}}',
  show: 'Afficher {{label}}',
  hide: 'Masquer {{label}}',
  noResults: {
    title: 'Aucun résultat',
    message:
      'Vérifiez l’orthographe, ou essayez avec moins de mots ou de filtres.',
  },
  discard: {
    title: 'Abandonner les modifications ?',
    message: 'Votre saisie n’a pas été enregistrée.',
    confirm: 'Abandonner',
    cancel: 'Continuer la saisie',
  },
  draftRestored: 'Votre saisie non enregistrée est rétablie.',
};
