export const swipes = {
  granted: 'Granted',
  denied: 'Denied',
  deniedWithReason: 'Denied, {{reason}}',
  unknownPerson: 'Unknown card',
  search: 'Search by name',
  gate: {
    title: 'Gate view',
    description: 'The photo and verdict of each swipe',
    now: 'At the door now',
    last: 'Last swipe',
    earlier: 'Earlier',
    noPhoto: 'No photo',
    empty: {
      title: 'Waiting for a swipe',
      message: 'The next person to badge at this door appears here.',
    },
    doorOffline: {
      title: 'New swipes are not shown',
      message: 'This door’s controller is offline.',
    },
  },
};
