export const signIn = {
  title: 'Connexion',
  submit: 'Se connecter',
  username: 'Identifiant',
  password: 'Mot de passe',
  rememberUsername: 'Mémoriser l’identifiant',
  errors: {
    usernameRequired: 'Saisissez votre identifiant',
    passwordRequired: 'Saisissez votre mot de passe',
  },
  refusals: {
    INVALID_CREDENTIALS: {
      title: 'Identifiants incorrects',
      message: 'Vérifiez votre identifiant et votre mot de passe.',
    },
    ACCOUNT_LOCKED: {
      title: 'Compte verrouillé',
      message:
        'Réessayez dans 15 minutes, ou demandez à votre administrateur de le déverrouiller.',
    },
    LICENSE_SEATS_FULL: {
      title: 'Toutes les licences sont utilisées',
      message:
        'Demandez à un autre opérateur de se déconnecter, puis réessayez.',
    },
    TOO_MANY_REQUESTS: {
      title: 'Trop de tentatives',
      message: 'Patientez une minute, puis réessayez.',
    },
  },
  disabledAccount: 'Demandez à votre administrateur de le réactiver.',
  endReasons: {
    expired: {
      title: 'Votre session est terminée',
      message: 'Reconnectez-vous pour continuer.',
    },
    inactive: {
      title: 'Déconnecté après 15 minutes d’inactivité',
      message: 'Reconnectez-vous pour continuer.',
    },
    serverChanged: {
      title: 'L’adresse du serveur a changé',
      message: 'Connectez-vous à la nouvelle adresse.',
    },
  },
};
