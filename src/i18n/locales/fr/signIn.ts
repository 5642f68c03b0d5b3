export const signIn = {
  title: 'Connexion',
  submit: 'Se connecter',
  username: 'Identifiant',
  password: 'Mot de passe',
  rememberUsername: 'Mémoriser l’identifiant',
  continue: 'Continuer',
  forgottenPassword:
    'Mot de passe oublié ? Votre administrateur Lintel peut vous en donner un à usage unique.',
  lostPhone:
    'Ni téléphone ni code de secours ? Votre administrateur Lintel peut réinitialiser la double authentification.',
  steps: {
    newPassword: {
      title: 'Choisissez votre mot de passe',
      message: 'Il remplace votre mot de passe à usage unique.',
    },
    code: {
      title: 'Saisissez votre code',
      message:
        'Il figure sous Lintel dans votre application d’authentification.',
    },
    setup: {
      title: 'Configurez la double authentification',
      message: 'Votre administrateur l’exige pour votre compte.',
    },
  },
  replacedPassword: {
    title: 'Le mot de passe à usage unique ne fonctionne plus',
    message:
      'Une tentative précédente a peut-être enregistré votre nouveau mot de passe. Connectez-vous avec celui-ci.',
  },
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
    TEMPORARY_PASSWORD_EXPIRED: {
      title: 'Le mot de passe à usage unique a expiré',
      message: 'Demandez-en un autre à votre administrateur.',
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
