export const reports = {
  newReport: 'New report',
  type: 'Report type',
  types: {
    cardList: 'Card list',
    doorEvents: 'Door events',
    accessLevelMembers: 'Level members',
    doorAccess: 'Who has access',
    alarmHistory: 'Alarm history',
    auditTrail: 'Audit trail',
    unusedCards: 'Unused cards',
    summary: 'Summary',
  },
  typeHints: {
    unusedCards:
      'Lists the active cards that opened no door or floor in this period.',
    summary:
      'One page: entries per day, after-hours entries, denials, alarms and outages.',
  },
  scope: {
    allEventTypes: 'All event types',
    allDoors: 'All doors',
    allCardholders: 'All cardholders',
    door: 'Door',
    floor: 'Floor',
    cardholder: 'Cardholder',
    unknown: {
      title: 'Door or cardholder not found',
      message:
        'It may have been deleted. Choose another, or remove it from the report.',
    },
  },
  format: 'Format',
  cardRangeHint:
    'Lists each card as it was in this period, with the time from and to which that held.',
  accessRangeHint:
    'Lists who had access in this period. Choose Today for who has it now.',
  frequencies: {daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly'},
  schedules: {
    title: 'Repeating reports',
    singularTitle: 'Repeating report',
    repeat: 'Repeat',
    options: {
      once: 'Once',
      daily: 'Daily',
      weekly: 'Weekly',
      monthly: 'Monthly',
    },
    edit: 'Edit repeating report',
    save: 'Save repeating report',
    saved: 'Repeating report saved',
    rules: {
      daily: 'Sent every day at {{time}}, for the day before.',
      weekly: 'Sent every Monday at {{time}}, for the week before.',
      monthly: 'Sent on the 1st at {{time}}, for the month before.',
    },
    firstRun: 'The first goes out on {{date}} and covers {{period}}.',
    next: {
      today: 'Next today',
      tomorrow: 'Next tomorrow',
      weekday: 'Next on {{weekday}}',
      date: 'Next on {{date}}',
    },
    states: {active: 'Active', paused: 'Paused', failed: 'Failed'},
    lastRunFailed: 'Last report failed',
    pausedNote:
      'Nothing is sent until you resume it. The periods in between are skipped.',
    lastRun: 'Last report',
    nextRun: 'Next report',
    nextPeriod: 'Covers',
    owner: 'Owner',
    pause: 'Pause',
    resume: 'Resume',
    tooMany: {
      title: 'Too many repeating reports',
      message: 'You can have 20. Delete one that you no longer need.',
    },
    conflict: {
      title: 'Someone else changed this repeating report',
      message: 'This is how it is saved now.',
    },
    deletion: {
      label: 'Delete repeating report',
      title: 'Delete this repeating report?',
      message:
        'Its recipients get no more of these reports. Those already sent stay under Recent reports.',
      done: 'Repeating report deleted',
    },
  },
  recipients: {
    label: 'Recipients',
    usage: '{{recipientCount}} of {{maxCount}}',
    placeholder: 'E-mail addresses',
    addAnother: 'Add another',
    correct: 'Invalid address {{address}}, edit',
  },
  send: 'Send report',
  queued: 'Report queued',
  queuedInPart: 'Report queued from {{date}}, when the records start',
  noPermittedType:
    'A report needs the permission to view its cards, events or audit trail. Ask your administrator.',
  errors: {
    rangeTooLong: 'The date range can be at most 366 days.',
    recipientRequired: 'Add at least one recipient.',
    recipientInvalid: 'An e-mail address is not valid. Correct or delete it.',
    tooManyRecipients: 'A report can go to at most 10 recipients.',
  },
  tooLarge: {
    title: 'More than {{maxRowCount, number}} rows',
    pdfMessage:
      'That is too long for a PDF. Choose CSV or XLSX, or a shorter range.',
    message: 'That is too long for one file. Choose a shorter range.',
  },
  recent: 'Recent reports',
  showOlder: 'Show older reports',
  empty: {
    title: 'No reports yet',
    message: 'Sent reports appear here. Their files are kept for 7 days.',
  },
  statuses: {
    queued: 'Queued',
    running: 'Running',
    sent: 'Sent',
    failed: 'Failed',
  },
  failures: {
    mailNotConfigured: {
      title: 'E-mail is not set up',
      message:
        'Save or share the file instead, and ask your administrator to add a mail server.',
    },
    mailServerUnreachable: {
      title: 'Mail server unreachable',
      message: 'Send it again later, or save the file.',
    },
    mailEncryptionUnavailable: {
      title: 'Mail server offers no encryption',
      message:
        'Nothing was sent. Ask your administrator to check the mail settings. You can still save the file.',
    },
    mailCertificateInvalid: {
      title: 'Mail server’s certificate not trusted',
      message:
        'Nothing was sent. Ask your administrator to check the certificate. You can still save the file.',
    },
    mailLoginRefused: {
      title: 'Mail server refused the login',
      message:
        'Ask your administrator to check the mail account. You can still save the file.',
    },
    messageRefused: {
      title: 'Mail server refused the message',
      message:
        'Send it again later, or save the file. If it keeps happening, tell your administrator.',
    },
    recipientsRefused: {
      title: 'Recipients refused',
      message: 'Nobody received it. Check the addresses.',
    },
    partlyDelivered: {
      title: 'Some recipients refused',
      message:
        'The others received it. Sending again goes only to the refused addresses.',
    },
    fileTooLarge: {
      title: 'Too large to e-mail',
      message: 'Save or share the file instead, or choose a shorter range.',
    },
    renderingFailed: {
      title: 'File could not be created',
      message: 'Send it again. If it keeps happening, tell your administrator.',
    },
    ownerDisabled: {
      title: 'Owner’s account is disabled',
      message:
        'Nothing was sent. A repeating report runs with its owner’s rights: enable the account, or create the report again under yours.',
    },
    ownerNotPermitted: {
      title: 'Owner no longer has the permission',
      message:
        'Nothing was sent. Ask your administrator to restore the permission, or delete the repeating report.',
    },
    scopeUnavailable: {
      title: 'Door or cardholder no longer available',
      message:
        'Nothing was sent. It was removed, or is no longer at one of the owner’s sites.',
    },
    tooManyRows: {
      title: 'Too many rows for one file',
      message:
        'Nothing was sent. Choose a shorter period, or CSV or XLSX in place of PDF.',
    },
    periodNotCovered: {
      title: 'No records for this period',
      message:
        'Nothing was sent. The server’s records start after this period.',
    },
    interrupted: {
      title: 'Interrupted on the server',
      message:
        'The e-mail may not have gone out. Ask a recipient, or send it again.',
    },
  },
  job: {
    title: 'Report',
    sentTo_one: 'E-mailed to {{count}} recipient',
    sentTo_other: 'E-mailed to {{count}} recipients',
    inProgress:
      'The e-mail goes out when the file is ready. You can leave this screen.',
    period: 'Period',
    requested: 'Requested',
    rowCount_one: '{{count, number}} row',
    rowCount_other: '{{count, number}} rows',
    refusedAddress: '{{address}} (refused)',
    file: 'File',
    fileExpired: 'Deleted after 7 days',
    kilobytes: '{{size, number}} kB',
    megabytes: '{{size, number}} MB',
    keptUntil: 'Kept until {{date}}',
    save: 'Save file',
    share: 'Share file',
    saved: 'File saved',
    exportFailed: {
      title: 'File could not be exported',
      message: 'Check your connection and free space, then try again.',
    },
    edit: 'Edit a copy',
    sendAgain: 'Send again',
  },
};
