export const accessCheck = {
  title: 'Comprobar acceso',
  prompt: {
    title: '¿Se abre?',
    message: 'Elija una tarjeta y una puerta para ver si se abre, y por qué.',
  },
  granted: 'Se abre',
  denied: 'No se abre',
  unlocked: {
    title: 'Acceso libre',
    schedule:
      'Un horario desbloquea {{doorName}} a esta hora. La tarjeta sola sería rechazada. {{reason}}',
    calendar:
      'Una entrada del calendario desbloquea {{doorName}} a esta hora. La tarjeta sola sería rechazada. {{reason}}',
    override:
      'Un operador ha desbloqueado {{doorName}}. La tarjeta sola sería rechazada. {{reason}}',
  },
  reasons: {
    granted: '{{levelName}} da acceso a {{doorName}} {{hours}}.',
    outsideOnlySchedule:
      '{{levelName}} da acceso a {{doorName}} solo {{hours}}.',
    outsideSchedule:
      'Ningún nivel de la tarjeta da acceso a {{doorName}} a esta hora.',
    noAccessLevel:
      'La tarjeta no tiene ningún nivel de acceso que incluya {{doorName}}.',
    closedDay:
      'Cerrado: {{closureName}}. El horario de la tarjeta en {{doorName}} no se aplica los días de cierre.',
    lockdown:
      'La sede está en cierre de emergencia y solo los niveles de intervención abren {{doorName}}.',
    pinMissing: '{{doorName}} exige un PIN y la tarjeta no tiene ninguno.',
    cardPaused:
      'La tarjeta {{cardNumber}} está en pausa mientras su titular tiene una de repuesto.',
    cardSuspended: 'La tarjeta {{cardNumber}} está suspendida.',
    cardLost: 'La tarjeta {{cardNumber}} se declaró perdida.',
    unknownCard: 'El número {{cardNumber}} ya no pertenece a este titular.',
    cardExpired: 'La tarjeta está marcada como caducada.',
    expiredOn: 'El último día de validez de la tarjeta es el {{date}}.',
    cardNotYetValid: 'La tarjeta no es válida antes del {{date}}.',
    other: 'La tarjeta se rechaza por otro motivo.',
  },
  notSynced: {
    title: 'La puerta puede decidir otra cosa',
    message:
      'Algunas puertas aún no tienen los últimos cambios de esta tarjeta.',
  },
  viewCard: 'Ver tarjeta',
  chooseCard: 'Elegir una tarjeta',
  chooseDoor: 'Elegir una puerta o planta',
  searchDoors: 'Buscar puertas y plantas',
  currentTime: 'Ahora',
  useCurrentTime: 'Usar la hora actual',
  date: 'Fecha',
  time: 'Hora',
  note: 'La respuesta usa la tarjeta y sus niveles tal como están hoy. Supone que se introduce el PIN correcto.',
  grants: 'Niveles de la tarjeta aquí',
  otherGrants: 'Niveles que lo permitirían',
  inactive: {closedDay: 'Día de cierre', lockdown: 'Emergencia'},
  inHours: 'En horario',
  outsideHours: 'Fuera de horario',
};
