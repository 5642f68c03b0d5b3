export const plan = {
  title: 'Hours',
  today: 'today',
  tomorrow: 'tomorrow',
  onWeekday: '{{day}}',
  onDate: '{{day}}',
  dayAndTime: '{{day}} {{time}}',
  door: {
    open: 'Unlocks {{time}}',
    controlled: 'Locks {{time}}',
  },
  floor: {
    open: 'Free from {{time}}',
    controlled: 'Needs a card from {{time}}',
  },
  awaitingCard: 'Unlocks with the first card',
  awaitingCardUntil: 'Unlocks with the first card before {{time}}',
  awaitingCardFrom: 'Waits for the first card from {{time}}',
  closedDay: '{{change}}; closed {{day}}',
  closedDays: '{{change}}; closed {{days}}',
  lockedDown: 'Suspended during the lockdown',
  overridden: 'Suspended while overridden',
};
