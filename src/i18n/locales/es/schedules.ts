export const schedules = {
  always: 'a cualquier hora',
  never: 'en ningún momento',
  everyDay: 'todos los días',
  weekdays: 'entre semana',
  weekends: 'los fines de semana',
  dayRange: 'de {{first}} a {{last}}',
  days: 'cada {{days}}',
  allDay: 'todo el día',
  hours: 'de {{start}} a {{end}}',
  overnight: 'de {{start}} a {{end}} del día siguiente',
  separator: ', y ',
};
