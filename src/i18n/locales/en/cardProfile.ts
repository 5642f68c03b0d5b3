export const cardProfile = {
  opens: 'Opens',
  lastSeen: 'Last seen',
  details: 'Details',
  noDoors: 'No doors at your sites',
  enlargePhoto: 'Enlarge photo',
  optional: 'Optional',
  startOfDay: 'Start of day',
  endOfDay: 'End of day',
  reason: 'Reason (optional)',
  suspensionReason: 'Reason for the suspension',
  staysExpired:
    'Its expiry has passed, so it opens no door until you extend it.',
  outdated: 'Close this and check the card before you try again.',
  sameName: '{{name}} already has a card',
  unsynced_one: '{{count}} door lacks the last change',
  unsynced_other: '{{count}} doors lack the last change',
  unsyncedMessage: '{{names}}. An offline door gets it when it reconnects.',
  lookup: {
    title: 'Look up a person',
    message:
      'Type a name or card number to see the photo and what the card opens.',
  },
  enroll: {
    title: 'Enroll this card',
    subtitle: 'Give this number to a person',
  },
  validity: {
    unlimited: 'No expiry',
    until: 'Until {{end}}',
    period: 'From {{start}} until {{end}}',
    expiresToday: 'Expires today',
    expiresOn: 'Expires {{date}}',
  },
  usage: {
    never: 'Never used',
    today: 'Used today',
    yesterday: 'Used yesterday',
    onDate: 'Used {{date}}',
    unused: 'Unused for {{dayCount}} days',
  },
  actions: {
    suspended: 'Suspend',
    active: 'Activate',
    lost: 'Lost',
    lend: 'Lend',
    endLoan: 'End loan',
    replace: 'Replace',
    found: 'Card found',
  },
  stateChanges: {
    suspended: {
      title: 'Suspend {{name}}’s card?',
      message: 'Card {{number}} opens no door until you activate it again.',
      confirm: 'Suspend card',
      done: 'Card suspended. Sending the change to the doors.',
    },
    active: {
      title: 'Activate {{name}}’s card?',
      message: 'The suspension of card {{number}} ends.',
      confirm: 'Activate card',
      done: 'Card activated. Sending the change to the doors.',
    },
    lost: {
      title: 'Report {{name}}’s card as lost?',
      message:
        'Card {{number}} stops opening doors. You can issue a replacement next.',
      confirm: 'Report lost',
      done: 'Card reported lost. Sending the change to the doors.',
    },
  },
  loan: {
    title: 'Lend a spare card',
    message:
      'The spare gets {{name}}’s access and PIN. Card {{number}} is paused until the loan ends.',
    number: 'Spare’s number',
    until: 'Until',
    endInvalid: 'Choose a time within the next 31 days',
    confirm: 'Lend spare',
    done: 'Spare {{number}} lent',
    pill: 'Has a spare',
    active: 'Has spare {{number}} until {{end}}',
    tonight: 'midnight',
    paused: 'Card {{number}} is paused until then.',
    revokedToo: 'Spare {{number}} stops working too.',
    endTitle: 'End the loan of spare {{number}}?',
    endMessage:
      'The spare stops opening doors, and card {{number}} is no longer paused.',
    ended: 'Loan ended',
  },
  number: {
    placeholder: '1200345 or 12-345',
    result: 'Readers report this as {{number}}',
  },
  reader: {
    title: 'Read from a door',
    choose: 'Choose the reader nearest to you.',
    message:
      'Hold the new card to the reader. A card that is already enrolled is ignored.',
    waiting: 'Waiting for a card…',
    change: 'Choose another door',
    done: 'Read card {{number}}',
  },
};
