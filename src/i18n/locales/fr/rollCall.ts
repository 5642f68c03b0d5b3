export const rollCall = {
  title: 'Appel',
  recordTitle: 'Compte rendu d’appel',
  limitation:
    'Lintel sait seulement qui a badgé. Il ignore qui est entré sans badge et qui est reparti.',
  missingCount_one: '{{count, number}} manquant',
  missingCount_other: '{{count, number}} manquants',
  allListedSafe: 'Liste au complet',
  nobodyListed: 'Liste vide',
  safeOfTotal: '{{safeCount, number}} sur {{personCount, number}} en sécurité',
  badgedSince: 'Seulement les personnes ayant badgé depuis {{time}}',
  startedAt: 'Début : {{time}}',
  startedBy: 'Lancé par {{name}} · {{time}}',
  endedBy: 'Terminé par {{name}} · {{time}}',
  hasEnded: 'Cet appel est terminé',
  addedBy: 'Ajout par {{name}}',
  noEntry: 'Aucune entrée enregistrée',
  search: 'Rechercher une personne',
  shortHours: '{{hourCount}} h',
  hoursBeforeStart: '{{hourCount}} heures avant le début',
  extend: 'Remonter plus loin',
  markFailed: 'Non confirmé pour {{name}}. Vérifiez la liste et réessayez.',
  rowMoved:
    'Aucun pointage, car la liste venait de bouger. Touchez de nouveau.',
  statuses: {
    missing: 'Manquant',
    safe: 'En sécurité',
    reentered: 'De retour à l’intérieur',
  },
  views: {
    missing: 'Manquants {{personCount, number}}',
    safe: 'En sécurité {{personCount, number}}',
  },
  markSafe: {
    label: 'Pointer',
    person: 'Pointer en sécurité : {{name}}',
  },
  undo: {
    label: 'Annuler',
    person: 'Annuler : {{name}} manque à l’appel',
  },
  start: {
    question: 'Lancer un appel ?',
    period: 'Ont badgé depuis',
    atSite: 'Lancer : {{site}}',
    open: 'Ouvrir l’appel : {{site}}',
    offline: {
      title: 'Le lancement exige une connexion',
      message:
        'Les événements montrent les derniers passages reçus par cet appareil.',
    },
  },
  outdated: {
    title: 'Cette liste n’est pas à jour',
    message:
      'Cet appareil a {{loadedCount, number}} personnes sur {{personCount, number}}. Lintel réessaie.',
  },
  stale: {
    title: 'Cet appel a commencé il y a plus d’une heure',
    message:
      'Ses pointages peuvent être périmés. Pour une nouvelle évacuation, terminez-le et lancez-en un autre.',
  },
  offlineDoors: {
    title: 'La liste peut être incomplète',
    running:
      'Aucun contact avec : {{doors}}. Les passages seront ajoutés à son retour.',
    ended: 'À la fin, aucun contact avec : {{doors}}.',
  },
  empty: {
    missing: {
      title: 'Personne ne manque sur la liste',
      message: 'Pensez aux visiteurs et aux personnes entrées sans badger.',
    },
    safe: {
      title: 'Personne n’est pointé',
      message:
        'Les personnes pointées, ou qui badgent à un point de rassemblement, apparaissent ici.',
    },
    search: {
      title: 'Absent de la liste',
      message:
        'Vérifiez l’orthographe. Une personne qui n’a pas badgé n’est pas listée.',
    },
  },
  add: {
    title: 'Ajouter quelqu’un',
    message: 'Pour un visiteur, ou une personne entrée sans badger.',
    name: 'Nom',
    nameRequired: 'Saisissez un nom.',
    safe: 'Ajouter en sécurité',
    missing: 'Ajouter comme manquant',
    done: {
      safe: '{{name}} : ajout en sécurité',
      missing: '{{name}} : ajout comme manquant',
    },
  },
  remove: {
    label: 'Retirer de la liste',
    person: 'Retirer {{name}}',
    question: 'Retirer {{name}} de la liste ?',
    consequence:
      'Ajout par {{name}}. Ne retirez qu’une erreur ou un doublon : cette personne ne sera plus recherchée.',
  },
  end: {
    label: 'Terminer l’appel',
    question: 'Terminer l’appel ({{site}}) ?',
    consequence:
      'Il se termine pour tous les opérateurs. La liste est conservée et ne peut plus être modifiée.',
    withMissing_one: 'Terminer avec {{count, number}} personne manquante',
    withMissing_other: 'Terminer avec {{count, number}} personnes manquantes',
    changed: {
      title: 'D’autres personnes manquent',
      message: 'L’appel continue. Vérifiez d’abord la liste.',
    },
  },
  export: {
    title: 'Exporter la liste',
    message: 'Les manquants figurent en premier, avec leur dernière porte.',
    format: 'Format',
    share: 'Partager',
    save: 'Enregistrer sur l’appareil',
    saved: 'Appel enregistré',
    failed: 'La liste n’a pas pu être exportée. Réessayez.',
  },
  history: {
    title: 'Appels précédents',
    empty: {
      title: 'Aucun appel pour l’instant',
      message: 'Chaque appel terminé laisse ici son compte rendu.',
    },
  },
};
