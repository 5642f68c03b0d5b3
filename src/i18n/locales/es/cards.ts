export const cards = {
  title: 'Tarjetas',
  search: 'Nombre o número de tarjeta',
  add: 'Añadir tarjeta',
  import: 'Importar tarjetas',
  count_one: '{{count, number}} tarjeta',
  count_other: '{{count, number}} tarjetas',
  cappedCount: 'Más de {{count, number}} tarjetas',
  offlineIncomplete:
    'Sin conexión, solo se muestran y buscan las tarjetas guardadas en este dispositivo.',
  empty: {
    title: 'Aún no hay tarjetas: cree una.',
    message:
      'Una tarjeta da a una persona acceso a las puertas y plantas que usted elija.',
    action: 'Crear tarjeta',
  },
  withoutPhoto: 'Sin foto',
  noMatches: {
    filtered: 'Ninguna tarjeta coincide con el filtro',
    withoutPhoto: 'Todas las tarjetas tienen foto',
    showAll: 'Ver todas las tarjetas',
  },
  noSelection: {
    title: 'Seleccione una tarjeta',
    message: 'Verá su titular, sus niveles de acceso y su historial.',
  },
  states: {
    active: 'Activa',
    notYetValid: 'Próxima',
    suspended: 'Suspendida',
    lost: 'Perdida',
    expired: 'Caducada',
  },
  startsOn: 'Desde el {{date}}',
  newTitle: 'Nueva tarjeta',
  editTitle: 'Editar tarjeta',
  viewTitle: 'Tarjeta',
  namePlaceholder: 'Titular',
  numberLabel: 'Tarjeta {{number}}',
  noNumber: 'Sin número',
  fields: {
    firstName: 'Nombre',
    lastName: 'Apellidos',
    number: 'Número de tarjeta',
    state: 'Estado',
    validFrom: 'Válida desde',
    expiresOn: 'Caduca',
    validFromTime: 'Hora de inicio',
    expiryTime: 'Hora de fin',
    department: 'Departamento',
    email: 'Correo electrónico',
    notes: 'Notas',
    accessLevelIds: 'Niveles de acceso',
  },
  validNow: 'Ahora',
  neverExpires: 'Nunca',
  pastExpiry: 'Esta fecha ya pasó: la tarjeta no abre ninguna puerta.',
  useNextNumber: 'Usar el siguiente: {{number}}',
  levels: {
    add: 'Añadir',
    addLabel: 'Añadir nivel de acceso',
    search: 'Buscar niveles de acceso',
    none: 'Sin nivel de acceso, la tarjeta no abre ninguna puerta.',
    unknown: 'Nivel no disponible',
    notPermitted: 'Cambiar los niveles de acceso requiere otro permiso.',
    empty: {
      title: 'Aún no hay niveles de acceso',
      message: 'Guarde la tarjeta ahora y asigne un nivel cuando exista uno.',
    },
    noLevels: 'Ninguno',
  },
  pin: {
    label: 'PIN',
    optional: 'PIN (opcional)',
    new: 'Nuevo PIN',
    format: 'De 4 a 6 dígitos',
    isSet: 'Definido',
    isNotSet: 'Ninguno',
    keptHint: 'Hay un PIN definido. Déjelo vacío para conservarlo.',
    removedHint: 'El PIN se quitará al guardar.',
    remove: 'Quitar PIN',
    keep: 'Conservar PIN',
  },
  save: 'Guardar tarjeta',
  saveAndAddNext: 'Guardar y seguir',
  saved: 'Tarjeta de {{name}} guardada',
  photoFailure: {
    title: 'Tarjeta guardada, pero no su foto',
    unconfirmed: 'Tarjeta guardada, foto sin confirmar',
    rejected: 'El servidor no pudo usar esta imagen. Tome otra.',
    retry: 'Reintentar la foto',
  },
  errors: {
    firstNameRequired: 'Escriba el nombre',
    lastNameRequired: 'Escriba los apellidos',
    nameTooLong: 'Máximo 50 caracteres',
    numberInvalid: 'Escriba de 1 a 20 dígitos',
    numberInUse: 'Número de tarjeta en uso',
    numberReportedLost: 'Este número es de una tarjeta declarada perdida',
    expiryBeforeStart:
      'La caducidad no puede ser anterior al inicio de validez',
    pinUnsupported:
      'Las puertas no pueden usar este PIN. Elija uno que no sea solo de ceros.',
    departmentTooLong: 'Use 100 caracteres como máximo',
    emailInvalid: 'Escriba una dirección de correo',
    notesTooLong: 'Use 1000 caracteres como máximo',
    endBeforeStart: 'La hora de fin debe ser posterior a la de inicio',
    facilityCodeInvalid: 'El código de sitio llega a 255, y su número a 65535',
    pinInvalid: 'Escriba de 4 a 6 dígitos',
    tooManyLevels: 'Máximo 100 niveles',
    levelDeleted:
      'Se eliminó uno de estos niveles. Quítelo y vuelva a guardar.',
  },
  sync: {
    synced: {title: 'Las puertas tienen la versión guardada'},
    pending: {
      title: 'Sincronización pendiente',
      message:
        'Algunas puertas aún no tienen el último cambio. Una puerta sin conexión lo recibirá al reconectarse.',
    },
    failed: {
      title: 'Error de sincronización',
      message: '{{reason}} Al guardar la tarjeta se reintenta.',
    },
    reasons: {
      cardNumberUnsupported:
        '{{controllerName}} no acepta este número de tarjeta.',
      pinUnsupported: '{{controllerName}} no acepta este PIN.',
      pinUnreadable: 'No se puede leer el PIN guardado. Defina uno nuevo.',
      cardMemoryFull: '{{controllerName}} no tiene espacio para más tarjetas.',
      scheduleMemoryFull:
        '{{controllerName}} no tiene espacio para más horarios.',
    },
  },
  conflict: {
    title: 'Otra persona cambió esta tarjeta',
    message:
      'Al combinar se conservan los cambios de la otra persona, salvo en los campos que usted también cambió.',
    photo: 'Foto',
    changed: 'Cambio',
    removed: 'Eliminación',
    stateDropped:
      'La tarjeta {{number}} sigue como «{{theirState}}». Al combinar no se aplica su elección «{{yourState}}».',
    theirValue: 'Otra persona: {{value}}',
    yourValue: 'Usted: {{value}}',
  },
  actions: {
    title: 'Más',
    history: 'Historial',
    historyHint: 'Eventos y cambios recientes',
    accessCheck: 'Comprobar acceso',
    accessCheckHint: 'Si abre una puerta y por qué',
  },
  replace: {
    offer: 'Entregar una tarjeta nueva',
    title: 'Sustituir tarjeta perdida',
    hint: 'Número nuevo, mismos accesos',
    message:
      'La tarjeta {{number}} dejará de abrir puertas. {{name}} conserva la foto, los niveles de acceso, el PIN y el historial.',
    number: 'Nuevo número de tarjeta',
    keepsState: 'La tarjeta nueva también quedará como «{{state}}».',
    confirm: 'Sustituir tarjeta',
    conflict: 'Revise la tarjeta y vuelva a sustituirla.',
    outdated:
      'Su número es ahora {{number}}. Cierre y compruebe la tarjeta antes de sustituirla.',
    done: 'Tarjeta sustituida. El nuevo número es {{number}}.',
  },
  lost: {
    title: 'La tarjeta {{number}} consta como perdida',
    byHolder: '{{name}} perdió la tarjeta {{number}}',
    blocked: 'El número sigue bloqueado hasta que se encuentre la tarjeta.',
    holderDeleted:
      'Este titular se eliminó. El número sigue bloqueado hasta que se encuentre la tarjeta.',
  },
  found: {
    action: 'Tarjeta encontrada',
    hint: 'Desbloquear la tarjeta perdida {{number}}',
    title: '¿Se ha encontrado la tarjeta {{number}}?',
    restoresCard:
      'Confirme solo si vuelve a estar en buenas manos. Vuelve al estado «{{state}}».',
    freesNumber:
      'Confirme solo si la ha recuperado. Su número podrá asignarse de nuevo, y hasta entonces no abre ninguna puerta.',
    done: 'La tarjeta {{number}} ya no consta como perdida',
  },
  revocations: {
    count_one: '{{count, number}} tarjeta revocada aún puede abrir puertas',
    count_other:
      '{{count, number}} tarjetas revocadas aún pueden abrir puertas',
    cappedCount:
      'Más de {{count, number}} tarjetas revocadas aún pueden abrir puertas',
    title: 'Revocaciones pendientes',
    message:
      'Estas puertas no han recibido el cambio. Una puerta sin conexión lo recibe al reconectarse.',
    showMore: 'Mostrar más',
    none: 'Todas las puertas han recibido sus revocaciones',
  },
  delete: {
    action: 'Eliminar tarjeta',
    title: '¿Eliminar la tarjeta de {{name}}?',
    message:
      'La tarjeta {{number}} dejará de abrir puertas y se borrará su foto. No se puede deshacer.',
    doneWithAccess: 'Tarjeta eliminada. Enviando el cambio a las puertas.',
    done: 'Tarjeta eliminada',
  },
};
