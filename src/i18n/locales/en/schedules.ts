export const schedules = {
  always: 'at all times',
  never: 'at no time',
  everyDay: 'every day',
  weekdays: 'on weekdays',
  weekends: 'on weekends',
  dayRange: 'from {{first}} to {{last}}',
  days: 'every {{days}}',
  allDay: 'all day',
  hours: '{{start}} to {{end}}',
  overnight: '{{start}} to {{end}} the next day',
  separator: ', and ',
};
