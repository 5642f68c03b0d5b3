export const accessCheck = {
  title: 'Check access',
  prompt: {
    title: 'Does it open?',
    message: 'Choose a card and a door to see whether it opens, and why.',
  },
  granted: 'Opens',
  denied: 'Does not open',
  unlocked: {
    title: 'Open to everyone',
    schedule:
      'A schedule unlocks {{doorName}} at this time. The card alone would not open it. {{reason}}',
    calendar:
      'A calendar entry unlocks {{doorName}} at this time. The card alone would not open it. {{reason}}',
    override:
      'An operator has unlocked {{doorName}}. The card alone would not open it. {{reason}}',
  },
  reasons: {
    granted: '{{levelName}} allows {{doorName}} {{hours}}.',
    outsideOnlySchedule: '{{levelName}} allows {{doorName}} only {{hours}}.',
    outsideSchedule:
      'None of the card’s levels allows {{doorName}} at this time.',
    noAccessLevel: 'The card has no access level that includes {{doorName}}.',
    closedDay:
      'Closed: {{closureName}}. The card’s hours at {{doorName}} do not apply on closed days.',
    lockdown:
      'The site is locked down, and only responder levels open {{doorName}}.',
    pinMissing: '{{doorName}} requires a PIN, and the card has none.',
    cardPaused:
      'Card {{cardNumber}} is paused while its holder has a spare card.',
    cardSuspended: 'Card {{cardNumber}} is suspended.',
    cardLost: 'Card {{cardNumber}} was reported lost.',
    unknownCard: 'Number {{cardNumber}} no longer belongs to this cardholder.',
    cardExpired: 'The card is marked as expired.',
    expiredOn: 'The card’s last valid day is {{date}}.',
    cardNotYetValid: 'The card is not valid before {{date}}.',
    other: 'The card is refused for another reason.',
  },
  notSynced: {
    title: 'The door may decide differently',
    message: 'Some doors do not have this card’s latest changes yet.',
  },
  viewCard: 'View card',
  chooseCard: 'Choose a card',
  chooseDoor: 'Choose a door or floor',
  searchDoors: 'Search doors and floors',
  currentTime: 'Now',
  useCurrentTime: 'Use current time',
  date: 'Date',
  time: 'Time',
  note: 'The answer uses the card and its levels as they are today. It assumes that the right PIN is entered.',
  grants: 'The card’s levels here',
  otherGrants: 'Levels that would allow it',
  inactive: {closedDay: 'Closed day', lockdown: 'Lockdown'},
  inHours: 'In hours',
  outsideHours: 'Off hours',
};
