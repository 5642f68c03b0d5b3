export const cardProfile = {
  opens: 'Ouvre',
  lastSeen: 'Dernier passage',
  details: 'Détails',
  noDoors: 'Aucune porte sur vos sites',
  enlargePhoto: 'Agrandir la photo',
  optional: 'Facultatif',
  startOfDay: 'Début de journée',
  endOfDay: 'Fin de journée',
  reason: 'Motif (facultatif)',
  suspensionReason: 'Motif de la suspension',
  staysExpired:
    'Sa date d’expiration est passée : il n’ouvre aucune porte tant que vous ne la prolongez pas.',
  outdated: 'Fermez ceci et vérifiez le badge avant de réessayer.',
  sameName: '{{name}} a déjà un badge',
  unsynced_one: '{{count}} porte n’a pas la dernière modification',
  unsynced_other: '{{count}} portes n’ont pas la dernière modification',
  unsyncedMessage:
    '{{names}}. Une porte hors ligne la reçoit à sa reconnexion.',
  lookup: {
    title: 'Rechercher une personne',
    message:
      'Saisissez un nom ou un numéro de badge pour voir la photo et ce que le badge ouvre.',
  },
  enroll: {
    title: 'Enregistrer ce badge',
    subtitle: 'Attribuer ce numéro à une personne',
  },
  validity: {
    unlimited: 'Sans expiration',
    until: 'Jusqu’au {{end}}',
    period: 'Du {{start}} au {{end}}',
    expiresToday: 'Expire aujourd’hui',
    expiresOn: 'Expire le {{date}}',
  },
  usage: {
    never: 'Jamais utilisé',
    today: 'Utilisé aujourd’hui',
    yesterday: 'Utilisé hier',
    onDate: 'Utilisé le {{date}}',
    unused: 'Inutilisé depuis {{dayCount}} jours',
  },
  actions: {
    suspended: 'Suspendre',
    active: 'Activer',
    lost: 'Perdu',
    lend: 'Prêter',
    endLoan: 'Fin du prêt',
    replace: 'Remplacer',
    found: 'Badge retrouvé',
  },
  stateChanges: {
    suspended: {
      title: 'Suspendre le badge de {{name}} ?',
      message:
        'Le badge {{number}} n’ouvre plus aucune porte jusqu’à sa réactivation.',
      confirm: 'Suspendre le badge',
      done: 'Badge suspendu. Envoi de la modification aux portes.',
    },
    active: {
      title: 'Activer le badge de {{name}} ?',
      message: 'La suspension du badge {{number}} prend fin.',
      confirm: 'Activer le badge',
      done: 'Badge activé. Envoi de la modification aux portes.',
    },
    lost: {
      title: 'Déclarer le badge de {{name}} perdu ?',
      message:
        'Le badge {{number}} n’ouvre plus les portes. Vous pourrez ensuite le remplacer.',
      confirm: 'Déclarer perdu',
      done: 'Badge déclaré perdu. Envoi de la modification aux portes.',
    },
  },
  loan: {
    title: 'Prêter un badge',
    message:
      'Le badge de prêt reçoit les accès et le code PIN de {{name}}. Le badge {{number}} est en pause jusqu’à la fin du prêt.',
    number: 'Numéro du badge de prêt',
    until: 'Jusqu’au',
    endInvalid: 'Choisissez un moment dans les 31 prochains jours',
    confirm: 'Prêter le badge',
    done: 'Badge {{number}} prêté',
    pill: 'Badge de prêt',
    active: 'Badge de prêt {{number}}, fin : {{end}}',
    tonight: 'minuit',
    paused: 'Le badge {{number}} est en pause d’ici là.',
    revokedToo: 'Le badge de prêt {{number}} cesse aussi de fonctionner.',
    endTitle: 'Mettre fin au prêt du badge {{number}} ?',
    endMessage:
      'Le badge de prêt n’ouvre plus les portes, et le badge {{number}} n’est plus en pause.',
    ended: 'Prêt terminé',
  },
  number: {
    placeholder: '1200345 ou 12-345',
    result: 'Les lecteurs le lisent comme {{number}}',
  },
  reader: {
    title: 'Lire à une porte',
    choose: 'Choisissez le lecteur le plus proche.',
    message:
      'Présentez le nouveau badge au lecteur. Un badge déjà enregistré est ignoré.',
    waiting: 'En attente d’un badge…',
    change: 'Choisir une autre porte',
    done: 'Badge {{number}} lu',
  },
};
