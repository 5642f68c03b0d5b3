export const accessHolders = {
  title: 'Qui a accès',
  pastTitle: 'Qui avait accès',
  linkHint: 'Personnes, niveaux et horaires',
  chooseFloor: 'Choisir un étage',
  now: 'Maintenant',
  period: 'Période passée',
  applyPeriod: 'Voir qui avait accès',
  showNow: 'Voir qui a accès maintenant',
  count_one: '{{count, number}} personne',
  count_other: '{{count, number}} personnes',
  partialCount_one: 'Plus de {{count, number}} personne',
  partialCount_other: 'Plus de {{count, number}} personnes',
  since: 'Depuis le {{start}}',
  until: 'Jusqu’au {{end}}',
  lastEntry: 'Dernière entrée : {{day}}, {{time}}',
  noEntry: 'Aucune entrée enregistrée',
  deleted: 'Badge supprimé',
  report: 'Créer un rapport',
  partlyCovered: 'L’historique ne couvre que cette partie de la période.',
  empty: {
    title: 'Personne n’a accès',
    message: 'Ajoutez cet accès à un niveau qui a des badges valides.',
  },
  emptyPeriod: {
    title: 'Personne n’avait accès',
    message:
      'Aucun badge valide n’avait de niveau pour cet accès durant cette période.',
  },
  beforeHistory: {
    title: 'Aucun historique pour cette période',
    message:
      'L’historique commence le {{date}}. Choisissez une période plus récente.',
  },
  picker: {
    label: 'Titulaires à afficher',
    current: 'Actuels',
    deleted: 'Supprimés',
    deletedOn: 'Supprimé le {{date}}',
    empty: {
      title: 'Aucun titulaire supprimé',
      message: 'Le titulaire d’un badge supprimé apparaît ici.',
    },
  },
};
