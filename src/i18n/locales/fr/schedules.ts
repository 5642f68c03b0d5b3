export const schedules = {
  always: 'à toute heure',
  never: 'à aucun moment',
  everyDay: 'tous les jours',
  weekdays: 'en semaine',
  weekends: 'le week-end',
  dayRange: 'du {{first}} au {{last}}',
  days: 'chaque {{days}}',
  allDay: 'toute la journée',
  hours: 'de {{start}} à {{end}}',
  overnight: 'de {{start}} à {{end}} le lendemain',
  separator: ', et ',
};
