export const time = {
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  justNow: 'À l’instant',
  minutesAgo: 'Il y a {{minuteCount}} min',
};
