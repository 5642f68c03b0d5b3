export const commands = {
  actions: {
    lock: {
      label: 'Bloquear',
      question: '¿Bloquear {{target}}?',
      consequence:
        'Hará falta una tarjeta válida hasta volver al horario. La salida sigue libre.',
      pending: 'Bloqueando…',
      confirmed: 'Bloqueo confirmado',
    },
    unlock: {
      label: 'Desbloquear',
      question: '¿Desbloquear {{target}}?',
      consequence:
        'Cualquiera podrá entrar hasta el bloqueo o la vuelta al horario.',
      pending: 'Abriendo…',
      confirmed: 'Desbloqueo confirmado',
    },
    unlockTimed: {
      label: 'Abrir durante…',
      question: '¿Abrir {{target}}?',
      consequence: 'Cualquiera podrá entrar durante el tiempo elegido.',
      pending: 'Abriendo…',
      confirmed: 'Desbloqueo temporal confirmado',
    },
    unlockMomentary: {
      label: 'Apertura momentánea',
      question: '¿Abrir {{target}} un momento?',
      consequence:
        'Cualquiera podrá entrar unos segundos, como tras una tarjeta válida.',
      pending: 'Abriendo…',
      confirmed: 'Apertura momentánea confirmada',
    },
    returnToSchedule: {
      label: 'Volver al horario',
      question: '¿Devolver {{target}} al horario?',
      consequence: 'El horario vuelve a decidir cuándo hace falta tarjeta.',
      pending: 'Volviendo al horario…',
      confirmed: 'Vuelta al horario confirmada',
    },
    setFree: {
      label: 'Dar acceso libre',
      question: '¿Dar acceso libre a {{target}}?',
      consequence: 'Cualquiera podrá llegar sin tarjeta hasta que lo cambie.',
      pending: 'Dando acceso libre…',
      confirmed: 'Acceso libre confirmado',
    },
    setSecured: {
      label: 'Restringir',
      question: '¿Restringir {{target}}?',
      consequence: 'Hará falta una tarjeta válida hasta que lo cambie.',
      pending: 'Restringiendo…',
      confirmed: 'Restricción confirmada',
    },
    arm: {
      label: 'Armar',
      question: '¿Armar {{target}}?',
      consequence: 'Quien siga dentro hará saltar la alarma.',
      pending: 'Armando…',
      confirmed: 'Armado confirmado',
    },
    disarm: {
      label: 'Desarmar',
      question: '¿Desarmar {{target}}?',
      consequence:
        'Se detiene cualquier alarma y dejan de detectarse intrusiones.',
      pending: 'Desarmando…',
      confirmed: 'Desarmado confirmado',
    },
  },
  failures: {
    unconfirmed: {
      title: 'Orden enviada, estado sin confirmar',
      message: 'Puede haberse aplicado o no. Compruebe el estado actual.',
    },
    notPermitted: {
      title: 'No permitido',
      message: 'No ha cambiado nada. Pida este permiso a su administrador.',
    },
    offline: {
      title: 'Equipo inaccesible',
      message: 'La orden no le ha llegado y no se enviará de nuevo.',
    },
    deadlineExceeded: {
      title: 'La orden llegó tarde',
      message: 'No se ha ejecutado. Envíela de nuevo si aún la necesita.',
    },
    lockdown: {
      title: 'Rechazada por el cierre de emergencia',
      message: 'Un cierre de emergencia mantiene esta sede asegurada.',
    },
    relockUnavailable: {
      title: 'Desbloqueo temporal imposible',
      message:
        'El controlador no aceptó la hora para bloquear por sí solo, así que no se desbloqueó nada.',
    },
    superseded: {
      title: 'Anulada por una orden posterior',
      message: 'No se ha ejecutado.',
    },
    revertedAfterDeadline: {
      title: 'Abrió tarde y se deshizo',
      message:
        'El equipo respondió fuera de plazo, así que el desbloqueo no se mantuvo.',
    },
    revertedByLockdown: {
      title: 'Abrió y el cierre de emergencia lo aseguró',
      message: 'La orden ya estaba en camino cuando empezó el cierre.',
    },
    revertedByCommand: {
      title: 'Abrió y una orden posterior lo anuló',
      message: 'La orden ya estaba en camino, así que desbloqueó un instante.',
    },
    notFound: {
      title: 'Ya no está disponible',
      message: 'Este equipo se ha retirado del servidor. No ha cambiado nada.',
    },
    notWritable: {
      title: 'Rechazado: el servidor no puede guardar',
      message: 'No ha cambiado nada. Mientras tanto, solo funciona el bloqueo.',
    },
    refused: {
      title: 'Orden rechazada',
      message: 'No ha cambiado nada. Si continúa, avise a su administrador.',
    },
  },
  faults: {
    notAdopted: {
      title: 'Controlador sin adoptar',
      message:
        'El controlador aún sigue las tarjetas y los ajustes del sistema anterior. Lintel no puede controlarlo, ni en un cierre de emergencia, hasta que su administrador lo adopte.',
    },
    relockUnavailable: {
      title: 'Desbloqueos temporales no disponibles',
      message:
        'El controlador no aceptó la hora para bloquear por sí solo, así que no hay desbloqueos temporales ni por horario. Avise a su administrador.',
    },
  },
  changed: {
    title: 'Esto acaba de cambiar',
    target: '{{name}} está ahora: {{state}}',
  },
  notices: {
    viewOnly: {
      title: 'Solo consulta',
      message: 'Su cuenta no puede controlar este equipo.',
    },
    offline: {
      title: 'Sin conexión con el servidor',
      message: 'Las órdenes nunca se guardan para después.',
    },
    controllerOffline: {
      title: 'Controlador sin conexión',
      message:
        'No acepta órdenes hasta que vuelva a conectarse. Mantiene su último ajuste, pero termina por sí solo un desbloqueo temporal o por horario.',
    },
    lockdown: {
      title: 'Cierre de emergencia activo',
      message: 'Solo puede desbloquear quien tenga permiso para finalizarlo.',
    },
  },
  duration: {
    label: 'Duración en minutos',
    decrease: 'Un minuto menos',
    increase: 'Un minuto más',
    unit_one: 'minuto',
    unit_other: 'minutos',
    invalid: 'Introduzca de {{min}} a {{max}} minutos.',
    consequences: {
      lock: 'Cualquiera podrá entrar hasta las {{time}}. Después vuelve el bloqueo anterior.',
      schedule:
        'Cualquiera podrá entrar hasta las {{time}}. Después vuelve el horario.',
      mixed:
        'Cualquiera podrá entrar hasta las {{time}}. Después cada puerta vuelve a su bloqueo anterior o, si no lo tenía, a su horario.',
    },
    confirm_one: 'Abrir durante {{count}} minuto',
    confirm_other: 'Abrir durante {{count}} minutos',
  },
  summary: '{{result}}: {{target}}',
  notRecorded: '{{summary}}. Aún sin registrar.',
  confirmedCount:
    'Confirmado: {{confirmedCount, number}} de {{totalCount, number}}',
  overridden: 'En manual',
  dismiss: 'Descartar',
};
