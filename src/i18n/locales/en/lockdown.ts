export const lockdown = {
  title: 'Lockdown',
  banner_one: 'Lockdown: {{site}}',
  banner_other: 'Lockdown: {{count, number}} sites',
  status: 'Locked down',
  ended: 'Lockdown ended: {{site}}',
  notConfirmed: 'Lockdown not confirmed: {{sites}}',
  started: 'Since {{time}} · Started by {{name}}',
  notRecorded: 'In effect, not recorded yet. A server restart would end it.',
  exitsWork: 'Valid cards and exits still work',
  respondersWork: 'Only responders’ cards work. Exits still work.',
  policies: {
    allValid: {
      title: 'All valid cards',
      message: 'Cardholders keep their access.',
    },
    respondersOnly: {
      title: 'Responders only',
      message: 'Doors and elevator floors refuse all other cards.',
    },
  },
  workingCards_one: '{{count, number}} card will still work',
  workingCards_other: '{{count, number}} cards will still work',
  noWorkingCards: 'No card will work',
  tighten: {
    label: 'Restrict to responders',
    question: 'Restrict {{site}} to responders?',
    consequence:
      'Doors and elevator floors refuse all other cards until the lockdown ends. Exit buttons always work.',
  },
  warnings: {
    restricting: 'May still accept all valid cards',
    restoring: 'May still refuse cards',
  },
  restoring: {
    title: 'Lockdown ended, restoring cards',
    message:
      'These may accept only responders until their controllers confirm. Lintel keeps trying.',
    list: 'Not restored yet',
  },
  progress: {
    door_one: '{{securedCount, number}} of {{count, number}} door secured',
    door_other: '{{securedCount, number}} of {{count, number}} doors secured',
    floor_one: '{{securedCount, number}} of {{count, number}} floor secured',
    floor_other: '{{securedCount, number}} of {{count, number}} floors secured',
  },
  unsecured: 'Not secured',
  secured: 'Secured',
  start: {
    question: 'Start a lockdown?',
    consequence:
      'Every door and floor is secured at once, and every operator is told. Exit buttons always work.',
    cardPolicy: 'Cards that still work',
    tighten: 'Restrict {{site}} to responders',
    allSites: 'Lock down all sites',
    start: 'Lock down {{site}}',
    view: 'View lockdown of {{site}}',
  },
  end: {
    label: 'End lockdown',
    question: 'End the lockdown of {{site}}?',
    consequence:
      'Doors and floors return to their schedules. Those that an operator locked stay locked.',
    noUnlock: 'Nothing will unlock now',
    doorUnlock_one: '{{count, number}} door will unlock',
    doorUnlock_other: '{{count, number}} doors will unlock',
    floorUnlock_one: '{{count, number}} floor will need no card',
    floorUnlock_other: '{{count, number}} floors will need no card',
    notPermitted: 'Your account cannot end a lockdown. Ask your administrator.',
  },
  othersActive: {
    title: 'This lockdown has ended',
    message: 'Still locked down: {{sites}}',
  },
  inactive: {
    title: 'No lockdown in progress',
    message: 'Doors and floors follow their schedules.',
  },
};
