export const alertRules = {
  title: 'Règles d’alerte',
  summary: 'Qui est prévenu quand l’application est fermée',
  rule: 'Règle d’alerte',
  newRule: 'Nouvelle règle',
  add: 'Ajouter une règle',
  otherRules: 'Autres règles',
  empty: {
    title: 'Aucune règle d’alerte',
    message:
      'Quand Lintel n’est ouvert nulle part, une alarme ne prévient personne. Une règle l’envoie par e-mail ou dans une messagerie.',
  },
  noSelection: {
    title: 'Sélectionnez une règle',
    message: 'Voyez qui elle prévient et ce qu’elle a envoyé.',
  },
  needsEvents: {
    title: 'Lecture seule',
    message:
      'Pour modifier une règle ou voir ses messages, il vous faut aussi l’autorisation « Voir les événements ».',
  },
  name: 'Nom',
  namePlaceholder: 'Alarmes de nuit',
  when: 'Quand',
  tell: 'Prévenir',
  language: 'Langue des messages',
  save: 'Enregistrer la règle',
  saved: '« {{name}} » enregistrée',
  removedTarget: 'N’existe plus : {{id}}',
  unavailableWebhook: 'Non configuré : {{id}}',
  priorities: {
    critical: 'Alarmes critiques',
    high: 'Toutes les alarmes',
    medium: 'Alarmes et avis',
    low: 'Tous les événements',
  },
  priorityHints: {
    critical: 'Incendie, contrainte ou porte forcée, par exemple',
    high: 'Aussi les portes restées ouvertes et les contrôleurs hors ligne',
    medium: 'Aussi les badges refusés',
    low: 'Aussi chaque entrée et sortie',
  },
  events: {
    title: 'Événements',
    typesHint: 'Ou choisissez vous-même les types :',
  },
  location: {
    title: 'Sites et portes',
    searchDoors: 'Rechercher une porte',
    doorsHint: 'Sans porte choisie, tout est couvert sur ces sites.',
  },
  schedule: {
    title: 'Heures',
    always: 'À toute heure',
    modes: {always: 'Toujours', inside: 'Pendant', outside: 'En dehors'},
    titles: {
      inside: 'Pendant « {{name}} »',
      outside: 'En dehors de « {{name}} »',
    },
    closedDays: {
      inside: 'Sauf les jours fermés',
      outside: 'Et les jours fermés',
      unchanged: 'Mêmes heures les jours fermés',
    },
    none: 'Votre installateur peut ajouter des horaires hebdomadaires.',
  },
  recipients: {
    title: 'Immédiatement',
    hint: 'Si la même alarme se répète, ils reçoivent un récapitulatif toutes les 5 minutes.',
    choose: 'Choisir les destinataires',
    webhooks: 'Messageries et services',
    noWebhooks:
      'Votre installateur peut aussi connecter une messagerie ou un serveur de notifications.',
    noMailServer:
      'Aucun e-mail ne partira tant que votre installateur n’aura pas ajouté un serveur de messagerie.',
  },
  escalation: {
    title: 'Seconde étape',
    hint: 'Prévenez d’autres personnes quand personne n’acquitte une alarme.',
    delay: 'Délai',
    off: 'Désactivée',
    minutes: '{{delayMinutes}} min',
    after: 'Non acquittée après {{delayMinutes}} min',
  },
  test: {
    send: 'Envoyer un test',
    saveFirst: 'Enregistrez la règle pour tester vos modifications.',
  },
  log: {
    title: 'Journal des envois',
    latest: 'Derniers envois',
    empty: 'Aucun envoi ces 90 derniers jours',
    late: 'Signalé en retard',
    kinds: {
      alert: '{{event}}',
      summary: 'Récapitulatif : {{event}}',
      escalation: 'Seconde étape : {{event}}',
      test: 'Test',
    },
    states: {
      sent: 'Envoyé',
      pending: 'En cours',
      retrying: 'Nouvel essai',
      partlySent: 'Partiel',
      failed: 'Échec',
      canceled: 'Annulé',
    },
    eventCount_one: '{{count, number}} événement',
    eventCount_other: '{{count, number}} événements',
    recipientCount_one: '{{count}} destinataire',
    recipientCount_other: '{{count}} destinataires',
    attemptCount_one: '{{count}} tentative',
    attemptCount_other: '{{count}} tentatives',
  },
  failing: {
    section: 'À vérifier',
    editor: 'Cette règle est à vérifier',
    home_one: 'Une règle d’alerte est à vérifier',
    home_other: '{{count}} règles d’alerte sont à vérifier',
    homeHint: 'Des alarmes risquent de ne pas arriver : {{names}}',
  },
  problems: {
    scheduleRemoved:
      'Son horaire n’existe plus, elle s’applique donc à toute heure',
    siteRemoved: 'Un de ses sites n’existe plus',
    doorRemoved: 'Une de ses portes n’existe plus sur ses sites',
  },
  causes: {
    mailNotConfigured: 'L’e-mail n’est pas configuré',
    mailServerUnreachable: 'Serveur de messagerie injoignable',
    mailEncryptionUnavailable: 'Serveur de messagerie sans chiffrement',
    mailCertificateInvalid: 'Certificat du serveur de messagerie non fiable',
    mailLoginRefused: 'Connexion refusée par le serveur de messagerie',
    messageRefused: 'Message refusé par le serveur de messagerie',
    recipientsRefused: 'Adresse refusée',
    fileTooLarge: 'Boîte pleine ou message trop volumineux',
    webhookRemoved: 'Non configuré sur le serveur',
    webhookUnreachable: 'Service injoignable',
    webhookCertificateInvalid: 'Certificat du service non fiable',
    webhookRedirected: 'Le service a changé d’adresse',
    webhookRefused: 'Message refusé par le service',
    timeout: 'Pas de réponse à temps',
  },
  conflict: {
    title: 'Quelqu’un d’autre a modifié cette règle',
    message: 'Voici la version enregistrée.',
  },
  deletion: {
    label: 'Supprimer la règle',
    title: 'Supprimer « {{name}} » ?',
    message:
      'Ses destinataires ne seront plus prévenus de ces alarmes. Son journal est aussi supprimé, avec les messages pas encore partis.',
    done: '« {{name}} » supprimée',
  },
  errors: {
    nameRequired: 'Saisissez un nom',
    recipientRequired: 'Ajoutez au moins un destinataire',
    tooManyRecipients: 'Utilisez 20 destinataires au plus',
    unknownTarget: {
      title: 'Un élément de cette règle n’existe plus',
      message:
        'Vérifiez ses sites, portes, heures et destinataires, puis enregistrez à nouveau.',
    },
    tooManyRules: {
      title: 'Trop de règles d’alerte',
      message: 'La limite est de 100. Supprimez-en ou regroupez-en d’abord.',
    },
  },
};
