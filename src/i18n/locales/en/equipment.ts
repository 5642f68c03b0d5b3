export const equipment = {
  search: 'Search equipment or doors',
  noSelection: {
    title: 'No equipment selected',
    message: 'Choose a device to see its state and what it serves.',
  },
  sections: {
    attention: 'Needs attention',
    controllers: 'Controllers',
    video: 'Video',
    other: 'Intrusion and mail',
  },
  types: {
    controller: 'Controller',
    panel: 'Intrusion panel',
    recorder: 'Video recorder',
    camera: 'Camera',
    mailServer: 'Mail server',
  },
  states: {
    online: 'Online',
    offline: 'Offline',
    fault: 'Fault',
    unknown: 'Unknown',
    notConfigured: 'Not set up',
  },
  since: 'Since {{time}}',
  serves: 'Serves',
  number: '{{count, number}}',
  cardCount_one: '{{count, number}} card',
  cardCount_other: '{{count, number}} cards',
  pending_one: '{{count, number}} card change pending',
  pending_other: '{{count, number}} card changes pending',
  failed_one: '{{count, number}} card failed',
  failed_other: '{{count, number}} cards failed',
  reloading: 'Reloading its cards',
  clock: {
    exact: 'On time',
    ahead: '{{seconds, number}} s ahead',
    behind: '{{seconds, number}} s behind',
  },
  details: {
    title: 'Cards and clock',
    pending: 'Changes pending',
    failed: 'Cards failed',
    memory: 'Card memory',
    full: 'Full',
    clock: 'Clock',
  },
  failures: {
    cardNumberUnsupported: 'Number not accepted',
    pinUnsupported: 'PIN not accepted',
    pinUnreadable: 'PIN unreadable',
    cardMemoryFull: 'No room for cards',
    scheduleMemoryFull: 'No room for schedules',
  },
  summary: {
    online_one: '{{count, number}} online',
    online_other: 'All {{count, number}} online',
    offline: '{{count, number}} of {{totalCount, number}} offline',
    faults_one: '{{count, number}} fault',
    faults_other: '{{count, number}} faults',
    unknown_one: '{{count, number}} unknown',
    unknown_other: '{{count, number}} unknown',
    offlineCameras_one: '{{count, number}} camera offline',
    offlineCameras_other: '{{count, number}} cameras offline',
  },
  causes: {
    controllerOffline: {
      title: 'The controller does not answer',
      message:
        'If it has power, it still admits the cards that it holds. Card changes reach it when it reconnects. Check its power and network.',
    },
    panelOffline: {
      title: 'The panel does not answer',
      message:
        'Its alarms do not reach Lintel, and it cannot be armed or disarmed from here.',
    },
    recorderOffline: {
      title: 'Recorder offline',
      message:
        'Live video and clips are unavailable, and the state of the cameras is unknown. Check the recorder and its login.',
    },
    notAdopted: {
      title: 'Not taken over yet',
      message:
        'It holds another system’s cards, so Lintel does not drive it. Ask your installer to take it over.',
    },
    cardsFailed: {
      title: 'Some cards could not be stored',
      message:
        'They show “Sync failed” in Cards. Remove the cause and save them again.',
    },
    partitionTrouble: {
      title: 'Partition in trouble',
      message:
        'The panel answers, but the state of a partition is unknown. Check the panel.',
    },
    notRecording: {
      title: 'Not recording',
      message:
        'The recorder has no recent video from this camera. Check its power and network.',
    },
    mailNotConfigured: {
      title: 'No e-mail is sent',
      message:
        'Ask your installer to add a mail server for alerts and reports.',
    },
    mailServerUnreachable: {
      title: 'Does not answer',
      message:
        'Alerts and reports cannot be e-mailed. Check the mail server and the network.',
    },
    mailEncryptionUnavailable: {
      title: 'Offers no encryption',
      message:
        'Lintel sends no e-mail without it. Ask your installer to check the mail settings.',
    },
    mailCertificateInvalid: {
      title: 'Certificate not trusted',
      message:
        'No e-mail is sent. Ask your installer to check the certificate.',
    },
    mailLoginRefused: {
      title: 'Login refused',
      message:
        'No e-mail is sent. Ask your installer to check the user name and password.',
    },
    mailConnectionRefused: {
      title: 'Refuses connections',
      message:
        'No e-mail is sent. Ask your installer to check the mail server.',
    },
  },
};
