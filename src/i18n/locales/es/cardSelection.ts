export const cardSelection = {
  start: 'Seleccionar',
  title_one: '{{count, number}} seleccionada',
  title_other: '{{count, number}} seleccionadas',
  cappedTitle: '{{count, number}}+ seleccionadas',
  apply: 'Aplicar',
  chooseDate: 'Elegir una fecha',
  addLevelIds: 'Añadir',
  removeLevelIds: 'Quitar',
  done_one: '{{count, number}} tarjeta modificada',
  done_other: '{{count, number}} tarjetas modificadas',
  filters: {
    state: 'Estado',
    department: 'Departamento',
    level: 'Nivel',
    expiring: 'Caduca pronto',
    unused: 'Sin uso',
    noDepartments: 'Ninguna tarjeta tiene aún departamento.',
    departmentsFailed: 'No se pudieron cargar los departamentos.',
  },
  changes: {
    setExpiry: {
      action: 'Caducidad',
      title: 'Fijar la caducidad',
      confirm_one: 'Cambiar {{count, number}} tarjeta',
      confirm_other: 'Cambiar {{count, number}} tarjetas',
    },
    changeLevels: {
      action: 'Niveles',
      title: 'Cambiar los niveles de acceso',
      confirm_one: 'Cambiar {{count, number}} tarjeta',
      confirm_other: 'Cambiar {{count, number}} tarjetas',
    },
    suspend: {
      action: 'Suspender',
      title: '¿Suspender las tarjetas seleccionadas?',
      confirm_one: 'Suspender {{count, number}} tarjeta',
      confirm_other: 'Suspender {{count, number}} tarjetas',
    },
    activate: {
      action: 'Activar',
      title: '¿Activar las tarjetas seleccionadas?',
      confirm_one: 'Activar {{count, number}} tarjeta',
      confirm_other: 'Activar {{count, number}} tarjetas',
    },
  },
  effect: {
    loading: 'Comprobando las tarjetas…',
    none: 'No cambiaría ninguna tarjeta',
    changed_one: 'Cambiará {{count, number}} tarjeta',
    changed_other: 'Cambiarán {{count, number}} tarjetas',
    stopping_one: '{{count, number}} deja de abrir puertas ahora.',
    stopping_other: '{{count, number}} dejan de abrir puertas ahora.',
    starting_one: '{{count, number}} empieza a abrir puertas ahora.',
    starting_other: '{{count, number}} empiezan a abrir puertas ahora.',
    unchanged_one: '{{count, number}} no necesita cambios.',
    unchanged_other: '{{count, number}} no necesitan cambios.',
    lost_one: '{{count, number}} tarjeta perdida sigue perdida.',
    lost_other: '{{count, number}} tarjetas perdidas siguen perdidas.',
    startsLater_one:
      'Se omite {{count, number}}, porque empieza después de esta caducidad.',
    startsLater_other:
      'Se omiten {{count, number}}, porque empiezan después de esta caducidad.',
    tooManyLevels_one:
      'Se omite {{count, number}}, porque tendría más de 100 niveles.',
    tooManyLevels_other:
      'Se omiten {{count, number}}, porque tendrían más de 100 niveles.',
  },
  outdated: {
    title: 'Las tarjetas han cambiado mientras tanto',
    message: 'No se aplicó nada. Revise el nuevo efecto y confirme otra vez.',
  },
  tooMany: {
    title: 'Más de 10 000 tarjetas',
    message: 'Acote la lista con un filtro y seleccione de nuevo.',
  },
  notPermitted: {
    title: 'No puede cambiar todas estas tarjetas',
    message:
      'Excluya las tarjetas que abren puertas de otras sedes, o pídalo a un administrador.',
  },
};
