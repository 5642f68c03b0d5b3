export const cardImport = {
  title: 'Import cards',
  guide: {
    title: 'Add or update cards from a spreadsheet',
    message:
      'XLSX or CSV UTF-8, up to {{maxRowCount, number}} rows and {{maxMegabyteCount}} MB. You say what each column holds, and review the changes before anything is imported.',
    required: 'Required columns',
    optional: 'Optional columns',
  },
  columns: {
    number: 'Card number',
    firstName: 'First name',
    lastName: 'Last name',
    state: 'State',
    validFrom: 'Valid from',
    expiresOn: 'Expires',
    accessLevels: 'Access levels',
    facilityCode: 'Facility code',
    firstLastName: 'First last',
    lastFirstName: 'Last, first',
    pin: 'PIN',
    department: 'Department',
    email: 'E-mail',
    notes: 'Notes',
    ignore: 'Ignore',
  },
  columnHints: {
    number: '1 to 20 digits. Format the column as text to keep leading zeros.',
    firstName: 'Up to 50 characters. One column can hold both names.',
    lastName: 'Up to 50 characters',
    state: 'Active if empty. You say what other words mean.',
    validFrom: 'The first valid day, such as 2027-03-01',
    expiresOn: 'The last valid day, such as 2027-12-31, with or without a time',
    accessLevels: 'Names of existing levels, separated by semicolons',
    facilityCode: 'Joined with the number: 12 and 345 give 1200345',
    firstLastName: 'A whole name, such as Ann Reed',
    lastFirstName: 'A whole name, such as Reed, Ann',
    pin: '4 to 6 digits',
    department: 'Any text',
    email: 'One address',
    notes: 'Any text',
  },
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  changeFile: 'Change',
  editColumns: 'Columns',
  checking: 'Checking…',
  rowCount_one: '{{count, number}} row',
  rowCount_other: '{{count, number}} rows',
  row: 'Row {{rowNumber}}',
  noName: 'No name',
  expiresOn: 'Expires {{date}}',
  review: 'Review changes',
  change: '{{field}}: {{value}}',
  keptLost: 'Reported lost, so it stays blocked whatever the file says.',
  mapping: {
    columns: 'What each column holds',
    remembered: 'What each column holds · as last time',
    states: 'What each state means',
    sheet: 'Sheet',
    choose: 'Choose',
    unnamedColumn: 'Column {{position}}',
    emptyColumn: 'Empty',
    missing: 'Choose a column for: {{columns}}',
    updateExisting: 'Update existing cards',
    updateHint: 'By card number. Empty cells change nothing.',
    enrolled_one: '{{count, number}} number is already enrolled',
    enrolled_other: '{{count, number}} numbers are already enrolled',
  },
  counts: {
    new_one: '{{count, number}} new',
    new_other: '{{count, number}} new',
    changed_one: '{{count, number}} changed',
    changed_other: '{{count, number}} changed',
    unchanged_one: '{{count, number}} unchanged',
    unchanged_other: '{{count, number}} unchanged',
  },
  summary: {
    ready: 'Ready to import',
    dateOrder: {
      title: 'Choose how to read the dates',
      message: 'The file itself needs no change.',
    },
    problems_one: '{{count, number}} row needs fixing',
    problems_other: '{{count, number}} rows need fixing',
    fixHint:
      'All rows are imported together or not at all. Fix the file, then choose it again.',
    ignoredColumns_one: 'This column is not imported',
    ignoredColumns_other: 'These columns are not imported',
    noEffect: 'Nothing to change',
    skipped_one: '{{count, number}} row without a card number is skipped',
    skipped_other: '{{count, number}} rows without a card number are skipped',
  },
  sections: {
    problem_one: '{{count, number}} row with problems',
    problem_other: '{{count, number}} rows with problems',
    partial: '{{title}} · first {{listedCount, number}} shown',
    keptLost_one: '{{count, number}} card stays lost',
    keptLost_other: '{{count, number}} cards stay lost',
    changed_one: '{{count, number}} changed card',
    changed_other: '{{count, number}} changed cards',
    new_one: '{{count, number}} new card',
    new_other: '{{count, number}} new cards',
  },
  defaultLevels_one: 'Access levels for the new card that has none',
  defaultLevels_other:
    'Access levels for the {{count, number}} new cards that have none',
  dateOrder: {
    label: 'In this file, a date like 03/04/2027 means',
    dayFirst: '3 April (day first)',
    monthFirst: 'March 4 (month first)',
  },
  problems: {
    missingValue: '{{column}} is empty.',
    invalidNumber: '“{{value}}” is not a card number of 1 to 20 digits.',
    scientificNumber:
      'The spreadsheet shortened the card number to {{value}}. Format the column as text and enter it again.',
    duplicateNumber: 'Card number {{value}} is also in row {{firstRowNumber}}.',
    numberInUse:
      'Card number in use: {{value}}. To change that card, go back and turn on “Update existing cards”.',
    numberLent: 'Number {{value}} is lent to someone as a spare card.',
    numberLostByHolder:
      '{{name}} lost card {{value}}, so its number is blocked.',
    numberReportedLost:
      'Number {{value}} belongs to a card that was reported lost.',
    nameTooLong: '{{column}} is longer than 50 characters.',
    controlCharacterInName:
      '{{column}} contains a line break or a hidden character.',
    unknownState:
      '“{{value}}” is not a state. Use active, suspended, lost or expired.',
    invalidDate:
      '{{column}}: “{{value}}” is not a date. Write it like 2027-12-31.',
    ambiguousDate:
      '{{column}}: {{value}} could be day first or month first. Choose which above.',
    expiryBeforeValidFrom: 'The expiry is before the valid-from date.',
    unknownLevel: 'No access level is named “{{value}}”.',
    tooManyLevels: 'A card can have at most 100 access levels.',
    levelOfOtherSite:
      'The access level “{{value}}” reaches beyond your sites, so you may not assign it.',
    levelsNotPermitted:
      'You may not assign access levels. Leave that column empty.',
    extraCell:
      '“{{value}}” is under no header. Put a value that contains the separator in quotation marks.',
    invalidFacilityCode:
      '“{{value}}” is not a facility code (0 to 255) with a card number (0 to 65535).',
    incompleteName: '“{{value}}” needs both a first and a last name.',
    invalidValue: '{{column}}: “{{value}}” is too long or not valid.',
    invalidPin: 'The PIN must have 4 to 6 digits, and not only zeros.',
    cardNotPermitted: 'This card or its levels reach beyond your sites.',
  },
  refusals: {
    BODY_TOO_LARGE: {
      title: 'The file is larger than {{maxMegabyteCount}} MB',
      message: 'Split it, and import one part at a time.',
    },
    IMPORT_TOO_MANY_ROWS: {
      title: 'The file has more than {{maxRowCount, number}} rows',
      message: 'Split it, and import one part at a time.',
    },
    IMPORT_EMPTY: {
      title: 'The file has no cards',
      message: 'It needs a row of headers, then one row per card.',
    },
    IMPORT_NOT_UTF8: {
      title: 'Row {{rowNumber}} is not UTF-8 text',
      message: 'In your spreadsheet, choose Save as, then CSV UTF-8.',
    },
    IMPORT_QUOTE_NOT_CLOSED: {
      title: 'A quotation mark in row {{rowNumber}} is not closed',
      message: 'Close it or remove it.',
    },
    IMPORT_WORKBOOK_UNREADABLE: {
      title: 'The workbook cannot be read',
      message: 'Save it as XLSX without a password, or as CSV UTF-8.',
    },
    IMPORT_WORKBOOK_TOO_LARGE: {
      title: 'The workbook is too large',
      message:
        'Copy the cards to a new workbook, at most {{maxRowCount, number}} rows at a time.',
    },
  },
  failures: {
    unreadable: {
      title: 'The file could not be read',
      message: 'Download it to this device, then choose it again.',
    },
    outdated: {
      title: 'Nothing was imported',
      message: 'Cards or levels changed since the preview.',
    },
  },
  submit_one: 'Import {{count, number}} card',
  submit_other: 'Import {{count, number}} cards',
  done: {
    title_one: '{{count, number}} card imported',
    title_other: '{{count, number}} cards imported',
    message:
      'The doors are receiving them now. A card shows “Sync pending” until they have it.',
    addPhotos: 'Add photos',
  },
};
