export const reports = {
  newReport: 'Nuevo informe',
  type: 'Tipo de informe',
  types: {
    cardList: 'Lista de tarjetas',
    doorEvents: 'Eventos de puertas',
    accessLevelMembers: 'Miembros por nivel',
    doorAccess: 'Quién tiene acceso',
    alarmHistory: 'Historial de alarmas',
    auditTrail: 'Registro de auditoría',
    unusedCards: 'Tarjetas sin usar',
    summary: 'Resumen',
  },
  typeHints: {
    unusedCards:
      'Enumera las tarjetas activas que no abrieron ninguna puerta ni planta en este periodo.',
    summary:
      'Una página: entradas por día, entradas fuera de horario, denegaciones, alarmas y caídas.',
  },
  scope: {
    allEventTypes: 'Todos los tipos de evento',
    allDoors: 'Todas las puertas',
    allCardholders: 'Todos los titulares',
    door: 'Puerta',
    floor: 'Planta',
    cardholder: 'Titular',
    unknown: {
      title: 'Puerta o titular no encontrado',
      message:
        'Puede que se haya eliminado. Elija otra opción o quítelo del informe.',
    },
  },
  format: 'Formato',
  cardRangeHint:
    'Incluye cada tarjeta tal como estaba en este periodo, con el inicio y el fin de ese estado.',
  accessRangeHint:
    'Incluye a quienes tenían acceso en este periodo. Elija Hoy para ver el estado actual.',
  frequencies: {daily: 'Diario', weekly: 'Semanal', monthly: 'Mensual'},
  schedules: {
    title: 'Informes periódicos',
    singularTitle: 'Informe periódico',
    repeat: 'Repetición',
    options: {
      once: 'Una vez',
      daily: 'Diario',
      weekly: 'Semanal',
      monthly: 'Mensual',
    },
    edit: 'Editar informe periódico',
    save: 'Guardar informe periódico',
    saved: 'Informe periódico guardado',
    rules: {
      daily: 'Se envía cada día a las {{time}}, con el día anterior.',
      weekly: 'Se envía cada lunes a las {{time}}, con la semana anterior.',
      monthly: 'Se envía el día 1 a las {{time}}, con el mes anterior.',
    },
    firstRun: 'El primero sale el {{date}} (periodo: {{period}}).',
    next: {
      today: 'Envío hoy',
      tomorrow: 'Envío mañana',
      weekday: 'Envío el {{weekday}}',
      date: 'Envío el {{date}}',
    },
    states: {active: 'Activo', paused: 'En pausa', failed: 'Fallido'},
    lastRunFailed: 'El último informe falló',
    pausedNote:
      'No se envía nada hasta que lo reanude. Los periodos intermedios se omiten.',
    lastRun: 'Último informe',
    nextRun: 'Próximo informe',
    nextPeriod: 'Abarca',
    owner: 'Propietario',
    pause: 'Pausar',
    resume: 'Reanudar',
    tooMany: {
      title: 'Demasiados informes periódicos',
      message: 'Puede tener 20. Elimine uno que ya no necesite.',
    },
    conflict: {
      title: 'Otra persona modificó este informe periódico',
      message: 'Así está guardado ahora.',
    },
    deletion: {
      label: 'Eliminar informe periódico',
      title: '¿Eliminar este informe periódico?',
      message:
        'Sus destinatarios dejarán de recibirlo. Los ya enviados siguen en los informes recientes.',
      done: 'Informe periódico eliminado',
    },
  },
  recipients: {
    label: 'Destinatarios',
    usage: '{{recipientCount}} de {{maxCount}}',
    placeholder: 'Direcciones de correo',
    addAnother: 'Añadir otra',
    correct: 'Dirección no válida {{address}}, editar',
  },
  send: 'Enviar informe',
  queued: 'Informe en cola',
  queuedInPart:
    'Informe en cola desde el {{date}}, cuando empieza el historial',
  noPermittedType:
    'Un informe requiere permiso para ver sus tarjetas, sus eventos o el registro de auditoría. Consulte a su administrador.',
  errors: {
    rangeTooLong: 'El periodo no puede superar los 366 días.',
    recipientRequired: 'Añada al menos un destinatario.',
    recipientInvalid: 'Una dirección no es válida. Corríjala o bórrela.',
    tooManyRecipients: 'Un informe admite 10 destinatarios como máximo.',
  },
  tooLarge: {
    title: 'Más de {{maxRowCount, number}} filas',
    pdfMessage:
      'Es demasiado para un PDF. Elija CSV o XLSX, o un periodo más corto.',
    message: 'Es demasiado para un solo archivo. Elija un periodo más corto.',
  },
  recent: 'Informes recientes',
  showOlder: 'Mostrar anteriores',
  empty: {
    title: 'Aún no hay informes',
    message: 'Envíe uno y sígalo aquí. Su archivo se conserva 7 días.',
  },
  statuses: {
    queued: 'En cola',
    running: 'En curso',
    sent: 'Enviado',
    failed: 'Fallido',
  },
  failures: {
    mailNotConfigured: {
      title: 'Correo sin configurar',
      message:
        'Guarde o comparta el archivo y pida a su administrador que añada un servidor de correo.',
    },
    mailServerUnreachable: {
      title: 'Servidor de correo inaccesible',
      message: 'Reenvíelo más tarde o guarde el archivo.',
    },
    mailEncryptionUnavailable: {
      title: 'El servidor de correo no ofrece cifrado',
      message:
        'No se envió nada. Pida a su administrador que revise la configuración del correo. Aún puede guardar el archivo.',
    },
    mailCertificateInvalid: {
      title: 'Certificado del correo no confiable',
      message:
        'No se envió nada. Pida a su administrador que revise el certificado. Aún puede guardar el archivo.',
    },
    mailLoginRefused: {
      title: 'El correo rechazó el acceso',
      message:
        'Pida a su administrador que revise la cuenta de correo. Aún puede guardar el archivo.',
    },
    messageRefused: {
      title: 'El correo rechazó el mensaje',
      message:
        'Reenvíelo más tarde o guarde el archivo. Si se repite, avise a su administrador.',
    },
    recipientsRefused: {
      title: 'Destinatarios rechazados',
      message: 'Nadie lo recibió. Revise las direcciones.',
    },
    partlyDelivered: {
      title: 'Algunos destinatarios rechazados',
      message:
        'Se envió a los demás. Al reenviarlo, solo irá a las direcciones rechazadas.',
    },
    fileTooLarge: {
      title: 'Demasiado grande para enviarlo',
      message: 'Guarde o comparta el archivo, o elija un periodo más corto.',
    },
    renderingFailed: {
      title: 'No se pudo crear el archivo',
      message: 'Reenvíelo. Si se repite, avise a su administrador.',
    },
    ownerDisabled: {
      title: 'La cuenta del propietario está desactivada',
      message:
        'No se envió nada. Un informe periódico usa los permisos de su propietario: active la cuenta o cree el informe de nuevo con la suya.',
    },
    ownerNotPermitted: {
      title: 'El propietario ya no tiene el permiso',
      message:
        'No se envió nada. Pida a su administrador que restablezca el permiso o elimine el informe periódico.',
    },
    scopeUnavailable: {
      title: 'Puerta o titular ya no disponible',
      message:
        'No se envió nada. Se eliminó o ya no está en una sede del propietario.',
    },
    tooManyRows: {
      title: 'Demasiadas filas para un archivo',
      message:
        'No se envió nada. Elija un periodo más corto, o CSV o XLSX en lugar de PDF.',
    },
    periodNotCovered: {
      title: 'No hay registros de este periodo',
      message:
        'No se envió nada. Los registros del servidor empiezan después de este periodo.',
    },
    interrupted: {
      title: 'Interrumpido en el servidor',
      message:
        'Puede que el correo no se haya enviado. Pregunte a un destinatario o reenvíelo.',
    },
  },
  job: {
    title: 'Informe',
    sentTo_one: 'Correo enviado a {{count}} destinatario',
    sentTo_other: 'Correo enviado a {{count}} destinatarios',
    inProgress:
      'El correo se enviará cuando el archivo esté listo. Puede salir de esta pantalla.',
    period: 'Periodo',
    requested: 'Solicitado',
    rowCount_one: '{{count, number}} fila',
    rowCount_other: '{{count, number}} filas',
    refusedAddress: '{{address}} (rechazada)',
    file: 'Archivo',
    fileExpired: 'Eliminado a los 7 días',
    kilobytes: '{{size, number}} kB',
    megabytes: '{{size, number}} MB',
    keptUntil: 'Disponible hasta el {{date}}',
    save: 'Guardar archivo',
    share: 'Compartir archivo',
    saved: 'Archivo guardado',
    exportFailed: {
      title: 'No se pudo exportar el archivo',
      message:
        'Compruebe la conexión y el espacio libre, y vuelva a intentarlo.',
    },
    edit: 'Editar una copia',
    sendAgain: 'Reenviar',
  },
};
