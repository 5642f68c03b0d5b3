export const plan = {
  title: 'Horario',
  today: 'hoy',
  tomorrow: 'mañana',
  onWeekday: 'el {{day}}',
  onDate: 'el {{day}}',
  dayAndTime: '{{day}} a las {{time}}',
  door: {
    open: 'Se desbloquea {{time}}',
    controlled: 'Se bloquea {{time}}',
  },
  floor: {
    open: 'Acceso libre {{time}}',
    controlled: 'Pide tarjeta {{time}}',
  },
  awaitingCard: 'Se desbloquea con la primera tarjeta',
  awaitingCardUntil:
    'Se desbloquea con la primera tarjeta; el horario termina {{time}}',
  awaitingCardFrom: 'Espera la primera tarjeta {{time}}',
  closedDay: '{{change}}; cerrado {{day}}',
  closedDays: '{{change}}; cerrado: {{days}}',
  lockedDown: 'Suspendido durante el cierre de emergencia',
  overridden: 'Suspendido en modo manual',
};
