export const servers = {
  title: 'Choisir un serveur',
  subtitle: 'Lintel se connecte au contrôle d’accès de votre site.',
  listTitle: 'Serveurs',
  saved: 'Serveurs enregistrés',
  current: 'Connecté',
  empty: {
    title: 'Ajoutez votre premier serveur.',
    message: 'Votre administrateur peut vous donner son adresse.',
  },
  add: 'Ajouter un serveur',
  edit: 'Modifier le serveur',
  editNamed: 'Modifier {{name}}',
  name: 'Nom',
  namePlaceholder: 'Siège',
  host: 'Hôte',
  hostPlaceholder: 'acces.example.com',
  port: 'Port',
  useTls: 'Connexion sécurisée (TLS)',
  test: 'Tester la connexion',
  save: 'Enregistrer le serveur',
  connected: 'Connecté · version {{version}}',
  modules: 'Modules : {{moduleNames}}',
  noModules: 'Aucun module vidéo ou intrusion',
  moduleNames: {
    video: 'Vidéo',
    intrusion: 'Intrusion',
  },
  duplicate: 'Cette adresse est déjà enregistrée sous le nom {{name}}.',
  addressChangeWarning: 'Enregistrer une nouvelle adresse vous déconnecte.',
  failures: {
    unreachable: {
      title: 'Serveur injoignable',
      message:
        'Vérifiez l’hôte, le port et que le certificat du serveur est approuvé.',
    },
    timeout: {
      title: 'Le serveur n’a pas répondu à temps',
      message: 'Vérifiez que vous êtes sur le réseau ou le VPN du site.',
    },
    notLintel: {
      title: 'Ce n’est pas un serveur Lintel',
      message:
        'Un autre service répond à cette adresse. Vérifiez l’hôte et le port.',
    },
  },
  errors: {
    nameRequired: 'Saisissez un nom',
    hostRequired: 'Saisissez l’hôte',
    hostInvalid: 'Saisissez un nom d’hôte ou une adresse IP',
    portInvalid: '1 à 65535',
  },
  delete: {
    action: 'Supprimer le serveur',
    title: 'Supprimer {{name}} ?',
    message:
      'Sa session et ses données sont effacées de cet appareil. Rien ne change sur le serveur.',
  },
  switch: {
    action: 'Changer de serveur',
    title: 'Passer à {{name}} ?',
    message: 'Vous serez déconnecté du serveur actuel.',
  },
};
