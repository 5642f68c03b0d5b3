export const rollCall = {
  title: 'Roll call',
  recordTitle: 'Roll call record',
  limitation:
    'Lintel knows only who badged in. It cannot see who came in without a badge, or who has left.',
  missingCount_one: '{{count, number}} missing',
  missingCount_other: '{{count, number}} missing',
  allListedSafe: 'All listed are safe',
  nobodyListed: 'Nobody listed',
  safeOfTotal: '{{safeCount, number}} of {{personCount, number}} safe',
  badgedSince: 'Only people who badged since {{time}}',
  startedAt: 'Started {{time}}',
  startedBy: 'Started by {{name}} · {{time}}',
  endedBy: 'Ended by {{name}} · {{time}}',
  hasEnded: 'This roll call has ended',
  addedBy: 'Added by {{name}}',
  noEntry: 'No entry recorded',
  search: 'Search people',
  shortHours: '{{hourCount}} h',
  hoursBeforeStart: '{{hourCount}} hours before the start',
  extend: 'Look further back',
  markFailed: 'Not confirmed for {{name}}. Check the list and try again.',
  rowMoved: 'Nobody was marked, because the list had just moved. Tap again.',
  statuses: {
    missing: 'Missing',
    safe: 'Safe',
    reentered: 'Went back in',
  },
  views: {
    missing: 'Missing {{personCount, number}}',
    safe: 'Safe {{personCount, number}}',
  },
  markSafe: {
    label: 'Mark safe',
    person: 'Mark safe: {{name}}',
  },
  undo: {
    label: 'Undo',
    person: 'Undo: {{name}} is missing',
  },
  start: {
    question: 'Start a roll call?',
    period: 'Badged in the last',
    atSite: 'Start at {{site}}',
    open: 'Open the roll call at {{site}}',
    offline: {
      title: 'Starting needs a connection',
      message: 'Events has the latest swipes that this device received.',
    },
  },
  outdated: {
    title: 'This list is not up to date',
    message:
      'This device has {{loadedCount, number}} of {{personCount, number}} people. Lintel keeps trying.',
  },
  stale: {
    title: 'This roll call started over an hour ago',
    message:
      'Its marks may be out of date. For a new evacuation, end it and start another.',
  },
  offlineDoors: {
    title: 'The list may lack someone',
    running:
      'No contact with {{doors}}. Swipes there are added when it returns.',
    ended: 'At the end there was no contact with {{doors}}.',
  },
  empty: {
    missing: {
      title: 'Nobody on the list is missing',
      message: 'Ask about visitors and anyone who came in without badging.',
    },
    safe: {
      title: 'Nobody is marked safe',
      message:
        'People appear here when they are marked, or badge at an assembly point.',
    },
    search: {
      title: 'Not on the list',
      message: 'Check the spelling. Someone who did not badge is not listed.',
    },
  },
  add: {
    title: 'Add someone',
    message: 'For a visitor, or anyone who came in without badging.',
    name: 'Name',
    nameRequired: 'Enter a name.',
    safe: 'Add as safe',
    missing: 'Add as missing',
    done: {
      safe: '{{name}} added as safe',
      missing: '{{name}} added as missing',
    },
  },
  remove: {
    label: 'Remove from the list',
    person: 'Remove {{name}}',
    question: 'Remove {{name}} from the list?',
    consequence:
      'Added by {{name}}. Remove only a mistake or a duplicate: nobody will look for this person.',
  },
  end: {
    label: 'End roll call',
    question: 'End the roll call at {{site}}?',
    consequence:
      'It ends for every operator. The list is kept as a record and can no longer be changed.',
    withMissing_one: 'End with {{count, number}} person missing',
    withMissing_other: 'End with {{count, number}} people missing',
    changed: {
      title: 'More people are missing now',
      message: 'The roll call is still running. Check the list first.',
    },
  },
  export: {
    title: 'Export the list',
    message: 'The missing come first, each with their last door.',
    format: 'Format',
    share: 'Share',
    save: 'Save to device',
    saved: 'Roll call saved',
    failed: 'The list could not be exported. Try again.',
  },
  history: {
    title: 'Past roll calls',
    empty: {
      title: 'No roll calls yet',
      message: 'Each roll call that ends leaves its record here.',
    },
  },
};
