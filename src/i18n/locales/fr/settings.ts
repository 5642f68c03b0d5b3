export const settings = {
  title: 'Réglages',
  serverCount_one: '{{count}} enregistré',
  serverCount_other: '{{count}} enregistrés',
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter de {{name}} ?',
    message:
      'Les alertes s’arrêtent et les données hors ligne sont effacées de cet appareil.',
  },
  security: 'Sécurité',
  biometricUnlock: {
    title: 'Déverrouillage biométrique',
    description: 'Ouvrez votre session avec {{method}}',
    unavailable: 'Non configuré sur cet appareil',
  },
  app: 'Application',
  language: 'Langue',
  deviceLanguage: 'Comme l’appareil',
  versions: {
    title: 'Version',
    app: 'Lintel {{version}}',
    server: 'Serveur {{version}}',
  },
};
