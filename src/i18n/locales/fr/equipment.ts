export const equipment = {
  search: 'Équipement ou porte',
  noSelection: {
    title: 'Aucun équipement sélectionné',
    message: 'Choisissez un appareil pour voir son état et ce qu’il dessert.',
  },
  sections: {
    attention: 'À vérifier',
    controllers: 'Contrôleurs',
    video: 'Vidéo',
    other: 'Intrusion et messagerie',
  },
  types: {
    controller: 'Contrôleur',
    panel: 'Centrale d’intrusion',
    recorder: 'Enregistreur vidéo',
    camera: 'Caméra',
    mailServer: 'Serveur de messagerie',
  },
  states: {
    online: 'En ligne',
    offline: 'Hors ligne',
    fault: 'Défaut',
    unknown: 'Inconnu',
    notConfigured: 'Non configuré',
  },
  since: 'Depuis {{time}}',
  serves: 'Dessert',
  number: '{{count, number}}',
  cardCount_one: '{{count, number}} badge',
  cardCount_other: '{{count, number}} badges',
  pending_one: '{{count, number}} modification de badge en attente',
  pending_other: '{{count, number}} modifications de badges en attente',
  failed_one: '{{count, number}} badge en échec',
  failed_other: '{{count, number}} badges en échec',
  reloading: 'Rechargement des badges',
  clock: {
    exact: 'À l’heure',
    ahead: '{{seconds, number}} s d’avance',
    behind: '{{seconds, number}} s de retard',
  },
  details: {
    title: 'Badges et horloge',
    pending: 'Modifications en attente',
    failed: 'Badges en échec',
    memory: 'Mémoire des badges',
    full: 'Pleine',
    clock: 'Horloge',
  },
  failures: {
    cardNumberUnsupported: 'Numéro refusé',
    pinUnsupported: 'Code PIN refusé',
    pinUnreadable: 'Code PIN illisible',
    cardMemoryFull: 'Mémoire des badges pleine',
    scheduleMemoryFull: 'Mémoire des horaires pleine',
  },
  summary: {
    online_one: '{{count, number}} en ligne',
    online_other: 'Les {{count, number}} sont en ligne',
    offline: '{{count, number}} sur {{totalCount, number}} hors ligne',
    faults_one: '{{count, number}} défaut',
    faults_other: '{{count, number}} défauts',
    unknown_one: '{{count, number}} inconnu',
    unknown_other: '{{count, number}} inconnus',
    offlineCameras_one: '{{count, number}} caméra hors ligne',
    offlineCameras_other: '{{count, number}} caméras hors ligne',
  },
  causes: {
    controllerOffline: {
      title: 'Le contrôleur ne répond pas',
      message:
        'S’il est alimenté, il accepte toujours les badges qu’il connaît. Les modifications lui parviendront à sa reconnexion. Vérifiez son alimentation et le réseau.',
    },
    panelOffline: {
      title: 'La centrale ne répond pas',
      message:
        'Ses alarmes ne parviennent pas à Lintel, et elle ne peut être ni armée ni désarmée d’ici.',
    },
    recorderOffline: {
      title: 'Enregistreur hors ligne',
      message:
        'Le direct et les séquences sont indisponibles, et l’état des caméras est inconnu. Vérifiez l’enregistreur et ses identifiants.',
    },
    notAdopted: {
      title: 'Pas encore repris',
      message:
        'Il contient les badges d’un autre système : Lintel ne le pilote pas. Demandez sa reprise à votre installateur.',
    },
    cardsFailed: {
      title: 'Des badges n’ont pas pu être enregistrés',
      message:
        'L’échec est signalé dans Badges. Corrigez la cause et enregistrez-les de nouveau.',
    },
    partitionTrouble: {
      title: 'Secteur en défaut',
      message:
        'La centrale répond, mais l’état d’un secteur est inconnu. Vérifiez la centrale.',
    },
    notRecording: {
      title: 'Aucun enregistrement',
      message:
        'L’enregistreur n’a pas de vidéo récente de cette caméra. Vérifiez son alimentation et le réseau.',
    },
    mailNotConfigured: {
      title: 'Aucun e-mail n’est envoyé',
      message:
        'Demandez à votre installateur d’ajouter un serveur de messagerie pour les alertes et les rapports.',
    },
    mailServerUnreachable: {
      title: 'Ne répond pas',
      message:
        'Les alertes et les rapports ne peuvent pas être envoyés. Vérifiez le serveur et le réseau.',
    },
    mailEncryptionUnavailable: {
      title: 'Aucun chiffrement proposé',
      message:
        'Lintel n’envoie aucun e-mail sans chiffrement. Faites vérifier les réglages par votre installateur.',
    },
    mailCertificateInvalid: {
      title: 'Certificat non reconnu',
      message:
        'Aucun e-mail n’est envoyé. Faites vérifier le certificat par votre installateur.',
    },
    mailLoginRefused: {
      title: 'Identifiants refusés',
      message:
        'Aucun e-mail n’est envoyé. Faites vérifier l’identifiant et le mot de passe par votre installateur.',
    },
    mailConnectionRefused: {
      title: 'Refuse les connexions',
      message:
        'Aucun e-mail n’est envoyé. Faites vérifier le serveur par votre installateur.',
    },
  },
};
