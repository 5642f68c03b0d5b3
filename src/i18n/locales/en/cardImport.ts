export const cardImport = {
  title: 'Import cards',
  guide: {
    title: 'Add many cards from a spreadsheet',
    message:
      'Save it as CSV UTF-8, with the headers below in any order. Up to {{maxRowCount, number}} rows and {{maxMegabyteCount}} MB. You see a preview before anything is imported.',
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
  },
  columnHints: {
    number: '1 to 20 digits. Format the column as text to keep leading zeros.',
    firstName: 'Up to 50 characters',
    lastName: 'Up to 50 characters',
    state: 'Active (if empty), suspended, lost or expired',
    validFrom: 'The first valid day, such as 2027-03-01',
    expiresOn: 'The last valid day, such as 2027-12-31',
    accessLevels: 'Names of existing levels, separated by semicolons',
  },
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  changeFile: 'Change',
  checking: 'Checking…',
  rowCount_one: '{{count, number}} row',
  rowCount_other: '{{count, number}} rows',
  row: 'Row {{rowNumber}}',
  noName: 'No name',
  expiresOn: 'Expires {{date}}',
  summary: {
    ready: {
      title: 'Ready to import',
      message: 'No row has a problem. Nothing is imported until you confirm.',
    },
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
  },
  sections: {
    problems_one: '{{count, number}} row with problems',
    problems_other: '{{count, number}} rows with problems',
    ready_one: '{{count, number}} row ready',
    ready_other: '{{count, number}} rows ready',
    partial: '{{title}} · first {{listedCount, number}} shown',
  },
  defaultLevels_one: 'Access levels for the card that has none',
  defaultLevels_other:
    'Access levels for the {{count, number}} cards that have none',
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
    numberInUse: 'Card number in use: {{value}}.',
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
    IMPORT_COLUMNS_MISSING: {
      title: 'Missing columns: {{columns}}',
      message: 'Name the headers as below.',
    },
    IMPORT_COLUMN_REPEATED: {
      title: 'Row {{rowNumber}} has two headers for {{columns}}',
      message: 'Remove or rename one of them.',
    },
    IMPORT_QUOTE_NOT_CLOSED: {
      title: 'A quotation mark in row {{rowNumber}} is not closed',
      message: 'Close it or remove it.',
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
