export const levels = {
  title: 'Niveaux d’accès',
  level: 'Niveau d’accès',
  search: 'Niveau ou porte',
  duplicate: 'Dupliquer le niveau',
  copySuffix: '(copie)',
  namesAndMore: '{{names}} et {{hiddenCount, number}} de plus',
  add: 'Ajouter un niveau d’accès',
  count_one: '{{count, number}} niveau',
  count_other: '{{count, number}} niveaux',
  empty: {
    title: 'Aucun niveau d’accès',
    message:
      'Un niveau définit les portes et les étages qu’un badge ouvre, et à quelles heures.',
    readOnly: 'Demandez à votre administrateur d’en créer un.',
    action: 'Créer un niveau',
  },
  noSelection: {
    title: 'Sélectionnez un niveau',
    message: 'Voyez ses portes, ses étages et ses badges.',
  },
  newTitle: 'Nouveau niveau',
  name: 'Nom',
  namePlaceholder: 'p. ex. Ingénierie',
  save: 'Enregistrer le niveau',
  saved: '{{name}} enregistré',
  showMore: 'Afficher plus ({{hiddenRowCount, number}})',
  door: {
    title: 'Portes',
    count_one: '{{count, number}} porte',
    count_other: '{{count, number}} portes',
    none: 'Ce niveau n’ouvre aucune porte.',
    add: 'Ajouter des portes',
    addCount_one: 'Ajouter {{count, number}} porte',
    addCount_other: 'Ajouter {{count, number}} portes',
    search: 'Rechercher une porte',
    searchEntries: 'Rechercher parmi ces portes',
    newSchedule: 'Horaire des portes ajoutées',
    applyToAll: 'Appliquer aux {{entryCount, number}} portes',
  },
  floor: {
    title: 'Étages',
    count_one: '{{count, number}} étage',
    count_other: '{{count, number}} étages',
    none: 'Ce niveau ne donne accès à aucun étage sécurisé.',
    add: 'Ajouter des étages',
    addCount_one: 'Ajouter {{count, number}} étage',
    addCount_other: 'Ajouter {{count, number}} étages',
    search: 'Étage ou ascenseur',
    searchEntries: 'Rechercher parmi ces étages',
    newSchedule: 'Horaire des étages ajoutés',
    applyToAll: 'Appliquer aux {{entryCount, number}} étages',
  },
  responder: {
    title: 'Niveau d’intervention',
    message:
      'Ses badges gardent ses portes et ses étages pendant un confinement réservé aux intervenants.',
  },
  picker: {
    selectGroup: 'Tout sélectionner ({{pointCount, number}})',
    noSchedules: {
      title: 'Aucun horaire',
      message:
        'Demandez à votre administrateur d’ajouter un horaire au serveur.',
    },
  },
  entry: {
    schedule: 'Horaire de {{name}} : {{scheduleName}}',
    message: 'Choisissez quand ce niveau donne accès.',
    chooseSchedule: 'Choisir',
    remove: 'Retirer du niveau',
    targetRemoved: 'N’existe plus. À retirer du niveau.',
    scheduleRemoved: 'Son horaire n’existe plus. Choisissez-en un autre.',
  },
  disabled: {
    count_one: '{{count, number}} accès désactivé',
    count_other: '{{count, number}} accès désactivés',
    causes: {
      door: 'Porte retirée du site',
      floor: 'Étage retiré du site',
      schedule: 'Horaire retiré du site',
    },
    explanation:
      'Les accès désactivés n’ouvrent rien et sont conservés à l’enregistrement. Ils reviennent si votre installateur rétablit la même porte, le même étage ou le même horaire.',
    remove: 'Retirer {{name}}',
    removeTitle: 'Retirer {{name}} de ce niveau ?',
    removeMessage:
      'Cet accès ne reviendra pas, même si votre installateur annule le changement.',
    removed: 'Accès retiré : {{name}}',
  },
  errors: {
    nameRequired: 'Saisissez un nom',
    nameTooLong: '40 caractères au maximum',
    nameInUse: 'Un autre niveau porte ce nom',
    entriesRequired: 'Ajoutez au moins une porte ou un étage',
    tooManyEntries: 'Un niveau compte au plus 2 000 portes et étages',
    unknownEntry: {
      title: 'Une porte, un étage ou un horaire n’existe plus',
      message: 'Corrigez les lignes en rouge, puis enregistrez à nouveau.',
    },
  },
  conflict: {
    title: 'Quelqu’un d’autre a modifié ce niveau',
    message:
      'La fusion garde ses modifications et les vôtres. En cas de désaccord, les vôtres priment.',
    renamed: 'Nouveau nom',
    added: 'Ajouts',
    removed: 'Retraits',
    rescheduled: 'Nouvel horaire',
  },
  delete: {
    action: 'Supprimer le niveau',
    title: 'Supprimer {{name}} ?',
    message: 'Aucun badge n’a ce niveau. Cette action est définitive.',
    done: '{{name}} supprimé',
    inUse_one: '{{name}} est attribué à {{count, number}} badge',
    inUse_other: '{{name}} est attribué à {{count, number}} badges',
    removeFirst: 'Retirez d’abord le niveau de ses badges, puis supprimez-le.',
    askToRemove:
      'Demandez d’abord à un gestionnaire des badges de retirer le niveau de ses badges.',
    showCards_one: 'Voir le badge',
    showCards_other: 'Voir les badges',
  },
  assignment: {
    start: 'Attribuer ce niveau',
    open: 'Attribuer à des badges',
    view: 'Voir qui l’a',
    title: 'Attribuer {{name}}',
    viewTitle: 'Badges avec {{name}}',
    views: {
      all: 'Tous',
      assigned: 'Attribués {{cardCount, number}}',
      changed: 'Modifiés {{cardCount, number}}',
    },
    empty: {
      all: {
        title: 'Aucun badge',
        message: 'Créez d’abord des badges, puis attribuez-leur ce niveau.',
      },
      assigned: {
        title: 'Aucun badge n’a ce niveau',
        message: 'Les badges apparaissent ici une fois le niveau attribué.',
      },
      changed: {
        title: 'Aucune modification',
        message:
          'Les badges cochés ou décochés apparaissent ici jusqu’à l’enregistrement.',
      },
    },
    added: 'Reçoivent le niveau',
    removed: 'Perdent le niveau',
    firstOnly: 'Appliqué aux {{cardCount, number}} premiers badges',
    selectCards: 'Cochez ou décochez des badges',
    add_one: 'Attribuer à {{count, number}} badge',
    add_other: 'Attribuer à {{count, number}} badges',
    remove_one: 'Retirer de {{count, number}} badge',
    remove_other: 'Retirer de {{count, number}} badges',
    saveChanges: 'Enregistrer {{changeCount, number}} modifications',
    confirmAdd_one: 'Attribuer {{name}} à {{count, number}} badge ?',
    confirmAdd_other: 'Attribuer {{name}} à {{count, number}} badges ?',
    confirmRemove_one: 'Retirer {{name}} de {{count, number}} badge ?',
    confirmRemove_other: 'Retirer {{name}} de {{count, number}} badges ?',
    confirmChange: 'Modifier l’attribution du niveau {{name}} ?',
    gain_one:
      '{{count, number}} badge obtient l’accès aux portes et aux étages du niveau.',
    gain_other:
      '{{count, number}} badges obtiennent l’accès aux portes et aux étages du niveau.',
    lose_one:
      '{{count, number}} badge perd les accès que seul ce niveau donne.',
    lose_other:
      '{{count, number}} badges perdent les accès que seul ce niveau donne.',
    saved_one: '{{name}} compte maintenant {{count, number}} badge',
    saved_other: '{{name}} compte maintenant {{count, number}} badges',
    overLimit:
      '{{maxCount, number}} attributions ou retraits au plus à la fois',
    notSaved: 'Aucun badge n’a été modifié',
    cardDeleted:
      'Un de ces badges a été supprimé. Décochez-le sous Modifiés, puis enregistrez.',
    cardFull: 'Un de ces badges a déjà le nombre maximal de niveaux.',
  },
};
