export const intrusion = {
  states: {
    armed: 'Armed',
    disarmed: 'Disarmed',
    alarm: 'In alarm',
    trouble: 'Trouble',
  },
  since: 'Since {{time}}',
  troubleHint:
    'The panel is unreachable or reports a fault, and takes no commands.',
  liveView: 'Live view of {{name}}',
  empty: {
    title: 'No partitions',
    message:
      'Ask your administrator to add the panel’s partitions to the server.',
  },
};
