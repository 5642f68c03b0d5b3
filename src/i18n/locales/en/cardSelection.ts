export const cardSelection = {
  start: 'Select',
  title_one: '{{count, number}} selected',
  title_other: '{{count, number}} selected',
  cappedTitle: '{{count, number}}+ selected',
  apply: 'Apply',
  chooseDate: 'Choose a date',
  addLevelIds: 'Add',
  removeLevelIds: 'Remove',
  done_one: '{{count, number}} card changed',
  done_other: '{{count, number}} cards changed',
  filters: {
    state: 'State',
    department: 'Department',
    level: 'Level',
    expiring: 'Expiring',
    unused: 'Unused',
    noDepartments: 'No card has a department yet.',
    departmentsFailed: 'The departments could not be loaded.',
  },
  changes: {
    setExpiry: {
      action: 'Expiry',
      title: 'Set the expiry',
      confirm_one: 'Change {{count, number}} card',
      confirm_other: 'Change {{count, number}} cards',
    },
    changeLevels: {
      action: 'Levels',
      title: 'Change access levels',
      confirm_one: 'Change {{count, number}} card',
      confirm_other: 'Change {{count, number}} cards',
    },
    suspend: {
      action: 'Suspend',
      title: 'Suspend the selected cards?',
      confirm_one: 'Suspend {{count, number}} card',
      confirm_other: 'Suspend {{count, number}} cards',
    },
    activate: {
      action: 'Activate',
      title: 'Activate the selected cards?',
      confirm_one: 'Activate {{count, number}} card',
      confirm_other: 'Activate {{count, number}} cards',
    },
  },
  effect: {
    loading: 'Checking the cards…',
    none: 'No card would change',
    changed_one: '{{count, number}} card will change',
    changed_other: '{{count, number}} cards will change',
    stopping_one: '{{count, number}} stops opening doors now.',
    stopping_other: '{{count, number}} stop opening doors now.',
    starting_one: '{{count, number}} starts opening doors now.',
    starting_other: '{{count, number}} start opening doors now.',
    unchanged_one: '{{count, number}} needs no change.',
    unchanged_other: '{{count, number}} need no change.',
    lost_one: '{{count, number}} lost card stays lost.',
    lost_other: '{{count, number}} lost cards stay lost.',
    startsLater_one:
      '{{count, number}} is skipped, because it starts after this expiry.',
    startsLater_other:
      '{{count, number}} are skipped, because they start after this expiry.',
    tooManyLevels_one:
      '{{count, number}} is skipped, because it would have over 100 levels.',
    tooManyLevels_other:
      '{{count, number}} are skipped, because they would have over 100 levels.',
  },
  outdated: {
    title: 'The cards changed meanwhile',
    message: 'Nothing was applied. Check the new effect and confirm again.',
  },
  tooMany: {
    title: 'More than 10,000 cards',
    message: 'Narrow the list with a filter, then select again.',
  },
  notPermitted: {
    title: 'You may not change all of these cards',
    message:
      'Leave out the cards that open doors at other sites, or ask an administrator.',
  },
};
