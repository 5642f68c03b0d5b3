export const areas = {
  Home: 'Home',
  Doors: 'Doors',
  Elevators: 'Elevators',
  Events: 'Events',
  Cards: 'Cards',
  Levels: 'Levels',
  Reports: 'Reports',
  Video: 'Video',
  Intrusion: 'Intrusion',
  Audit: 'Audit',
  Operators: 'Operators',
  Settings: 'Settings',
};
