export const operators = {
  operator: 'Operador',
  newTitle: 'Nuevo operador',
  add: 'Añadir operador',
  create: 'Crear operador',
  save: 'Guardar operador',
  saved: 'Cambios guardados para {{name}}',
  search: 'Buscar nombre o usuario',
  noSelection: {
    title: 'Seleccione un operador',
    message: 'Cambie roles y sedes, o restablezca una contraseña.',
  },
  states: {
    active: 'Activo',
    locked: 'Bloqueado',
    disabled: 'Desactivado',
  },
  lastSignIn: 'Último acceso: {{time}}',
  neverSignedIn: 'Nunca ha iniciado sesión',
  lockout: {
    title: 'Bloqueado hasta {{time}}',
    message: 'Cinco contraseñas o códigos incorrectos seguidos.',
  },
  readOnly: {
    title: 'No puede modificar este operador',
    message: 'Tiene permisos que usted no tiene.',
  },
  identity: 'Identidad',
  signIn: 'Inicio de sesión',
  allSites: 'Todas las sedes',
  none: 'Ninguno',
  permissionsHint: 'Además de los de los roles.',
  fields: {
    displayName: 'Nombre',
    username: 'Usuario',
    roles: 'Roles',
    permissions: 'Permisos adicionales',
    siteIds: 'Sedes',
    isTwoStepRequired: 'Exigir la verificación en dos pasos',
  },
  requirement: {
    enrolled: 'Impide desactivarla',
    notEnrolled: 'Obliga a configurarla al entrar',
  },
  sessionCount_one: '{{count}} sesión abierta',
  sessionCount_other: '{{count}} sesiones abiertas',
  disableEffect: 'Impide el acceso y cierra las sesiones',
  enableEffect: 'Vuelve a permitir el acceso',
  roles: {
    guard: {
      title: 'Vigilante',
      description: 'Puertas, alarmas, vídeo, cierre de emergencia',
    },
    cardAdministrator: {
      title: 'Gestor de tarjetas',
      description: 'Tarjetas y sus niveles',
    },
    observer: {
      title: 'Observador',
      description: 'Ve puertas y eventos, no cambia nada',
    },
    administrator: {
      title: 'Administrador',
      description: 'Todo',
    },
  },
  permissions: {
    doors: {
      view: 'Ver puertas',
      control: 'Controlar puertas',
    },
    elevators: {
      view: 'Ver ascensores',
      control: 'Controlar ascensores',
    },
    events: {
      view: 'Ver eventos',
      acknowledge: 'Confirmar alarmas',
    },
    cards: {
      lookup: 'Buscar titulares',
      view: 'Ver tarjetas',
      edit: 'Editar tarjetas',
    },
    levels: {
      view: 'Ver niveles de acceso',
      edit: 'Editar niveles de acceso',
      assign: 'Asignar niveles de acceso',
    },
    alerts: {
      edit: 'Editar reglas de alerta',
    },
    reports: {
      request: 'Solicitar informes',
      administer: 'Abrir los informes de todos',
    },
    video: {
      view: 'Ver vídeo',
    },
    intrusion: {
      view: 'Ver particiones',
      control: 'Armar y desarmar',
    },
    rollCall: {
      run: 'Hacer un recuento',
    },
    lockdown: {
      start: 'Iniciar un cierre de emergencia',
      end: 'Finalizar un cierre de emergencia',
    },
    plans: {
      edit: 'Editar los planos',
    },
    calendar: {
      edit: 'Editar el calendario',
    },
    equipment: {
      view: 'Ver los equipos',
    },
    audit: {
      view: 'Ver el registro de auditoría',
    },
    operators: {
      edit: 'Gestionar operadores',
    },
  },
  temporaryPassword: {
    effect: 'Genera una contraseña de un solo uso',
    pending: 'Aún sin usar, caduca: {{time}}',
    expired: 'La última caducó sin usarse',
    copyHint: 'Mantenga pulsado para copiarla.',
    shown: {
      title: 'Contraseña de un solo uso de {{name}}',
      message:
        'Entréguela ahora: solo se muestra una vez. Caduca en 24 horas y se sustituye al iniciar sesión.',
    },
    lost: {
      title: 'La contraseña de {{name}} no llegó',
      message:
        'Su intento anterior se completó, pero la respuesta se perdió. Restablezca la contraseña para obtener otra.',
    },
  },
  actions: {
    resetPassword: {
      label: 'Restablecer la contraseña',
      title: '¿Restablecer la contraseña de {{name}}?',
      message:
        'Su contraseña deja de funcionar y sus sesiones se cierran. Usted recibe una contraseña de un solo uso para entregarla.',
    },
    resetTwoStep: {
      label: 'Restablecer la verificación',
      title: '¿Restablecer la verificación en dos pasos de {{name}}?',
      message:
        'Su aplicación y sus códigos de recuperación dejan de funcionar, y sus sesiones se cierran. Compruebe antes quién lo pide.',
      done: 'Verificación de {{name}} restablecida',
    },
    endSessions: {
      label: 'Cerrar las sesiones',
      title: '¿Cerrar las sesiones de {{name}}?',
      message:
        'Se cierra su sesión en todas partes y no recibe alertas hasta que vuelva a entrar.',
      done: 'Sesiones de {{name}} cerradas',
    },
    unlock: {
      label: 'Desbloquear',
      title: '¿Desbloquear a {{name}}?',
      message: 'Podrá iniciar sesión de inmediato en cualquier dispositivo.',
      done: 'Cuenta de {{name}} desbloqueada',
    },
    disable: {
      label: 'Desactivar',
      title: '¿Desactivar a {{name}}?',
      message:
        'Sus sesiones se cierran y no podrá iniciar sesión. Su tarjeta y sus entradas de auditoría no cambian.',
      done: 'Cuenta de {{name}} desactivada',
    },
    enable: {
      label: 'Activar',
      title: '¿Activar a {{name}}?',
      message: 'Podrá volver a entrar con su última contraseña.',
      done: 'Cuenta de {{name}} activada',
    },
  },
  conflict: {
    title: 'Otra persona ha modificado este operador',
    message: 'Estos son los valores que guardó.',
  },
  errors: {
    nameRequired: 'Escriba un nombre',
    usernameRequired: 'Escriba un usuario',
    usernameInUse: 'Otro operador tiene este usuario',
    roleRequired: 'Elija un rol o un permiso',
    siteRequired: 'Elija al menos una sede',
    lastAdministrator: {
      title: 'Es el último administrador',
      message: 'Nombre antes a otro administrador de todas las sedes.',
    },
  },
};
