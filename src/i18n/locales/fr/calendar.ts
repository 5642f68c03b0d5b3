export const calendar = {
  entry: 'Entrée du calendrier',
  newEntry: 'Nouvelle entrée',
  addEntry: 'Ajouter une entrée',
  comingUp: 'À venir',
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  allDay: 'Toute la journée',
  allSites: 'Tous les sites',
  period: '{{start}} – {{end}}',
  unavailable: 'Le calendrier n’a pas pu être chargé.',
  empty: {
    editable:
      'Rien n’est prévu. Ajoutez les jours fériés pour que les portes restent verrouillées ces jours-là.',
    readOnly: 'Rien n’est prévu. Les horaires hebdomadaires s’appliquent.',
    day: 'Aucune entrée ce jour-là.',
  },
  noSelection: {
    title: 'Sélectionnez une entrée',
    message: 'Voyez quand elle s’applique et ce qu’elle change.',
  },
  fields: {
    name: 'Nom',
    firstDay: 'Premier jour',
    lastDay: 'Dernier jour',
    startDay: 'Jour de début',
    startTime: 'Heure de début',
    endDay: 'Jour de fin',
    endTime: 'Heure de fin',
    period: 'Quand',
    targets: 'Portes et étages',
  },
  chooseTargets: 'Choisir des portes et des étages',
  namePlaceholders: {
    closed: 'Par exemple, Jour férié',
    cardsOnly: 'Par exemple, Nettoyage des sols',
    unlocked: 'Par exemple, Soirée clients',
  },
  kindHints: {
    closed:
      'Les jours fermés, les horaires hebdomadaires sont suspendus pour les portes et les badges. Les horaires permanents s’appliquent toujours.',
    cardsOnly:
      'Les portes et les étages exigent un badge, même quand leur horaire les déverrouille.',
    unlocked: 'Tout le monde peut entrer sans badge, même un jour fermé.',
  },
  ended: 'Cette entrée est terminée.',
  otherSites:
    'Cette entrée concerne aussi d’autres sites. Vous ne pouvez pas la modifier.',
  save: 'Enregistrer l’entrée',
  saved: '« {{name}} » enregistrée',
  effects: {
    title: 'Ce qui change',
    immediate: 'Cela prend effet dès l’enregistrement.',
    offline: 'Reconnectez-vous pour voir ce qui change.',
    doorCount_one: '{{count, number}} porte',
    doorCount_other: '{{count, number}} portes',
    floorCount_one: '{{count, number}} étage',
    floorCount_other: '{{count, number}} étages',
    doorsAndFloors: '{{doors}} et {{floors}}',
    noTargets: 'Aucune porte ni aucun étage ne change',
    noLockHint:
      'Ils sont déjà verrouillés à ce moment, ou une autre règle est prioritaire.',
    noUnlockHint:
      'Ils sont déjà déverrouillés à ce moment, ou une autre entrée est prioritaire.',
    closed: {
      targets_one: '{{targets}} ne se déverrouille pas',
      targets_other: '{{targets}} ne se déverrouillent pas',
      refusedCards_one: '{{count, number}} badge n’ouvre rien',
      refusedCards_other: '{{count, number}} badges n’ouvrent rien',
    },
    cardsOnly: {
      targets_one: '{{targets}} exige un badge',
      targets_other: '{{targets}} exigent un badge',
      refusedCards_one: '{{count, number}} badge est hors de son horaire',
      refusedCards_other: '{{count, number}} badges sont hors de leur horaire',
    },
    unlocked: {
      targets_one: '{{targets}} en accès libre',
      targets_other: '{{targets}} en accès libre',
    },
    workingCards_one: '{{count, number}} badge fonctionne encore',
    workingCards_other: '{{count, number}} badges fonctionnent encore',
    outranked: {
      title: 'Une commande ou un confinement est prioritaire',
      message:
        'Tant que cela dure, cette entrée ne s’applique pas à : {{names}}.',
    },
  },
  overlaps: {
    title: 'Au même moment',
    higher: 'Cette autre entrée s’applique là où elles se chevauchent.',
    equal: 'Elles ont le même effet là où elles se chevauchent.',
    lower: 'Votre entrée s’applique aux portes et étages en commun.',
  },
  conflict: {
    title: 'Quelqu’un d’autre a modifié cette entrée',
    message: 'Voici la version enregistrée.',
  },
  deletion: {
    label: 'Supprimer l’entrée',
    title: 'Supprimer « {{name}} » ?',
    closed:
      'Ces jours-là, les portes et les badges suivront leurs horaires hebdomadaires.',
    cardsOnly:
      'Ses portes et étages pourront alors être déverrouillés par leurs horaires hebdomadaires.',
    unlocked: 'Ses portes et étages suivront leurs horaires hebdomadaires.',
    done: '« {{name}} » supprimée',
  },
  holidays: {
    add: 'Ajouter des jours fériés',
    title: 'Jours fériés',
    country: 'Pays',
    chooseCountry: 'Choisir un pays',
    region: 'Région',
    wholeCountry: 'Tout le pays',
    year: 'Année',
    empty: 'Il ne reste aucun jour férié cette année. Essayez la suivante.',
    addSelected: 'Ajouter la sélection',
    addCount_one: 'Ajouter {{count, number}} jour férié',
    addCount_other: 'Ajouter {{count, number}} jours fériés',
    added_one: '{{count, number}} jour férié ajouté',
    added_other: '{{count, number}} jours fériés ajoutés',
    credit: 'Dates issues de date-holidays et de Wikipédia (CC BY-SA 3.0).',
  },
  errors: {
    nameRequired: 'Saisissez un nom',
    nameTooLong: 'Utilisez 60 caractères au plus',
    targetsRequired: 'Choisissez au moins une porte ou un étage',
    endBeforeStart: 'La fin doit suivre le début',
    endInPast: 'La fin est déjà passée',
    tooLong: 'Choisissez {{dayCount}} jours au plus',
    unknownTarget: {
      title: 'Un site, une porte ou un étage n’existe plus',
      message: 'Vérifiez votre sélection, puis enregistrez à nouveau.',
    },
    tooManyEntries: {
      title: 'Le calendrier est plein',
      message: 'Supprimez des entrées à venir, puis enregistrez à nouveau.',
    },
  },
};
