export const cardProfile = {
  opens: 'Abre',
  lastSeen: 'Último acceso',
  details: 'Detalles',
  noDoors: 'Ninguna puerta en sus sedes',
  enlargePhoto: 'Ampliar la foto',
  optional: 'Opcional',
  startOfDay: 'Inicio del día',
  endOfDay: 'Fin del día',
  reason: 'Motivo (opcional)',
  suspensionReason: 'Motivo de la suspensión',
  staysExpired:
    'Ya ha caducado, así que no abre ninguna puerta hasta que la prorrogue.',
  outdated: 'Cierre esto y revise la tarjeta antes de volver a intentarlo.',
  sameName: '{{name}} ya tiene una tarjeta',
  unsynced_one: '{{count}} puerta no tiene el último cambio',
  unsynced_other: '{{count}} puertas no tienen el último cambio',
  unsyncedMessage:
    '{{names}}. Una puerta sin conexión lo recibe al reconectarse.',
  lookup: {
    title: 'Buscar a una persona',
    message:
      'Escriba un nombre o un número de tarjeta para ver la foto y lo que abre.',
  },
  enroll: {
    title: 'Dar de alta esta tarjeta',
    subtitle: 'Asignar este número a una persona',
  },
  validity: {
    unlimited: 'Sin caducidad',
    until: 'Hasta el {{end}}',
    period: 'Del {{start}} al {{end}}',
    expiresToday: 'Caduca hoy',
    expiresOn: 'Caduca el {{date}}',
  },
  usage: {
    never: 'Nunca usada',
    today: 'Usada hoy',
    yesterday: 'Usada ayer',
    onDate: 'Usada el {{date}}',
    unused: 'Sin uso desde hace {{dayCount}} días',
  },
  actions: {
    suspended: 'Suspender',
    active: 'Activar',
    lost: 'Perdida',
    lend: 'Prestar',
    endLoan: 'Finalizar préstamo',
    replace: 'Sustituir',
    found: 'Tarjeta encontrada',
  },
  stateChanges: {
    suspended: {
      title: '¿Suspender la tarjeta de {{name}}?',
      message:
        'La tarjeta {{number}} no abre ninguna puerta hasta que la active de nuevo.',
      confirm: 'Suspender tarjeta',
      done: 'Tarjeta suspendida. Enviando el cambio a las puertas.',
    },
    active: {
      title: '¿Activar la tarjeta de {{name}}?',
      message: 'Termina la suspensión de la tarjeta {{number}}.',
      confirm: 'Activar tarjeta',
      done: 'Tarjeta activada. Enviando el cambio a las puertas.',
    },
    lost: {
      title: '¿Dar por perdida la tarjeta de {{name}}?',
      message:
        'La tarjeta {{number}} deja de abrir puertas. Después podrá sustituirla.',
      confirm: 'Dar por perdida',
      done: 'Tarjeta dada por perdida. Enviando el cambio a las puertas.',
    },
  },
  loan: {
    title: 'Prestar una tarjeta de repuesto',
    message:
      'La de repuesto recibe el acceso y el PIN de {{name}}. La tarjeta {{number}} queda en pausa hasta el fin del préstamo.',
    number: 'Número de la de repuesto',
    until: 'Hasta',
    endInvalid: 'Elija un momento en los próximos 31 días',
    confirm: 'Prestar tarjeta',
    done: 'Tarjeta {{number}} prestada',
    pill: 'Con repuesto',
    active: 'Tarjeta de repuesto {{number}}, fin: {{end}}',
    tonight: 'medianoche',
    paused: 'La tarjeta {{number}} queda en pausa hasta entonces.',
    revokedToo: 'La de repuesto {{number}} también deja de funcionar.',
    endTitle: '¿Finalizar el préstamo de la tarjeta {{number}}?',
    endMessage:
      'La de repuesto deja de abrir puertas y la tarjeta {{number}} deja de estar en pausa.',
    ended: 'Préstamo finalizado',
  },
  number: {
    placeholder: '1200345 o 12-345',
    result: 'Los lectores la leen como {{number}}',
  },
  reader: {
    title: 'Leer en una puerta',
    choose: 'Elija el lector más cercano.',
    message:
      'Acerque la tarjeta nueva al lector. Se ignora una tarjeta ya dada de alta.',
    waiting: 'Esperando una tarjeta…',
    change: 'Elegir otra puerta',
    done: 'Tarjeta {{number}} leída',
  },
};
