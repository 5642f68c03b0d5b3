export const reports = {
  newReport: 'Nouveau rapport',
  type: 'Type de rapport',
  types: {
    cardList: 'Liste des badges',
    doorEvents: 'Événements de porte',
    accessLevelMembers: 'Membres des niveaux',
    doorAccess: 'Qui a accès',
    alarmHistory: 'Historique des alarmes',
    auditTrail: 'Journal d’audit',
    unusedCards: 'Badges inutilisés',
    summary: 'Synthèse',
  },
  typeHints: {
    unusedCards:
      'Liste les badges actifs qui n’ont ouvert aucune porte ni aucun étage sur cette période.',
    summary:
      'Une page : entrées par jour, entrées hors horaires, refus, alarmes et pannes.',
  },
  scope: {
    allEventTypes: 'Tous les types d’événement',
    allDoors: 'Toutes les portes',
    allCardholders: 'Tous les titulaires',
    door: 'Porte',
    floor: 'Étage',
    cardholder: 'Titulaire',
    unknown: {
      title: 'Porte ou titulaire introuvable',
      message:
        'Cet élément a peut-être été supprimé. Choisissez-en un autre ou retirez-le du rapport.',
    },
  },
  format: 'Format',
  cardRangeHint:
    'Liste chaque badge tel qu’il était durant cette période, avec le début et la fin de cet état.',
  accessRangeHint:
    'Liste qui avait accès durant cette période. Choisissez Aujourd’hui pour l’état actuel.',
  frequencies: {daily: 'Quotidien', weekly: 'Hebdomadaire', monthly: 'Mensuel'},
  schedules: {
    title: 'Rapports récurrents',
    singularTitle: 'Rapport récurrent',
    repeat: 'Répétition',
    options: {
      once: 'Une fois',
      daily: 'Jour',
      weekly: 'Semaine',
      monthly: 'Mois',
    },
    edit: 'Modifier le rapport récurrent',
    save: 'Enregistrer le rapport récurrent',
    saved: 'Rapport récurrent enregistré',
    rules: {
      daily: 'Envoyé chaque jour à {{time}}, pour la veille.',
      weekly: 'Envoyé chaque lundi à {{time}}, pour la semaine écoulée.',
      monthly: 'Envoyé le 1er à {{time}}, pour le mois écoulé.',
    },
    firstRun: 'Premier envoi le {{date}} (période : {{period}}).',
    next: {
      today: 'Envoi aujourd’hui',
      tomorrow: 'Envoi demain',
      weekday: 'Envoi {{weekday}}',
      date: 'Envoi le {{date}}',
    },
    states: {active: 'Actif', paused: 'Suspendu', failed: 'Échec'},
    lastRunFailed: 'Le dernier rapport a échoué',
    pausedNote:
      'Rien n’est envoyé avant la reprise. Les périodes intermédiaires sont ignorées.',
    lastRun: 'Dernier rapport',
    nextRun: 'Prochain rapport',
    nextPeriod: 'Période couverte',
    owner: 'Propriétaire',
    pause: 'Suspendre',
    resume: 'Reprendre',
    tooMany: {
      title: 'Trop de rapports récurrents',
      message:
        'Vous pouvez en avoir 20. Supprimez-en un dont vous n’avez plus besoin.',
    },
    conflict: {
      title: 'Quelqu’un d’autre a modifié ce rapport récurrent',
      message: 'Voici la version enregistrée.',
    },
    deletion: {
      label: 'Supprimer le rapport récurrent',
      title: 'Supprimer ce rapport récurrent ?',
      message:
        'Ses destinataires ne le recevront plus. Les rapports déjà envoyés restent dans les rapports récents.',
      done: 'Rapport récurrent supprimé',
    },
  },
  recipients: {
    label: 'Destinataires',
    usage: '{{recipientCount}} sur {{maxCount}}',
    placeholder: 'Adresses e-mail',
    addAnother: 'Ajouter',
    correct: 'Adresse non valide {{address}}, modifier',
  },
  send: 'Envoyer le rapport',
  queued: 'Rapport en attente d’envoi',
  queuedInPart:
    'Rapport en attente, à partir du {{date}}, début de l’historique',
  noPermittedType:
    'Un rapport exige l’autorisation de consulter ses badges, ses événements ou le journal d’audit. Contactez votre administrateur.',
  errors: {
    rangeTooLong: 'La période ne peut pas dépasser 366 jours.',
    recipientRequired: 'Ajoutez au moins un destinataire.',
    recipientInvalid:
      'Une adresse e-mail n’est pas valide. Corrigez-la ou effacez-la.',
    tooManyRecipients: 'Un rapport a 10 destinataires au plus.',
  },
  tooLarge: {
    title: 'Plus de {{maxRowCount, number}} lignes',
    pdfMessage:
      'C’est trop long pour un PDF. Choisissez CSV ou XLSX, ou une période plus courte.',
    message:
      'C’est trop long pour un seul fichier. Choisissez une période plus courte.',
  },
  recent: 'Rapports récents',
  showOlder: 'Afficher les plus anciens',
  empty: {
    title: 'Aucun rapport',
    message: 'Chaque fichier envoyé reste disponible ici 7 jours.',
  },
  statuses: {
    queued: 'En attente',
    running: 'En cours',
    sent: 'Envoyé',
    failed: 'Échec',
  },
  failures: {
    mailNotConfigured: {
      title: 'Messagerie non configurée',
      message:
        'Enregistrez ou partagez le fichier, et demandez à votre administrateur d’ajouter un serveur de messagerie.',
    },
    mailServerUnreachable: {
      title: 'Serveur de messagerie injoignable',
      message: 'Renvoyez-le plus tard ou enregistrez le fichier.',
    },
    mailEncryptionUnavailable: {
      title: 'Messagerie sans chiffrement',
      message:
        'Rien n’a été envoyé. Demandez à votre administrateur de vérifier les réglages de messagerie. Le fichier peut être enregistré.',
    },
    mailCertificateInvalid: {
      title: 'Certificat de la messagerie non reconnu',
      message:
        'Rien n’a été envoyé. Demandez à votre administrateur de vérifier le certificat. Le fichier peut être enregistré.',
    },
    mailLoginRefused: {
      title: 'Connexion à la messagerie refusée',
      message:
        'Demandez à votre administrateur de vérifier le compte de messagerie. Le fichier peut être enregistré.',
    },
    messageRefused: {
      title: 'Message refusé par la messagerie',
      message:
        'Renvoyez-le plus tard ou enregistrez le fichier. Si cela persiste, prévenez votre administrateur.',
    },
    recipientsRefused: {
      title: 'Destinataires refusés',
      message: 'Personne ne l’a reçu. Vérifiez les adresses.',
    },
    partlyDelivered: {
      title: 'Certains destinataires refusés',
      message:
        'Les autres l’ont reçu. Un renvoi ne concerne que les adresses refusées.',
    },
    fileTooLarge: {
      title: 'Trop volumineux pour un e-mail',
      message:
        'Enregistrez ou partagez le fichier, ou choisissez une période plus courte.',
    },
    renderingFailed: {
      title: 'Création du fichier impossible',
      message: 'Renvoyez-le. Si cela persiste, prévenez votre administrateur.',
    },
    ownerDisabled: {
      title: 'Compte du propriétaire désactivé',
      message:
        'Rien n’a été envoyé. Un rapport récurrent utilise les droits de son propriétaire : réactivez le compte, ou recréez le rapport sous le vôtre.',
    },
    ownerNotPermitted: {
      title: 'Le propriétaire n’a plus l’autorisation',
      message:
        'Rien n’a été envoyé. Demandez à votre administrateur de rétablir l’autorisation, ou supprimez le rapport récurrent.',
    },
    scopeUnavailable: {
      title: 'Porte ou titulaire indisponible',
      message:
        'Rien n’a été envoyé. L’élément a été supprimé, ou n’est plus sur un site du propriétaire.',
    },
    tooManyRows: {
      title: 'Trop de lignes pour un fichier',
      message:
        'Rien n’a été envoyé. Choisissez une période plus courte, ou CSV ou XLSX au lieu de PDF.',
    },
    periodNotCovered: {
      title: 'Aucune donnée pour cette période',
      message:
        'Rien n’a été envoyé. Les données du serveur commencent après cette période.',
    },
    interrupted: {
      title: 'Interrompu sur le serveur',
      message:
        'L’e-mail n’est peut-être pas parti. Demandez à un destinataire ou renvoyez-le.',
    },
  },
  job: {
    title: 'Rapport',
    sentTo_one: 'E-mail envoyé à {{count}} destinataire',
    sentTo_other: 'E-mail envoyé à {{count}} destinataires',
    inProgress:
      'L’e-mail partira dès que le fichier sera prêt. Vous pouvez quitter cet écran.',
    period: 'Période',
    requested: 'Demandé',
    rowCount_one: '{{count, number}} ligne',
    rowCount_other: '{{count, number}} lignes',
    refusedAddress: '{{address}} (refusée)',
    file: 'Fichier',
    fileExpired: 'Supprimé après 7 jours',
    kilobytes: '{{size, number}} ko',
    megabytes: '{{size, number}} Mo',
    keptUntil: 'Conservé jusqu’au {{date}}',
    save: 'Enregistrer le fichier',
    share: 'Partager le fichier',
    saved: 'Fichier enregistré',
    exportFailed: {
      title: 'Export du fichier impossible',
      message: 'Vérifiez la connexion et l’espace libre, puis réessayez.',
    },
    edit: 'Modifier une copie',
    sendAgain: 'Renvoyer',
  },
};
