export const operators = {
  operator: 'Opérateur',
  newTitle: 'Nouvel opérateur',
  add: 'Ajouter un opérateur',
  create: 'Créer l’opérateur',
  save: 'Enregistrer l’opérateur',
  saved: 'Modifications enregistrées pour {{name}}',
  search: 'Nom ou identifiant',
  noSelection: {
    title: 'Sélectionnez un opérateur',
    message:
      'Modifiez les rôles et les sites, ou réinitialisez un mot de passe.',
  },
  states: {
    active: 'Actif',
    locked: 'Verrouillé',
    disabled: 'Désactivé',
  },
  lastSignIn: 'Dernière connexion : {{time}}',
  neverSignedIn: 'Aucune connexion',
  lockout: {
    title: 'Verrouillé jusqu’à {{time}}',
    message: 'Cinq mots de passe ou codes incorrects de suite.',
  },
  readOnly: {
    title: 'Vous ne pouvez pas modifier cet opérateur',
    message: 'Ce compte a des autorisations que vous n’avez pas.',
  },
  identity: 'Identité',
  signIn: 'Connexion',
  allSites: 'Tous les sites',
  none: 'Aucune',
  permissionsHint: 'En plus de celles des rôles.',
  fields: {
    displayName: 'Nom',
    username: 'Identifiant',
    roles: 'Rôles',
    permissions: 'Autorisations supplémentaires',
    siteIds: 'Sites',
    isTwoStepRequired: 'Exiger la double authentification',
  },
  requirement: {
    enrolled: 'Empêche de la désactiver',
    notEnrolled: 'Impose sa configuration à la connexion',
  },
  sessionCount_one: '{{count}} session ouverte',
  sessionCount_other: '{{count}} sessions ouvertes',
  disableEffect: 'Bloque les connexions et ferme les sessions',
  enableEffect: 'Autorise de nouveau les connexions',
  roles: {
    guard: {
      title: 'Agent de sécurité',
      description: 'Portes, alarmes, vidéo, confinement',
    },
    cardAdministrator: {
      title: 'Gestionnaire des badges',
      description: 'Badges et leurs niveaux',
    },
    observer: {
      title: 'Observateur',
      description: 'Voit les portes et les événements, ne modifie rien',
    },
    administrator: {
      title: 'Administrateur',
      description: 'Tout',
    },
  },
  permissions: {
    doors: {
      view: 'Voir les portes',
      control: 'Commander les portes',
    },
    elevators: {
      view: 'Voir les ascenseurs',
      control: 'Commander les ascenseurs',
    },
    events: {
      view: 'Voir les événements',
      acknowledge: 'Acquitter les alarmes',
    },
    cards: {
      lookup: 'Rechercher des titulaires',
      view: 'Voir les badges',
      edit: 'Modifier les badges',
    },
    levels: {
      view: 'Voir les niveaux d’accès',
      edit: 'Modifier les niveaux d’accès',
      assign: 'Attribuer les niveaux d’accès',
    },
    alerts: {
      edit: 'Modifier les règles d’alerte',
    },
    reports: {
      request: 'Demander des rapports',
      administer: 'Ouvrir les rapports de tous',
    },
    video: {
      view: 'Voir la vidéo',
    },
    intrusion: {
      view: 'Voir les secteurs',
      control: 'Armer et désarmer',
    },
    rollCall: {
      run: 'Faire l’appel',
    },
    lockdown: {
      start: 'Lancer un confinement',
      end: 'Lever un confinement',
    },
    plans: {
      edit: 'Modifier les plans',
    },
    calendar: {
      edit: 'Modifier le calendrier',
    },
    equipment: {
      view: 'Voir les équipements',
    },
    audit: {
      view: 'Voir le journal d’audit',
    },
    operators: {
      edit: 'Gérer les opérateurs',
    },
  },
  temporaryPassword: {
    effect: 'Donne un mot de passe à usage unique',
    pending: 'Pas encore utilisé, expiration : {{time}}',
    expired: 'Le dernier a expiré sans être utilisé',
    copyHint: 'Appui long pour le copier.',
    shown: {
      title: 'Mot de passe à usage unique de {{name}}',
      message:
        'Transmettez-le maintenant : il ne s’affiche qu’une fois. Il expire dans 24 heures et sera remplacé à la connexion.',
    },
    lost: {
      title: 'Le mot de passe de {{name}} n’est pas arrivé',
      message:
        'Votre tentative précédente a abouti, mais sa réponse s’est perdue. Réinitialisez le mot de passe pour en obtenir un autre.',
    },
  },
  actions: {
    resetPassword: {
      label: 'Réinitialiser le mot de passe',
      title: 'Réinitialiser le mot de passe de {{name}} ?',
      message:
        'Son mot de passe cesse de fonctionner et ses sessions sont fermées. Vous recevez un mot de passe à usage unique à transmettre.',
    },
    resetTwoStep: {
      label: 'Réinitialiser la double authentification',
      title: 'Réinitialiser la double authentification de {{name}} ?',
      message:
        'Son application et ses codes de secours cessent de fonctionner, et ses sessions sont fermées. Vérifiez d’abord qui le demande.',
      done: 'Double authentification de {{name}} réinitialisée',
    },
    endSessions: {
      label: 'Fermer les sessions',
      title: 'Fermer les sessions de {{name}} ?',
      message:
        'Ce compte est déconnecté partout et ne reçoit plus d’alertes avant sa prochaine connexion.',
      done: 'Sessions de {{name}} fermées',
    },
    unlock: {
      label: 'Déverrouiller',
      title: 'Déverrouiller {{name}} ?',
      message: 'La connexion redevient possible aussitôt, sur tout appareil.',
      done: 'Compte de {{name}} déverrouillé',
    },
    disable: {
      label: 'Désactiver',
      title: 'Désactiver {{name}} ?',
      message:
        'Ses sessions sont fermées et la connexion devient impossible. Son badge et ses entrées d’audit restent inchangés.',
      done: 'Compte de {{name}} désactivé',
    },
    enable: {
      label: 'Réactiver',
      title: 'Réactiver {{name}} ?',
      message: 'La connexion redevient possible avec son dernier mot de passe.',
      done: 'Compte de {{name}} réactivé',
    },
  },
  conflict: {
    title: 'Quelqu’un d’autre a modifié cet opérateur',
    message: 'Voici les valeurs enregistrées.',
  },
  errors: {
    nameRequired: 'Saisissez un nom',
    usernameRequired: 'Saisissez un identifiant',
    usernameInUse: 'Un autre opérateur a cet identifiant',
    roleRequired: 'Choisissez un rôle ou une autorisation',
    siteRequired: 'Choisissez au moins un site',
    lastAdministrator: {
      title: 'C’est le dernier administrateur',
      message: 'Nommez d’abord un autre administrateur de tous les sites.',
    },
  },
};
