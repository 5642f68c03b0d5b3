export const rollCall = {
  title: 'Recuento',
  recordTitle: 'Registro del recuento',
  limitation:
    'Lintel solo sabe quién pasó su tarjeta. No ve quién entró sin ella ni quién se ha ido.',
  missingCount_one: '{{count, number}} sin localizar',
  missingCount_other: '{{count, number}} sin localizar',
  allListedSafe: 'Lista completa',
  nobodyListed: 'Lista vacía',
  safeOfTotal: '{{safeCount, number}} de {{personCount, number}} a salvo',
  badgedSince: 'Solo quienes pasaron su tarjeta desde: {{time}}',
  startedAt: 'Inicio: {{time}}',
  startedBy: 'Iniciado por {{name}} · {{time}}',
  endedBy: 'Finalizado por {{name}} · {{time}}',
  hasEnded: 'Este recuento ha finalizado',
  addedBy: 'Añadido por {{name}}',
  noEntry: 'Sin entrada registrada',
  search: 'Buscar personas',
  shortHours: '{{hourCount}} h',
  hoursBeforeStart: '{{hourCount}} horas antes del inicio',
  extend: 'Ampliar el periodo',
  markFailed:
    'Sin confirmar para {{name}}. Revise la lista e inténtelo de nuevo.',
  rowMoved:
    'No se marcó a nadie, porque la lista acababa de moverse. Toque de nuevo.',
  statuses: {
    missing: 'Sin localizar',
    safe: 'A salvo',
    reentered: 'Ha vuelto a entrar',
  },
  views: {
    missing: 'Sin localizar {{personCount, number}}',
    safe: 'A salvo {{personCount, number}}',
  },
  markSafe: {
    label: 'Marcar',
    person: 'Marcar a salvo: {{name}}',
  },
  undo: {
    label: 'Deshacer',
    person: 'Deshacer: {{name}} está sin localizar',
  },
  start: {
    question: '¿Iniciar un recuento?',
    period: 'En las últimas',
    atSite: 'Iniciar en {{site}}',
    open: 'Abrir el recuento de {{site}}',
    offline: {
      title: 'Para iniciarlo hace falta conexión',
      message:
        'Eventos muestra los últimos accesos que recibió este dispositivo.',
    },
  },
  outdated: {
    title: 'Esta lista no está al día',
    message:
      'Este dispositivo tiene {{loadedCount, number}} de {{personCount, number}} personas. Lintel sigue intentándolo.',
  },
  stale: {
    title: 'Este recuento empezó hace más de una hora',
    message:
      'Sus marcas pueden estar desfasadas. Para una nueva evacuación, finalícelo e inicie otro.',
  },
  offlineDoors: {
    title: 'Puede faltar alguien en la lista',
    running:
      'Sin contacto con {{doors}}. Sus accesos se añadirán cuando vuelva.',
    ended: 'Al finalizar no había contacto con {{doors}}.',
  },
  empty: {
    missing: {
      title: 'No falta nadie de la lista',
      message:
        'Pregunte por las visitas y por quien entró sin pasar la tarjeta.',
    },
    safe: {
      title: 'Nadie está marcado a salvo',
      message:
        'Aquí aparece quien se marca o pasa su tarjeta en un punto de reunión.',
    },
    search: {
      title: 'No está en la lista',
      message: 'Revise la ortografía. Quien no pasó su tarjeta no figura.',
    },
  },
  add: {
    title: 'Añadir a alguien',
    message: 'Para una visita o alguien que entró sin pasar la tarjeta.',
    name: 'Nombre',
    nameRequired: 'Escriba un nombre.',
    safe: 'Añadir a salvo',
    missing: 'Añadir sin localizar',
    done: {
      safe: '{{name}}: se añadió a salvo',
      missing: '{{name}}: se añadió sin localizar',
    },
  },
  remove: {
    label: 'Quitar de la lista',
    person: 'Quitar a {{name}}',
    question: '¿Quitar a {{name}} de la lista?',
    consequence:
      'Lo añadió {{name}}. Quite solo un error o un duplicado: nadie buscará a esta persona.',
  },
  end: {
    label: 'Finalizar el recuento',
    question: '¿Finalizar el recuento de {{site}}?',
    consequence:
      'Finaliza para todos los operadores. La lista se conserva y ya no se puede cambiar.',
    withMissing_one: 'Finalizar con {{count, number}} persona sin localizar',
    withMissing_other: 'Finalizar con {{count, number}} personas sin localizar',
    changed: {
      title: 'Ahora faltan más personas',
      message: 'El recuento sigue en curso. Revise antes la lista.',
    },
  },
  export: {
    title: 'Exportar la lista',
    message:
      'Primero figuran las personas sin localizar, con su última puerta.',
    format: 'Formato',
    share: 'Compartir',
    save: 'Guardar en el dispositivo',
    saved: 'Recuento guardado',
    failed: 'No se pudo exportar la lista. Inténtelo de nuevo.',
  },
  history: {
    title: 'Recuentos anteriores',
    empty: {
      title: 'Aún no hay recuentos',
      message: 'Cada recuento que finaliza deja aquí su registro.',
    },
  },
};
