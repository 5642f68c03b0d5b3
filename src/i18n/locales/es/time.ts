export const time = {
  today: 'Hoy',
  yesterday: 'Ayer',
  justNow: 'Ahora mismo',
  minutesAgo: 'Hace {{minuteCount}} min',
};
