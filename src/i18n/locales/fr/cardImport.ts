export const cardImport = {
  title: 'Importer des badges',
  guide: {
    title: 'Ajoutez des badges depuis un tableur',
    message:
      'Enregistrez-le en CSV UTF-8, avec les en-têtes ci-dessous dans l’ordre de votre choix. Jusqu’à {{maxRowCount, number}} lignes et {{maxMegabyteCount}} Mo. Un aperçu précède l’import.',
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
  },
  columnHints: {
    number: '1 à 20 chiffres. Le format Texte conserve les zéros de tête.',
    firstName: '50 caractères au maximum',
    lastName: '50 caractères au maximum',
    state: 'Actif (si vide), suspendu, perdu ou expiré',
    validFrom: 'Le premier jour de validité, par exemple 2027-03-01',
    expiresOn: 'Le dernier jour de validité, par exemple 2027-12-31',
    accessLevels: 'Noms de niveaux existants, séparés par des points-virgules',
  },
  chooseFile: 'Choisir un fichier',
  chooseAnotherFile: 'Choisir un autre fichier',
  changeFile: 'Changer',
  checking: 'Vérification…',
  rowCount_one: '{{count, number}} ligne',
  rowCount_other: '{{count, number}} lignes',
  row: 'Ligne {{rowNumber}}',
  noName: 'Sans nom',
  expiresOn: 'Expire le {{date}}',
  summary: {
    ready: {
      title: 'Prêt à importer',
      message:
        'Aucune ligne ne pose problème. Rien n’est importé avant votre confirmation.',
    },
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
  },
  sections: {
    problems_one: '{{count, number}} ligne en erreur',
    problems_other: '{{count, number}} lignes en erreur',
    ready_one: '{{count, number}} ligne prête',
    ready_other: '{{count, number}} lignes prêtes',
    partial: '{{title}} · {{listedCount, number}} premières affichées',
  },
  defaultLevels_one: 'Niveaux d’accès du badge qui n’en a pas',
  defaultLevels_other:
    'Niveaux d’accès des {{count, number}} badges qui n’en ont pas',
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
    numberInUse: 'Numéro de badge déjà utilisé : {{value}}.',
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
      'Le niveau d’accès « {{value}} » dépasse vos sites : vous ne pouvez pas l’attribuer.',
    levelsNotPermitted:
      'Vous ne pouvez pas attribuer de niveaux d’accès. Laissez cette colonne vide.',
    extraCell:
      '« {{value}} » n’est sous aucun en-tête. Mettez entre guillemets une valeur qui contient le séparateur.',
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
    IMPORT_COLUMNS_MISSING: {
      title: 'Colonnes manquantes : {{columns}}',
      message: 'Nommez les en-têtes comme ci-dessous.',
    },
    IMPORT_COLUMN_REPEATED: {
      title: 'La ligne {{rowNumber}} a deux en-têtes pour {{columns}}',
      message: 'Supprimez ou renommez l’un des deux.',
    },
    IMPORT_QUOTE_NOT_CLOSED: {
      title: 'Un guillemet de la ligne {{rowNumber}} n’est pas fermé',
      message: 'Fermez-le ou supprimez-le.',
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
