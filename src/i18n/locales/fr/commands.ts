export const commands = {
  actions: {
    lock: {
      label: 'Verrouiller',
      question: 'Verrouiller {{target}} ?',
      consequence:
        'Un badge valide est requis jusqu’au retour à l’horaire. La sortie reste libre.',
      pending: 'Verrouillage…',
      confirmed: 'Verrouillage confirmé',
    },
    unlock: {
      label: 'Déverrouiller',
      question: 'Déverrouiller {{target}} ?',
      consequence:
        'Tout le monde peut entrer jusqu’au verrouillage ou au retour à l’horaire.',
      pending: 'Ouverture…',
      confirmed: 'Déverrouillage confirmé',
    },
    unlockTimed: {
      label: 'Ouvrir pendant…',
      question: 'Ouvrir {{target}} ?',
      consequence: 'Tout le monde peut entrer pendant la durée choisie.',
      pending: 'Ouverture…',
      confirmed: 'Ouverture temporaire confirmée',
    },
    unlockMomentary: {
      label: 'Ouverture momentanée',
      question: 'Ouvrir {{target}} un instant ?',
      consequence:
        'Tout le monde peut entrer quelques secondes, comme après un badge valide.',
      pending: 'Ouverture…',
      confirmed: 'Ouverture momentanée confirmée',
    },
    returnToSchedule: {
      label: 'Retour à l’horaire',
      question: 'Remettre {{target}} à l’horaire ?',
      consequence: 'L’horaire décide à nouveau quand un badge est requis.',
      pending: 'Retour à l’horaire…',
      confirmed: 'Retour à l’horaire confirmé',
    },
    setFree: {
      label: 'Passer en accès libre',
      question: 'Passer {{target}} en accès libre ?',
      consequence:
        'Tout le monde peut s’y rendre sans badge, jusqu’à nouvel ordre.',
      pending: 'Passage en accès libre…',
      confirmed: 'Accès libre confirmé',
    },
    setSecured: {
      label: 'Sécuriser',
      question: 'Sécuriser {{target}} ?',
      consequence:
        'Un badge valide est requis pour s’y rendre, jusqu’à nouvel ordre.',
      pending: 'Sécurisation…',
      confirmed: 'Sécurisation confirmée',
    },
    arm: {
      label: 'Armer',
      question: 'Armer {{target}} ?',
      consequence: 'Toute personne encore présente déclenchera l’alarme.',
      pending: 'Armement…',
      confirmed: 'Armement confirmé',
    },
    disarm: {
      label: 'Désarmer',
      question: 'Désarmer {{target}} ?',
      consequence:
        'Toute alarme s’arrête, et les intrusions ne sont plus détectées.',
      pending: 'Désarmement…',
      confirmed: 'Désarmement confirmé',
    },
  },
  failures: {
    unconfirmed: {
      title: 'Commande envoyée, état non confirmé',
      message: 'Elle a pu prendre effet ou non. Vérifiez l’état actuel.',
    },
    notPermitted: {
      title: 'Non autorisé',
      message:
        'Rien n’a changé. Demandez cette autorisation à votre administrateur.',
    },
    offline: {
      title: 'Équipement injoignable',
      message: 'La commande ne l’a pas atteint et ne sera pas renvoyée.',
    },
    deadlineExceeded: {
      title: 'Commande arrivée trop tard',
      message: 'Elle n’a pas été exécutée. Renvoyez-la si nécessaire.',
    },
    lockdown: {
      title: 'Refusé pendant le confinement',
      message: 'Un confinement maintient ce site sécurisé.',
    },
    relockUnavailable: {
      title: 'Ouverture temporaire impossible',
      message:
        'Le contrôleur n’a pas accepté l’heure à laquelle se reverrouiller seul. Rien n’a été déverrouillé.',
    },
    superseded: {
      title: 'Annulée par une commande ultérieure',
      message: 'Elle n’a pas été exécutée.',
    },
    revertedAfterDeadline: {
      title: 'Ouverture tardive, puis annulée',
      message:
        'L’équipement a répondu après le délai : le déverrouillage n’a pas été maintenu.',
    },
    revertedByLockdown: {
      title: 'Ouverture, puis sécurisation par le confinement',
      message: 'La commande était déjà en route au début du confinement.',
    },
    revertedByCommand: {
      title: 'Ouverture, puis annulation par une autre commande',
      message:
        'La commande était déjà en route : elle a déverrouillé un court instant.',
    },
    notFound: {
      title: 'N’est plus disponible',
      message: 'Cet équipement a été retiré du serveur. Rien n’a changé.',
    },
    notWritable: {
      title: 'Refusé : le serveur ne peut rien enregistrer',
      message: 'Rien n’a changé. Seul le verrouillage fonctionne d’ici là.',
    },
    refused: {
      title: 'Commande refusée',
      message:
        'Rien n’a changé. Si cela persiste, prévenez votre administrateur.',
    },
  },
  faults: {
    notAdopted: {
      title: 'Contrôleur non repris',
      message:
        'Le contrôleur suit encore les badges et les réglages de l’ancien système. Lintel ne peut pas le commander, même en confinement, tant que votre administrateur ne l’a pas repris.',
    },
    relockUnavailable: {
      title: 'Ouvertures temporaires indisponibles',
      message:
        'Le contrôleur n’a pas accepté l’heure à laquelle se reverrouiller seul : les ouvertures temporaires et horaires n’ont pas lieu. Prévenez votre administrateur.',
    },
  },
  changed: {
    title: 'La situation vient de changer',
    target: '{{name}} est maintenant : {{state}}',
  },
  notices: {
    viewOnly: {
      title: 'Consultation seule',
      message: 'Votre compte ne peut pas commander cet équipement.',
    },
    offline: {
      title: 'Pas de connexion au serveur',
      message: 'Les commandes ne sont jamais mises en attente.',
    },
    controllerOffline: {
      title: 'Contrôleur hors ligne',
      message:
        'Il n’accepte aucune commande avant de se reconnecter. Il garde son dernier réglage, mais met fin seul à une ouverture temporaire ou horaire.',
    },
    lockdown: {
      title: 'Confinement en cours',
      message: 'Seul un opérateur autorisé à le lever peut déverrouiller.',
    },
  },
  duration: {
    label: 'Durée en minutes',
    decrease: 'Une minute de moins',
    increase: 'Une minute de plus',
    unit_one: 'minute',
    unit_other: 'minutes',
    invalid: 'Saisissez de {{min}} à {{max}} minutes.',
    consequences: {
      lock: 'Tout le monde peut entrer jusqu’à {{time}}. Le verrouillage précédent reprend ensuite.',
      schedule:
        'Tout le monde peut entrer jusqu’à {{time}}. L’horaire reprend ensuite.',
      mixed:
        'Tout le monde peut entrer jusqu’à {{time}}. Chaque porte reprend ensuite son verrouillage précédent, ou à défaut son horaire.',
    },
    confirm_one: 'Ouvrir pendant {{count}} minute',
    confirm_other: 'Ouvrir pendant {{count}} minutes',
  },
  summary: '{{result}} : {{target}}',
  notRecorded: '{{summary}}. Pas encore enregistré.',
  confirmedCount:
    'Confirmé : {{confirmedCount, number}} sur {{totalCount, number}}',
  overridden: 'En dérogation',
  dismiss: 'Ignorer',
};
