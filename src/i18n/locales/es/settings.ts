export const settings = {
  title: 'Ajustes',
  serverCount_one: '{{count}} guardado',
  serverCount_other: '{{count}} guardados',
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar la sesión en {{name}}?',
    message:
      'Las alertas se detienen y los datos sin conexión se borran de este dispositivo.',
  },
  security: 'Seguridad',
  biometricUnlock: {
    title: 'Desbloqueo biométrico',
    description: 'Abra su sesión con {{method}}',
    unavailable: 'No configurado en este dispositivo',
  },
  app: 'Aplicación',
  language: 'Idioma',
  deviceLanguage: 'Igual que el dispositivo',
  versions: {
    title: 'Versión',
    app: 'Lintel {{version}}',
    server: 'Servidor {{version}}',
  },
};
