export const common = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  done: 'Terminé',
  all: 'Tout',
  seeAll: 'Tout voir',
  selectAll: 'Tout sélectionner',
  deselectAll: 'Tout désélectionner',
  tryAgain: 'Réessayer',
  loading: 'Chargement',
  search: 'Rechercher',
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
    title: 'Abandonner les modifications ?',
    message: 'Votre saisie n’a pas été enregistrée.',
    confirm: 'Abandonner',
    cancel: 'Continuer la saisie',
  },
  conflict: {
    hint: 'Votre saisie est conservée. Consultez ses modifications avant d’enregistrer.',
    review: 'Voir les modifications',
    merge: 'Fusionner avec ma saisie',
    discard: 'Abandonner ma saisie',
  },
  earlierRecord: {
    title: 'Votre tentative précédente a enregistré « {{name}} »',
    message:
      'Cette saisie n’est pas enregistrée. L’enregistrer crée une seconde fiche.',
    edit: 'Modifier plutôt la première',
  },
  namesAndMore_one: '{{names}} et {{count, number}} autre',
  namesAndMore_other: '{{names}} et {{count, number}} autres',
  draftRestored: 'Votre saisie non enregistrée est rétablie.',
};
