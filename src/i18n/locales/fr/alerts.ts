export const alerts = {
  summary_one: '{{count}} nouvel événement',
  summary_other: '{{count}} nouveaux événements',
  banner_one: 'Nouvelle alarme',
  banner_other: '{{count}} nouvelles alarmes',
  dismiss: 'Ignorer',
  settings: {
    title: 'Alertes push',
    limit:
      'Ces alertes exigent une connexion active et s’arrêtent quand l’appareil suspend Lintel : sur iPhone et iPad, quelques secondes après l’avoir quitté. Quand Lintel est ouvert, chaque alarme affiche une bannière.',
    lockedPhone: {
      title: 'Joindre un téléphone verrouillé',
      subtitle:
        'Les règles d’alerte envoient les alarmes par e-mail ou dans une messagerie, même quand Lintel est fermé.',
      askAdministrator:
        'Demandez à votre administrateur une règle d’alerte, par e-mail ou messagerie.',
    },
    doNotDisturb: {
      title: 'Ne pas déranger',
      subtitle: 'Laisser passer les alertes critiques',
    },
    blocked: {
      title: 'Notifications désactivées',
      message:
        'Autorisez-les dans les réglages de l’appareil pour recevoir les alertes.',
    },
  },
};
