export const settings = {
  title: 'Réglages',
  serverVersion: 'version {{version}}',
  serverCount_one: '{{count}} enregistré',
  serverCount_other: '{{count}} enregistrés',
  signOut: {
    action: 'Déconnexion',
    title: 'Se déconnecter de {{name}} ?',
    message:
      'Les alertes s’arrêtent et les données hors ligne sont effacées de cet appareil.',
  },
};
