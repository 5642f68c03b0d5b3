export const intrusion = {
  states: {
    armed: 'Armed',
    disarmed: 'Disarmed',
    alarm: 'In alarm',
    trouble: 'Trouble',
  },
  partitionCount_one: '{{count, number}} partition',
  partitionCount_other: '{{count, number}} partitions',
  armedCount_one: '{{count, number}} of {{totalCount, number}} armed',
  armedCount_other: '{{count, number}} of {{totalCount, number}} armed',
  armAll: 'Arm all',
  since: 'Since {{time}}',
  troubleHint:
    'The panel is unreachable or reports a fault, and takes no commands.',
  exitDelayHint: 'The panel confirms at the end of its exit delay.',
  history: 'Events of {{name}}',
  liveView: 'Live view of {{name}}',
  empty: {
    title: 'No partitions',
    message:
      'Ask your administrator to add the panel’s partitions to the server.',
  },
};
