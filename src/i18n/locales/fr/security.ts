export const security = {
  biometryTypes: {
    faceId: 'Face ID',
    touchId: 'Touch ID',
    generic: 'la biométrie',
  },
  lock: {
    title: 'Lintel est verrouillé',
    prompt: 'Déverrouiller Lintel',
    unlock: 'Déverrouiller avec {{method}}',
    alertsPaused: 'Les alertes reprennent au déverrouillage.',
    usePassword: 'Utiliser le mot de passe',
  },
  biometricFailures: {
    lockedOut: {
      title: 'Trop de tentatives',
      lock: 'L’appareil a suspendu la biométrie. Utilisez votre mot de passe ou réessayez plus tard.',
      settings:
        'Verrouillez l’appareil, déverrouillez-le avec son code, puis réessayez.',
    },
    notEnrolled: {
      title: 'Biométrie non configurée',
      lock: 'Utilisez votre mot de passe pour continuer.',
      settings:
        'Ajoutez un visage ou une empreinte dans les réglages de l’appareil, puis réessayez.',
    },
    invalidated: {
      title: 'La biométrie de cet appareil a changé',
      lock: 'Utilisez votre mot de passe pour continuer.',
      settings: 'Réessayez.',
    },
    failed: {
      title: 'La vérification biométrique a échoué',
      lock: 'Réessayez ou utilisez votre mot de passe.',
      settings: 'Réessayez.',
    },
  },
  endWarning: {
    countdown_one: 'Déconnexion dans {{count}} seconde',
    countdown_other: 'Déconnexion dans {{count}} secondes',
    inactive: {
      title: 'Êtes-vous toujours là ?',
      message:
        'Lintel vous déconnecte après 15 minutes d’inactivité, et les alertes s’arrêtent.',
      continueLabel: 'Rester connecté',
      endLabel: 'Se déconnecter',
    },
    expired: {
      title: 'Votre session va se terminer',
      message:
        'Ce serveur limite la durée des sessions. Vous retrouverez votre saisie en vous reconnectant.',
      continueLabel: 'Continuer',
      endLabel: 'Se reconnecter maintenant',
    },
  },
  unsavedInput: {
    title: 'Une saisie n’est pas enregistrée',
    message: 'Elle sera perdue si vous vous déconnectez.',
  },
  endNotification: {
    channel: 'Fin de session',
    body: 'Les alertes sont arrêtées. Ouvrez Lintel pour vous reconnecter.',
  },
  integrity: {
    title: 'Cet appareil n’est peut-être pas sûr',
    message:
      'Il semble rooté ou jailbreaké : d’autres applications pourraient lire votre session et commander les portes du site. Utilisez un autre appareil si possible.',
    confirm: 'J’ai compris',
  },
  recovery: {
    title: 'Lintel a rencontré un problème',
    message:
      'Cet écran n’a pas pu s’afficher. Les portes et les alarmes du site fonctionnent toujours.',
    action: 'Relancer Lintel',
  },
};
