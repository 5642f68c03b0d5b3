export const accessHolders = {
  title: 'Quién tiene acceso',
  pastTitle: 'Quién tenía acceso',
  linkHint: 'Personas, niveles y horarios',
  chooseFloor: 'Elegir una planta',
  now: 'Ahora',
  period: 'Periodo pasado',
  applyPeriod: 'Ver quién tenía acceso',
  showNow: 'Ver quién tiene acceso ahora',
  count_one: '{{count, number}} persona',
  count_other: '{{count, number}} personas',
  partialCount_one: 'Más de {{count, number}} persona',
  partialCount_other: 'Más de {{count, number}} personas',
  since: 'Desde el {{start}}',
  until: 'Hasta el {{end}}',
  lastEntry: 'Última entrada: {{day}}, {{time}}',
  noEntry: 'Ninguna entrada registrada',
  deleted: 'Tarjeta eliminada',
  report: 'Crear un informe',
  partlyCovered: 'El historial solo cubre esta parte del periodo.',
  empty: {
    title: 'Nadie tiene acceso',
    message: 'Añada este acceso a un nivel que tenga tarjetas válidas.',
  },
  emptyPeriod: {
    title: 'Nadie tenía acceso',
    message:
      'Ninguna tarjeta válida tenía un nivel para este acceso en este periodo.',
  },
  beforeHistory: {
    title: 'No hay historial de este periodo',
    message: 'El historial empieza el {{date}}. Elija un periodo posterior.',
  },
  picker: {
    label: 'Titulares que mostrar',
    current: 'Actuales',
    deleted: 'Eliminados',
    deletedOn: 'Eliminado el {{date}}',
    empty: {
      title: 'No hay titulares eliminados',
      message: 'El titular de una tarjeta eliminada aparece aquí.',
    },
  },
};
