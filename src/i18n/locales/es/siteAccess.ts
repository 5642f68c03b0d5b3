export const siteAccess = {
  card: {
    some: {
      title: 'También da acceso a otras sedes',
      message:
        'Puede suspender esta tarjeta o marcarla como perdida. Para cambiar su número, su PIN o sus fechas, activarla o eliminarla, acuda a un operador que tenga todas sus sedes.',
    },
    none: {
      title: 'Solo da acceso a otras sedes',
      message:
        'Puede añadir los niveles de sus sedes. Para cualquier otro cambio, acuda a un operador de esas sedes.',
    },
  },
  level: {
    some: {
      title: 'Incluye otras sedes',
      message:
        'Solo se muestran las puertas y plantas de sus sedes. Para cambiar o asignar este nivel, acuda a un operador que tenga todas sus sedes.',
    },
    only: {
      title: 'Pertenece a otras sedes',
      message:
        'Para ver sus puertas, cambiarlo o asignarlo, acuda a un operador de esas sedes.',
    },
  },
  sharedLevels: 'Compartidos con otras sedes',
  fixedLevels: 'Los niveles de otras sedes no se pueden quitar aquí.',
};
