export const cardImport = {
  title: 'Importer des badges',
  guide: {
    title: 'Ajoutez ou modifiez des badges depuis un tableur',
    message:
      'XLSX ou CSV UTF-8, jusqu’à {{maxRowCount, number}} lignes et {{maxMegabyteCount}} Mo. Vous indiquez le contenu de chaque colonne, puis vérifiez les modifications avant l’import.',
    required: 'Colonnes obligatoires',
    optional: 'Colonnes facultatives',
  },
  columns: {
    number: 'Numéro de badge',
    firstName: 'Prénom',
    lastName: 'Nom',
    state: 'État',
    validFrom: 'Date de début',
    expiresOn: 'Date d’expiration',
    accessLevels: 'Niveaux d’accès',
    facilityCode: 'Code site',
    firstLastName: 'Prénom Nom',
    lastFirstName: 'Nom, prénom',
    pin: 'Code PIN',
    department: 'Service',
    email: 'E-mail',
    notes: 'Notes',
    ignore: 'Ignorer',
  },
  columnHints: {
    number: '1 à 20 chiffres. Le format Texte conserve les zéros de tête.',
    firstName:
      '50 caractères au maximum. Une colonne peut contenir le nom complet.',
    lastName: '50 caractères au maximum',
    state: 'Actif si vide. Vous indiquez le sens des autres mots.',
    validFrom: 'Le premier jour de validité, par exemple 2027-03-01',
    expiresOn:
      'Le dernier jour de validité, par exemple 2027-12-31, avec ou sans heure',
    accessLevels: 'Noms de niveaux existants, séparés par des points-virgules',
    facilityCode: 'Joint au numéro : 12 et 345 donnent 1200345',
    firstLastName: 'Un nom complet, comme Anne Roy',
    lastFirstName: 'Un nom complet, comme Roy, Anne',
    pin: '4 à 6 chiffres',
    department: 'Texte libre',
    email: 'Une adresse',
    notes: 'Texte libre',
  },
  chooseFile: 'Choisir un fichier',
  chooseAnotherFile: 'Choisir un autre fichier',
  changeFile: 'Changer',
  editColumns: 'Colonnes',
  checking: 'Vérification…',
  rowCount_one: '{{count, number}} ligne',
  rowCount_other: '{{count, number}} lignes',
  row: 'Ligne {{rowNumber}}',
  noName: 'Sans nom',
  expiresOn: 'Expire le {{date}}',
  review: 'Vérifier les modifications',
  change: '{{field}} : {{value}}',
  keptLost: 'Déclaré perdu : il reste bloqué, quoi qu’indique le fichier.',
  mapping: {
    columns: 'Contenu de chaque colonne',
    remembered: 'Contenu de chaque colonne · comme la dernière fois',
    states: 'Sens de chaque état',
    sheet: 'Feuille',
    choose: 'Choisir',
    unnamedColumn: 'Colonne {{position}}',
    emptyColumn: 'Vide',
    missing: 'Choisissez une colonne pour : {{columns}}',
    updateExisting: 'Mettre à jour les badges existants',
    updateHint: 'Par numéro de badge. Une cellule vide ne change rien.',
    enrolled_one: '{{count, number}} numéro est déjà enregistré',
    enrolled_other: '{{count, number}} numéros sont déjà enregistrés',
  },
  counts: {
    new_one: '{{count, number}} nouveau',
    new_other: '{{count, number}} nouveaux',
    changed_one: '{{count, number}} modifié',
    changed_other: '{{count, number}} modifiés',
    unchanged_one: '{{count, number}} inchangé',
    unchanged_other: '{{count, number}} inchangés',
  },
  summary: {
    ready: 'Prêt à importer',
    dateOrder: {
      title: 'Indiquez comment lire les dates',
      message: 'Inutile de modifier le fichier.',
    },
    problems_one: '{{count, number}} ligne à corriger',
    problems_other: '{{count, number}} lignes à corriger',
    fixHint:
      'Les lignes sont importées toutes ensemble ou pas du tout. Corrigez le fichier, puis choisissez-le à nouveau.',
    ignoredColumns_one: 'Cette colonne n’est pas importée',
    ignoredColumns_other: 'Ces colonnes ne sont pas importées',
    noEffect: 'Rien à modifier',
    skipped_one: '{{count, number}} ligne sans numéro de badge est ignorée',
    skipped_other:
      '{{count, number}} lignes sans numéro de badge sont ignorées',
  },
  sections: {
    problem_one: '{{count, number}} ligne en erreur',
    problem_other: '{{count, number}} lignes en erreur',
    partial: '{{title}} · {{listedCount, number}} premières affichées',
    keptLost_one: '{{count, number}} badge reste perdu',
    keptLost_other: '{{count, number}} badges restent perdus',
    changed_one: '{{count, number}} badge modifié',
    changed_other: '{{count, number}} badges modifiés',
    new_one: '{{count, number}} nouveau badge',
    new_other: '{{count, number}} nouveaux badges',
  },
  defaultLevels_one: 'Niveaux d’accès du nouveau badge qui n’en a pas',
  defaultLevels_other:
    'Niveaux d’accès des {{count, number}} nouveaux badges qui n’en ont pas',
  dateOrder: {
    label: 'Ici, une date comme 03/04/2027 signifie',
    dayFirst: '3 avril (jour d’abord)',
    monthFirst: '4 mars (mois d’abord)',
  },
  problems: {
    missingValue: '{{column}} : valeur manquante.',
    invalidNumber: '« {{value}} » n’est pas un numéro de 1 à 20 chiffres.',
    scientificNumber:
      'Le tableur a abrégé le numéro en {{value}}. Mettez la colonne au format Texte et ressaisissez-le.',
    duplicateNumber:
      'Le numéro {{value}} figure aussi à la ligne {{firstRowNumber}}.',
    numberInUse:
      'Numéro de badge déjà utilisé : {{value}}. Pour modifier ce badge, revenez en arrière et activez « Mettre à jour les badges existants ».',
    numberLent: 'Le numéro {{value}} est prêté comme badge temporaire.',
    numberLostByHolder:
      '{{name}} a perdu le badge {{value}} : son numéro est bloqué.',
    numberReportedLost:
      'Le numéro {{value}} est celui d’un badge déclaré perdu.',
    nameTooLong: '{{column}} : plus de 50 caractères.',
    controlCharacterInName:
      '{{column}} : contient un saut de ligne ou un caractère invisible.',
    unknownState:
      '« {{value}} » n’est pas un état. Utilisez actif, suspendu, perdu ou expiré.',
    invalidDate:
      '{{column}} : « {{value}} » n’est pas une date. Écrivez-la comme 2027-12-31.',
    ambiguousDate:
      '{{column}} : {{value}} peut commencer par le jour ou par le mois. Précisez-le ci-dessus.',
    expiryBeforeValidFrom: 'L’expiration précède la date de début.',
    unknownLevel: 'Aucun niveau d’accès ne s’appelle « {{value}} ».',
    tooManyLevels: 'Un badge peut avoir 100 niveaux d’accès au plus.',
    levelOfOtherSite:
      'Le niveau d’accès « {{value}} » dépasse vos sites : vous ne pouvez pas l’attribuer.',
    levelsNotPermitted:
      'Vous ne pouvez pas attribuer de niveaux d’accès. Laissez cette colonne vide.',
    extraCell:
      '« {{value}} » n’est sous aucun en-tête. Mettez entre guillemets une valeur qui contient le séparateur.',
    invalidFacilityCode:
      '« {{value}} » n’est pas un code site (0 à 255) suivi d’un numéro (0 à 65535).',
    incompleteName: '« {{value}} » doit comporter un prénom et un nom.',
    invalidValue:
      '{{column}} : « {{value}} » est trop long ou n’est pas valide.',
    invalidPin:
      'Le code PIN doit avoir 4 à 6 chiffres, et pas seulement des zéros.',
    cardNotPermitted: 'Ce badge ou ses niveaux dépassent vos sites.',
  },
  refusals: {
    BODY_TOO_LARGE: {
      title: 'Le fichier dépasse {{maxMegabyteCount}} Mo',
      message: 'Divisez-le et importez une partie à la fois.',
    },
    IMPORT_TOO_MANY_ROWS: {
      title: 'Le fichier dépasse {{maxRowCount, number}} lignes',
      message: 'Divisez-le et importez une partie à la fois.',
    },
    IMPORT_EMPTY: {
      title: 'Le fichier ne contient aucun badge',
      message: 'Il faut une ligne d’en-têtes, puis une ligne par badge.',
    },
    IMPORT_NOT_UTF8: {
      title: 'La ligne {{rowNumber}} n’est pas du texte UTF-8',
      message:
        'Dans votre tableur, choisissez Enregistrer sous, puis CSV UTF-8.',
    },
    IMPORT_QUOTE_NOT_CLOSED: {
      title: 'Un guillemet de la ligne {{rowNumber}} n’est pas fermé',
      message: 'Fermez-le ou supprimez-le.',
    },
    IMPORT_WORKBOOK_UNREADABLE: {
      title: 'Impossible de lire le classeur',
      message: 'Enregistrez-le en XLSX sans mot de passe, ou en CSV UTF-8.',
    },
    IMPORT_WORKBOOK_TOO_LARGE: {
      title: 'Le classeur est trop volumineux',
      message:
        'Copiez les badges dans un nouveau classeur, {{maxRowCount, number}} lignes au plus à la fois.',
    },
  },
  failures: {
    unreadable: {
      title: 'Impossible de lire le fichier',
      message: 'Téléchargez-le sur cet appareil, puis choisissez-le à nouveau.',
    },
    outdated: {
      title: 'Rien n’a été importé',
      message: 'Des badges ou des niveaux ont changé depuis l’aperçu.',
    },
  },
  submit_one: 'Importer {{count, number}} badge',
  submit_other: 'Importer {{count, number}} badges',
  done: {
    title_one: '{{count, number}} badge importé',
    title_other: '{{count, number}} badges importés',
    message:
      'Les portes les reçoivent en ce moment. En attendant, chaque badge affiche « Synchro en attente ».',
    addPhotos: 'Ajouter les photos',
  },
};
