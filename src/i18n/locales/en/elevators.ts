export const elevators = {
  cab: 'Elevator',
  states: {
    secured: 'Secured',
    free: 'Free access',
    schedule: 'Schedule',
    offline: 'Offline',
  },
  freeNow: 'Free now',
  leftFree: 'Left on free access',
  cardNeeded: 'Card needed',
  floorCount_one: '{{count, number}} floor',
  floorCount_other: '{{count, number}} floors',
  freeCount_one: '{{count, number}} free',
  freeCount_other: '{{count, number}} free',
  offlineCount_one: '{{count, number}} offline',
  offlineCount_other: '{{count, number}} offline',
  overriddenCount_one: '{{count, number}} overridden',
  overriddenCount_other: '{{count, number}} overridden',
  allFloors: 'All floors',
  allFloorsAction: 'All floors: {{label}}',
  allFloorsTarget: 'all floors of {{name}}',
  floorTarget: 'floor {{label}} ({{name}})',
  newState: 'New state',
  noSelection: {
    title: 'Select an elevator',
    message: 'Its floors and their states appear here.',
  },
  empty: {
    title: 'No elevators',
    message:
      'Ask your administrator to add the site’s elevators to the server.',
  },
};
