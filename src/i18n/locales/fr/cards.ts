export const cards = {
  title: 'Badges',
  search: 'Nom ou numéro de badge',
  add: 'Ajouter un badge',
  import: 'Importer des badges',
  count_one: '{{count, number}} badge',
  count_other: '{{count, number}} badges',
  cappedCount: 'Plus de {{count, number}} badges',
  offlineIncomplete:
    'Hors ligne, seuls les badges stockés sur cet appareil sont listés et recherchés.',
  empty: {
    title: 'Aucun badge — créez-en un.',
    message:
      'Un badge donne à une personne l’accès aux portes et aux étages de votre choix.',
    action: 'Créer un badge',
  },
  withoutPhoto: 'Sans photo',
  noMatches: {
    filtered: 'Aucun badge pour ce filtre',
    withoutPhoto: 'Tous les badges ont une photo',
    showAll: 'Afficher tous les badges',
  },
  noSelection: {
    title: 'Sélectionnez un badge',
    message: 'Voyez son titulaire, ses niveaux d’accès et son historique.',
  },
  states: {
    active: 'Actif',
    notYetValid: 'À venir',
    suspended: 'Suspendu',
    lost: 'Perdu',
    expired: 'Expiré',
  },
  startsOn: 'Dès le {{date}}',
  newTitle: 'Nouveau badge',
  editTitle: 'Modifier le badge',
  viewTitle: 'Badge',
  namePlaceholder: 'Titulaire',
  numberLabel: 'Badge {{number}}',
  noNumber: 'Pas de numéro',
  fields: {
    firstName: 'Prénom',
    lastName: 'Nom',
    number: 'Numéro de badge',
    state: 'État',
    validFrom: 'Valide dès le',
    expiresOn: 'Expire le',
    validFromTime: 'Heure de début',
    expiryTime: 'Heure de fin',
    department: 'Service',
    email: 'E-mail',
    notes: 'Notes',
    accessLevelIds: 'Niveaux d’accès',
  },
  validNow: 'Maintenant',
  neverExpires: 'Jamais',
  pastExpiry: 'Cette date est passée : le badge n’ouvre aucune porte.',
  useNextNumber: 'Numéro suivant : {{number}}',
  levels: {
    add: 'Ajouter',
    addLabel: 'Ajouter un niveau d’accès',
    search: 'Rechercher un niveau d’accès',
    none: 'Sans niveau d’accès, le badge n’ouvre aucune porte.',
    unknown: 'Niveau indisponible',
    notPermitted:
      'Modifier les niveaux d’accès demande une autre autorisation.',
    empty: {
      title: 'Aucun niveau d’accès',
      message:
        'Enregistrez le badge, puis attribuez-lui un niveau dès qu’il en existe un.',
    },
    noLevels: 'Aucun',
  },
  pin: {
    label: 'Code PIN',
    optional: 'Code PIN (facultatif)',
    new: 'Nouveau code PIN',
    format: '4 à 6 chiffres',
    isSet: 'Défini',
    isNotSet: 'Aucun',
    keptHint: 'Un code est défini. Laissez vide pour le conserver.',
    removedHint: 'Le code sera supprimé à l’enregistrement.',
    remove: 'Supprimer le code',
    keep: 'Conserver le code',
  },
  save: 'Enregistrer',
  saveAndAddNext: 'Enregistrer et continuer',
  saved: 'Badge de {{name}} enregistré',
  photoFailure: {
    title: 'Badge enregistré, mais pas sa photo',
    unconfirmed: 'Badge enregistré, photo non confirmée',
    rejected:
      'Le serveur n’a pas pu utiliser cette image. Prenez-en une autre.',
    retry: 'Renvoyer la photo',
  },
  errors: {
    firstNameRequired: 'Saisissez un prénom',
    lastNameRequired: 'Saisissez un nom',
    nameTooLong: '50 caractères au maximum',
    numberInvalid: 'Saisissez de 1 à 20 chiffres',
    numberInUse: 'Numéro de badge déjà utilisé',
    numberReportedLost: 'Ce numéro est celui d’un badge déclaré perdu',
    expiryBeforeStart: 'L’expiration ne peut pas précéder le début de validité',
    pinUnsupported:
      'Les portes ne peuvent pas utiliser ce code PIN. Évitez un code composé uniquement de zéros.',
    departmentTooLong: 'Utilisez au plus 100 caractères',
    emailInvalid: 'Saisissez une adresse e-mail',
    notesTooLong: 'Utilisez au plus 1 000 caractères',
    endBeforeStart: 'L’heure de fin doit suivre l’heure de début',
    facilityCodeInvalid:
      'Un code site vaut au plus 255, et son numéro au plus 65535',
    pinInvalid: 'Saisissez de 4 à 6 chiffres',
    tooManyLevels: '100 niveaux au maximum',
    levelDeleted:
      'Un de ces niveaux a été supprimé. Retirez-le et enregistrez à nouveau.',
  },
  sync: {
    synced: {title: 'Version enregistrée reçue par les portes'},
    pending: {
      title: 'Synchro en attente',
      message:
        'Certaines portes n’ont pas encore la dernière modification. Une porte hors ligne la recevra à son retour.',
    },
    failed: {
      title: 'Échec de synchro',
      message: '{{reason}} Enregistrer le badge relance l’envoi.',
    },
    reasons: {
      cardNumberUnsupported:
        '{{controllerName}} n’accepte pas ce numéro de badge.',
      pinUnsupported: '{{controllerName}} n’accepte pas ce code PIN.',
      pinUnreadable:
        'Le code PIN enregistré est illisible. Définissez-en un nouveau.',
      cardMemoryFull: '{{controllerName}} n’a plus de place pour des badges.',
      scheduleMemoryFull:
        '{{controllerName}} n’a plus de place pour des horaires.',
    },
  },
  conflict: {
    title: 'Quelqu’un d’autre a modifié ce badge',
    message:
      'La fusion garde ses modifications, sauf dans les champs que vous avez aussi modifiés.',
    photo: 'Photo',
    changed: 'Modification',
    removed: 'Suppression',
    stateDropped:
      'Le badge {{number}} reste « {{theirState}} ». La fusion n’applique pas votre choix « {{yourState}} ».',
    theirValue: 'Sa version : {{value}}',
    yourValue: 'La vôtre : {{value}}',
  },
  actions: {
    title: 'Plus',
    history: 'Historique',
    historyHint: 'Événements et modifications récents',
    accessCheck: 'Vérifier l’accès',
    accessCheckHint: 'S’il ouvre une porte, et pourquoi',
  },
  replace: {
    offer: 'Remettre un nouveau badge',
    title: 'Remplacer un badge perdu',
    hint: 'Nouveau numéro, mêmes accès',
    message:
      'Le badge {{number}} n’ouvrira plus aucune porte. {{name}} garde sa photo, ses niveaux d’accès, son code et son historique.',
    number: 'Nouveau numéro de badge',
    keepsState: 'Le nouveau badge sera aussi à l’état « {{state}} ».',
    confirm: 'Remplacer le badge',
    conflict: 'Vérifiez le badge, puis remplacez-le à nouveau.',
    outdated:
      'Son numéro est maintenant {{number}}. Fermez et vérifiez le badge avant de le remplacer.',
    done: 'Badge remplacé. Le nouveau numéro est {{number}}.',
  },
  lost: {
    title: 'Le badge {{number}} est déclaré perdu',
    byHolder: '{{name}} a perdu le badge {{number}}',
    blocked: 'Le numéro reste bloqué tant que le badge n’est pas retrouvé.',
    holderDeleted:
      'Ce titulaire a été supprimé. Le numéro reste bloqué tant que le badge n’est pas retrouvé.',
  },
  found: {
    action: 'Badge retrouvé',
    hint: 'Débloquer le badge perdu {{number}}',
    title: 'Le badge {{number}} a-t-il été retrouvé ?',
    restoresCard:
      'Ne confirmez que s’il est entre de bonnes mains. Il repasse à l’état « {{state}} ».',
    freesNumber:
      'Ne confirmez que si vous l’avez récupéré. Son numéro pourra être attribué à nouveau, et n’ouvre aucune porte d’ici là.',
    done: 'Le badge {{number}} n’est plus déclaré perdu',
  },
  revocations: {
    count_one: '{{count, number}} badge révoqué peut encore ouvrir des portes',
    count_other:
      '{{count, number}} badges révoqués peuvent encore ouvrir des portes',
    cappedCount:
      'Plus de {{count, number}} badges révoqués peuvent encore ouvrir des portes',
    title: 'Révocations en attente',
    message:
      'Ces portes n’ont pas reçu la modification. Une porte hors ligne la reçoit à sa reconnexion.',
    showMore: 'Afficher plus',
    none: 'Toutes les portes ont reçu leurs révocations',
  },
  delete: {
    action: 'Supprimer le badge',
    title: 'Supprimer le badge de {{name}} ?',
    message:
      'Le badge {{number}} n’ouvrira plus aucune porte et sa photo sera effacée. Cette action est définitive.',
    doneWithAccess: 'Badge supprimé. Envoi aux portes en cours.',
    done: 'Badge supprimé',
  },
};
