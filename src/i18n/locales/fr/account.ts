export const account = {
  title: 'Mon compte',
  summary: 'Mot de passe, double authentification, sessions',
  password: {
    title: 'Changer le mot de passe',
    effect: 'Ferme vos autres sessions',
    current: 'Mot de passe actuel',
    new: 'Nouveau mot de passe',
    repeated: 'Répétez le nouveau mot de passe',
    hint: '12 caractères au moins. Quelques mots sans rapport conviennent bien.',
    changed: 'Mot de passe changé',
  },
  twoStep: {
    title: 'Double authentification',
    off: 'Désactivée',
    onSince: 'Activée depuis le {{date}}',
    required: 'Exigée par votre administrateur',
    benefit:
      'Ajoutez le code d’une application d’authentification : votre mot de passe seul n’ouvrira aucune porte.',
    recoveryCodeCount_one: '{{count}} code de secours restant',
    recoveryCodeCount_other: '{{count}} codes de secours restants',
    replacementHint:
      'Reconfigurez-la pour changer de téléphone ou obtenir de nouveaux codes de secours. Tout changement demande votre mot de passe et un code.',
    start: 'Configurer',
    replace: 'Reconfigurer',
    enable: 'Activer et fermer les autres sessions',
    disable: 'Désactiver',
    enabled: 'Double authentification activée',
    disabled: 'Double authentification désactivée',
  },
  setup: {
    addTitle: '1. Ajoutez Lintel à votre application',
    openApp: 'Ouvrir l’application d’authentification',
    noApp: {
      title: 'Aucune application ne s’est ouverte',
      message: 'Installez-en une, ou utilisez le code QR ou la clé.',
    },
    scan: 'Ou scannez ceci avec l’application d’un autre appareil.',
    qrCode: 'Code QR pour une application d’authentification',
    key: 'Ou saisissez cette clé. Appui long pour la copier.',
    recoveryTitle: '2. Conservez vos codes de secours',
    recovery:
      'Chacun vous connecte une fois si vous perdez votre téléphone. Gardez-les ailleurs : ils ne s’affichent que maintenant.',
    confirmTitle: '3. Saisissez le code de l’application',
  },
  codes: {
    app: {
      label: 'Code à 6 chiffres',
      use: 'Utiliser l’application d’authentification',
    },
    recovery: {
      label: 'Code de secours',
      use: 'Utiliser un code de secours',
    },
  },
  sessions: {
    title: 'Sessions',
    current: 'Cet appareil',
    unknownDevice: 'Appareil sans nom',
    since: 'Connexion : {{time}}',
    lastSeen: 'Activité : {{time}}',
    end: 'Fermer',
    endOn: 'Fermer la session sur {{name}}',
    endOthers: 'Fermer les autres',
    consequence:
      'Les alertes s’y arrêtent. Si vous ne reconnaissez pas une session, changez aussi votre mot de passe.',
    one: {
      title: 'Fermer la session sur {{name}} ?',
      confirm: 'Fermer la session',
      done: 'Session fermée',
    },
    others: {
      title: 'Fermer toutes vos autres sessions ?',
      confirm: 'Fermer les sessions',
      done: 'Autres sessions fermées',
    },
  },
  errors: {
    codeRequired: 'Saisissez le code',
    passwordTooShort: 'Utilisez au moins 12 caractères',
    passwordsDiffer: 'Les deux mots de passe diffèrent',
  },
  refusals: {
    INVALID_CREDENTIALS: 'Ce n’est pas votre mot de passe actuel',
    INVALID_CODE: 'Ce code est incorrect ou déjà utilisé. Essayez le suivant.',
    PASSWORD_TOO_COMMON: 'Ce mot de passe est trop facile à deviner',
    PASSWORD_UNCHANGED: 'Choisissez un mot de passe différent de l’actuel',
  },
};
