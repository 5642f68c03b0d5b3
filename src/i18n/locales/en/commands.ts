export const commands = {
  actions: {
    lock: {
      label: 'Lock',
      question: 'Lock {{target}}?',
      consequence:
        'Entry needs a valid card until you return to schedule. The way out stays free.',
      pending: 'Locking…',
      confirmed: 'Lock confirmed',
    },
    unlock: {
      label: 'Unlock',
      question: 'Unlock {{target}}?',
      consequence: 'Anyone can enter until you lock or return to schedule.',
      pending: 'Unlocking…',
      confirmed: 'Unlock confirmed',
    },
    unlockTimed: {
      label: 'Unlock for…',
      question: 'Unlock {{target}}?',
      consequence: 'Anyone can enter for the time that you set.',
      pending: 'Unlocking…',
      confirmed: 'Timed unlock confirmed',
    },
    unlockMomentary: {
      label: 'Momentary unlock',
      question: 'Unlock {{target}} for a moment?',
      consequence: 'Anyone can enter for a few seconds, as after a valid card.',
      pending: 'Unlocking…',
      confirmed: 'Momentary unlock confirmed',
    },
    returnToSchedule: {
      label: 'Return to schedule',
      question: 'Return {{target}} to schedule?',
      consequence: 'The schedule decides again when a card is needed.',
      pending: 'Returning to schedule…',
      confirmed: 'Back on schedule',
    },
    setFree: {
      label: 'Set free access',
      question: 'Set {{target}} to free access?',
      consequence: 'Anyone can ride there without a card until you change it.',
      pending: 'Setting free access…',
      confirmed: 'Free access confirmed',
    },
    setSecured: {
      label: 'Secure',
      question: 'Secure {{target}}?',
      consequence: 'Riding there needs a valid card until you change it.',
      pending: 'Securing…',
      confirmed: 'Securing confirmed',
    },
    arm: {
      label: 'Arm',
      question: 'Arm {{target}}?',
      consequence: 'Anyone still inside will set off the alarm.',
      pending: 'Arming…',
      confirmed: 'Arming confirmed',
    },
    disarm: {
      label: 'Disarm',
      question: 'Disarm {{target}}?',
      consequence: 'Any alarm stops, and intruders are no longer detected.',
      pending: 'Disarming…',
      confirmed: 'Disarming confirmed',
    },
  },
  failures: {
    unconfirmed: {
      title: 'Command sent, state unconfirmed',
      message: 'It may or may not have taken effect. Check the current state.',
    },
    notPermitted: {
      title: 'Not permitted',
      message: 'Nothing changed. Ask your administrator for this permission.',
    },
    offline: {
      title: 'Equipment unreachable',
      message: 'The command did not reach it, and will not be sent again.',
    },
    deadlineExceeded: {
      title: 'Command arrived too late',
      message: 'It was not carried out. Send it again if you still need it.',
    },
    lockdown: {
      title: 'Refused during lockdown',
      message: 'A lockdown keeps this site secured.',
    },
    relockUnavailable: {
      title: 'Timed unlock not possible',
      message:
        'The controller did not accept the time to lock by itself, so nothing was unlocked.',
    },
    superseded: {
      title: 'Canceled by a later command',
      message: 'It was not carried out.',
    },
    revertedAfterDeadline: {
      title: 'Opened too late, then undone',
      message:
        'The equipment answered after the time limit, so the unlock was not kept.',
    },
    revertedByLockdown: {
      title: 'Opened, then secured by the lockdown',
      message: 'The command was already on its way when the lockdown started.',
    },
    revertedByCommand: {
      title: 'Opened, then canceled by a later command',
      message: 'The command was already on its way, so it unlocked briefly.',
    },
    notFound: {
      title: 'No longer available',
      message: 'This equipment was removed from the server. Nothing changed.',
    },
    notWritable: {
      title: 'Refused: the server cannot save',
      message: 'Nothing changed. Only locking works until it can.',
    },
    refused: {
      title: 'Command refused',
      message:
        'Nothing changed. If it keeps happening, tell your administrator.',
    },
  },
  faults: {
    notAdopted: {
      title: 'Controller not adopted',
      message:
        'The controller still follows the previous system’s cards and settings. Lintel cannot control it, even in a lockdown, until your administrator adopts it.',
    },
    relockUnavailable: {
      title: 'Timed unlocks unavailable',
      message:
        'The controller did not accept the time to lock by itself, so timed and scheduled unlocks stay locked. Tell your administrator.',
    },
  },
  changed: {
    title: 'This has just changed',
    target: '{{name}} is now: {{state}}',
  },
  notices: {
    viewOnly: {
      title: 'View only',
      message: 'Your account cannot control this equipment.',
    },
    offline: {
      title: 'No connection to the server',
      message: 'Commands are never saved for later.',
    },
    controllerOffline: {
      title: 'Controller offline',
      message:
        'It takes no commands until it reconnects. It keeps its last setting, but ends a timed or scheduled unlock by itself.',
    },
    lockdown: {
      title: 'Locked down',
      message: 'Only an operator who can end the lockdown can unlock.',
    },
  },
  duration: {
    label: 'Duration in minutes',
    decrease: 'One minute less',
    increase: 'One minute more',
    unit_one: 'minute',
    unit_other: 'minutes',
    invalid: 'Enter {{min}} to {{max}} minutes.',
    consequences: {
      lock: 'Anyone can enter until {{time}}. Then the earlier Lock applies again.',
      schedule:
        'Anyone can enter until {{time}}. Then the schedule applies again.',
      mixed:
        'Anyone can enter until {{time}}. Then each door returns to its earlier Lock, or else to its schedule.',
    },
    confirm_one: 'Unlock for {{count}} minute',
    confirm_other: 'Unlock for {{count}} minutes',
  },
  summary: '{{result}}: {{target}}',
  notRecorded: '{{summary}}. Not recorded yet.',
  confirmedCount:
    '{{confirmedCount, number}} of {{totalCount, number}} confirmed',
  overridden: 'Overridden',
  dismiss: 'Dismiss',
};
