export const operators = {
  operator: 'Operator',
  newTitle: 'New operator',
  add: 'Add operator',
  create: 'Create operator',
  save: 'Save operator',
  saved: '{{name}} saved',
  search: 'Search name or username',
  noSelection: {
    title: 'Select an operator',
    message: 'Change roles and sites, or reset a password.',
  },
  states: {
    active: 'Active',
    locked: 'Locked',
    disabled: 'Disabled',
  },
  lastSignIn: 'Last sign-in {{time}}',
  neverSignedIn: 'Never signed in',
  lockout: {
    title: 'Locked until {{time}}',
    message: 'Five wrong passwords or codes in a row.',
  },
  readOnly: {
    title: 'You cannot change this operator',
    message: 'They have permissions that you lack.',
  },
  identity: 'Identity',
  signIn: 'Sign-in',
  allSites: 'All sites',
  none: 'None',
  permissionsHint: 'In addition to those of the roles.',
  fields: {
    displayName: 'Name',
    username: 'Username',
    roles: 'Roles',
    permissions: 'Extra permissions',
    siteIds: 'Sites',
    isTwoStepRequired: 'Require two-step sign-in',
  },
  requirement: {
    enrolled: 'Stops them from turning it off',
    notEnrolled: 'Has them set it up at sign-in',
  },
  sessionCount_one: '{{count}} open session',
  sessionCount_other: '{{count}} open sessions',
  disableEffect: 'Stops sign-ins and ends sessions',
  enableEffect: 'Allows sign-ins again',
  roles: {
    guard: {
      title: 'Guard',
      description: 'Doors, alarms, video, lockdown',
    },
    cardAdministrator: {
      title: 'Card administrator',
      description: 'Cards and their levels',
    },
    observer: {
      title: 'Observer',
      description: 'Sees doors and events, changes nothing',
    },
    administrator: {
      title: 'Administrator',
      description: 'Everything',
    },
  },
  permissions: {
    doors: {
      view: 'View doors',
      control: 'Control doors',
    },
    elevators: {
      view: 'View elevators',
      control: 'Control elevators',
    },
    events: {
      view: 'View events',
      acknowledge: 'Acknowledge alarms',
    },
    cards: {
      lookup: 'Look up cardholders',
      view: 'View cards',
      edit: 'Edit cards',
    },
    levels: {
      view: 'View access levels',
      edit: 'Edit access levels',
      assign: 'Assign access levels',
    },
    alerts: {
      edit: 'Edit alert rules',
    },
    reports: {
      request: 'Request reports',
      administer: 'Open everyone’s reports',
    },
    video: {
      view: 'View video',
    },
    intrusion: {
      view: 'View partitions',
      control: 'Arm and disarm',
    },
    rollCall: {
      run: 'Run a roll call',
    },
    lockdown: {
      start: 'Start a lockdown',
      end: 'End a lockdown',
    },
    plans: {
      edit: 'Edit floor plans',
    },
    calendar: {
      edit: 'Edit the calendar',
    },
    equipment: {
      view: 'View equipment',
    },
    audit: {
      view: 'View the audit trail',
    },
    operators: {
      edit: 'Manage operators',
    },
  },
  temporaryPassword: {
    effect: 'Gives a one-time password',
    pending: 'Not used yet, expires {{time}}',
    expired: 'The last one expired unused',
    copyHint: 'Press and hold to copy it.',
    shown: {
      title: 'One-time password for {{name}}',
      message:
        'Pass it on now: it is shown only once. It expires in 24 hours, and they choose their own at sign-in.',
    },
    lost: {
      title: 'The password for {{name}} did not arrive',
      message:
        'Your earlier attempt went through, but its answer was lost. Reset the password to get a new one.',
    },
  },
  actions: {
    resetPassword: {
      label: 'Reset password',
      title: 'Reset the password of {{name}}?',
      message:
        'Their password stops working and their sessions end. You get a one-time password to pass on.',
    },
    resetTwoStep: {
      label: 'Reset two-step sign-in',
      title: 'Reset two-step sign-in for {{name}}?',
      message:
        'Their authenticator and recovery codes stop working, and their sessions end. First make sure who is asking.',
      done: 'Two-step sign-in reset for {{name}}',
    },
    endSessions: {
      label: 'End sessions',
      title: 'End the sessions of {{name}}?',
      message:
        'They are signed out everywhere, and get no alerts until they sign in again.',
      done: 'Sessions of {{name}} ended',
    },
    unlock: {
      label: 'Unlock',
      title: 'Unlock {{name}}?',
      message: 'They can sign in at once, on any device.',
      done: '{{name}} unlocked',
    },
    disable: {
      label: 'Disable',
      title: 'Disable {{name}}?',
      message:
        'Their sessions end, and they cannot sign in. Their access card and audit entries stay as they are.',
      done: '{{name}} disabled',
    },
    enable: {
      label: 'Enable',
      title: 'Enable {{name}}?',
      message: 'They can sign in again with their last password.',
      done: '{{name}} enabled',
    },
  },
  conflict: {
    title: 'Someone else changed this operator',
    message: 'These are the values that they saved.',
  },
  errors: {
    nameRequired: 'Enter a name',
    usernameRequired: 'Enter a username',
    usernameInUse: 'Another operator has this username',
    roleRequired: 'Choose a role or a permission',
    siteRequired: 'Choose at least one site',
    lastAdministrator: {
      title: 'This is the last administrator',
      message: 'First make another operator an administrator of all sites.',
    },
  },
};
