export const equipment = {
  search: 'Buscar equipos o puertas',
  noSelection: {
    title: 'Ningún equipo seleccionado',
    message: 'Elija un dispositivo para ver su estado y a qué da servicio.',
  },
  sections: {
    attention: 'Requiere atención',
    controllers: 'Controladores',
    video: 'Vídeo',
    other: 'Intrusión y correo',
  },
  types: {
    controller: 'Controlador',
    panel: 'Central de intrusión',
    recorder: 'Grabador de vídeo',
    camera: 'Cámara',
    mailServer: 'Servidor de correo',
  },
  states: {
    online: 'En línea',
    offline: 'Sin conexión',
    fault: 'Fallo',
    unknown: 'Desconocido',
    notConfigured: 'Sin configurar',
  },
  since: 'Desde {{time}}',
  serves: 'Da servicio a',
  number: '{{count, number}}',
  cardCount_one: '{{count, number}} tarjeta',
  cardCount_other: '{{count, number}} tarjetas',
  pending_one: '{{count, number}} cambio de tarjeta pendiente',
  pending_other: '{{count, number}} cambios de tarjetas pendientes',
  failed_one: '{{count, number}} tarjeta fallida',
  failed_other: '{{count, number}} tarjetas fallidas',
  reloading: 'Recargando sus tarjetas',
  clock: {
    exact: 'En hora',
    ahead: '{{seconds, number}} s de adelanto',
    behind: '{{seconds, number}} s de retraso',
  },
  details: {
    title: 'Tarjetas y reloj',
    pending: 'Cambios pendientes',
    failed: 'Tarjetas fallidas',
    memory: 'Memoria de tarjetas',
    full: 'Llena',
    clock: 'Reloj',
  },
  failures: {
    cardNumberUnsupported: 'Número no admitido',
    pinUnsupported: 'PIN no admitido',
    pinUnreadable: 'PIN ilegible',
    cardMemoryFull: 'Sin espacio para tarjetas',
    scheduleMemoryFull: 'Sin espacio para horarios',
  },
  summary: {
    online_one: '{{count, number}} en línea',
    online_other: 'Los {{count, number}} en línea',
    offline: '{{count, number}} de {{totalCount, number}} sin conexión',
    faults_one: '{{count, number}} fallo',
    faults_other: '{{count, number}} fallos',
    unknown_one: '{{count, number}} desconocido',
    unknown_other: '{{count, number}} desconocidos',
    offlineCameras_one: '{{count, number}} cámara sin conexión',
    offlineCameras_other: '{{count, number}} cámaras sin conexión',
  },
  causes: {
    controllerOffline: {
      title: 'El controlador no responde',
      message:
        'Si tiene corriente, sigue admitiendo las tarjetas que guarda. Los cambios le llegarán al reconectarse. Revise su alimentación y la red.',
    },
    panelOffline: {
      title: 'La central no responde',
      message:
        'Sus alarmas no llegan a Lintel y no se puede armar ni desarmar desde aquí.',
    },
    recorderOffline: {
      title: 'Grabador sin conexión',
      message:
        'No hay vídeo en directo ni clips, y se desconoce el estado de las cámaras. Revise el grabador y sus credenciales.',
    },
    notAdopted: {
      title: 'Aún sin asumir',
      message:
        'Guarda tarjetas de otro sistema, así que Lintel no lo controla. Pida a su instalador que lo asuma.',
    },
    cardsFailed: {
      title: 'No se pudieron guardar algunas tarjetas',
      message:
        'El fallo se indica en Tarjetas. Corrija la causa y guárdelas de nuevo.',
    },
    partitionTrouble: {
      title: 'Partición con avería',
      message:
        'La central responde, pero se desconoce el estado de una partición. Revise la central.',
    },
    notRecording: {
      title: 'No graba',
      message:
        'El grabador no tiene vídeo reciente de esta cámara. Revise su alimentación y la red.',
    },
    mailNotConfigured: {
      title: 'No se envían correos',
      message:
        'Pida a su instalador que añada un servidor de correo para alertas e informes.',
    },
    mailServerUnreachable: {
      title: 'No responde',
      message:
        'No se pueden enviar alertas ni informes. Revise el servidor de correo y la red.',
    },
    mailEncryptionUnavailable: {
      title: 'No ofrece cifrado',
      message:
        'Lintel no envía correos sin cifrado. Pida a su instalador que revise los ajustes.',
    },
    mailCertificateInvalid: {
      title: 'Certificado no fiable',
      message:
        'No se envían correos. Pida a su instalador que revise el certificado.',
    },
    mailLoginRefused: {
      title: 'Credenciales rechazadas',
      message:
        'No se envían correos. Pida a su instalador que revise el usuario y la contraseña.',
    },
    mailConnectionRefused: {
      title: 'Rechaza las conexiones',
      message:
        'No se envían correos. Pida a su instalador que revise el servidor.',
    },
  },
};
