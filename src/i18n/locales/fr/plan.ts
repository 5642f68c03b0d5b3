export const plan = {
  title: 'Horaires',
  today: 'aujourd’hui',
  tomorrow: 'demain',
  onWeekday: '{{day}}',
  onDate: 'le {{day}}',
  dayAndTime: '{{day}} à {{time}}',
  door: {
    open: 'Se déverrouille {{time}}',
    controlled: 'Se verrouille {{time}}',
  },
  floor: {
    open: 'Accès libre {{time}}',
    controlled: 'Badge requis {{time}}',
  },
  awaitingCard: 'Se déverrouille au premier badge',
  awaitingCardUntil:
    'Se déverrouille au premier badge ; l’horaire finit {{time}}',
  awaitingCardFrom: 'Attend le premier badge {{time}}',
  closedDay: '{{change}} ; fermé {{day}}',
  closedDays: '{{change}} ; fermé : {{days}}',
  lockedDown: 'Suspendu pendant le confinement',
  overridden: 'Suspendu pendant la dérogation',
};
