export const cardSelection = {
  start: 'Sélectionner',
  title_one: '{{count, number}} sélectionné',
  title_other: '{{count, number}} sélectionnés',
  cappedTitle: '{{count, number}}+ sélectionnés',
  apply: 'Appliquer',
  chooseDate: 'Choisir une date',
  addLevelIds: 'Ajouter',
  removeLevelIds: 'Retirer',
  done_one: '{{count, number}} badge modifié',
  done_other: '{{count, number}} badges modifiés',
  filters: {
    state: 'État',
    department: 'Service',
    level: 'Niveau',
    expiring: 'Expire bientôt',
    unused: 'Inutilisés',
    noDepartments: 'Aucun badge n’a encore de service.',
    departmentsFailed: 'Impossible de charger les services.',
  },
  changes: {
    setExpiry: {
      action: 'Expiration',
      title: 'Définir l’expiration',
      confirm_one: 'Modifier {{count, number}} badge',
      confirm_other: 'Modifier {{count, number}} badges',
    },
    changeLevels: {
      action: 'Niveaux',
      title: 'Modifier les niveaux d’accès',
      confirm_one: 'Modifier {{count, number}} badge',
      confirm_other: 'Modifier {{count, number}} badges',
    },
    suspend: {
      action: 'Suspendre',
      title: 'Suspendre les badges sélectionnés ?',
      confirm_one: 'Suspendre {{count, number}} badge',
      confirm_other: 'Suspendre {{count, number}} badges',
    },
    activate: {
      action: 'Activer',
      title: 'Activer les badges sélectionnés ?',
      confirm_one: 'Activer {{count, number}} badge',
      confirm_other: 'Activer {{count, number}} badges',
    },
  },
  effect: {
    loading: 'Vérification des badges…',
    none: 'Aucun badge ne serait modifié',
    changed_one: '{{count, number}} badge sera modifié',
    changed_other: '{{count, number}} badges seront modifiés',
    stopping_one: '{{count, number}} cesse d’ouvrir les portes dès maintenant.',
    stopping_other:
      '{{count, number}} cessent d’ouvrir les portes dès maintenant.',
    starting_one: '{{count, number}} ouvre des portes dès maintenant.',
    starting_other: '{{count, number}} ouvrent des portes dès maintenant.',
    unchanged_one: '{{count, number}} est déjà à jour.',
    unchanged_other: '{{count, number}} sont déjà à jour.',
    lost_one: '{{count, number}} badge perdu reste perdu.',
    lost_other: '{{count, number}} badges perdus restent perdus.',
    startsLater_one:
      '{{count, number}} est ignoré, car il débute après cette expiration.',
    startsLater_other:
      '{{count, number}} sont ignorés, car ils débutent après cette expiration.',
    tooManyLevels_one:
      '{{count, number}} est ignoré, car il aurait plus de 100 niveaux.',
    tooManyLevels_other:
      '{{count, number}} sont ignorés, car ils auraient plus de 100 niveaux.',
  },
  outdated: {
    title: 'Les badges ont changé entre-temps',
    message:
      'Rien n’a été appliqué. Vérifiez le nouvel effet et confirmez à nouveau.',
  },
  tooMany: {
    title: 'Plus de 10 000 badges',
    message: 'Réduisez la liste avec un filtre, puis sélectionnez à nouveau.',
  },
  notPermitted: {
    title: 'Vous ne pouvez pas modifier tous ces badges',
    message:
      'Excluez les badges qui ouvrent des portes sur d’autres sites, ou demandez à un administrateur.',
  },
};
