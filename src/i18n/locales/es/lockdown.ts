export const lockdown = {
  title: 'Cierre de emergencia',
  banner_one: 'Cierre de emergencia: {{site}}',
  banner_other: 'Cierre de emergencia: {{count, number}} sedes',
  status: 'Cierre activo',
  ended: 'Cierre finalizado: {{site}}',
  started: 'Desde {{time}} · Iniciado por {{name}}',
  notRecorded:
    'En vigor, aún sin registrar. Un reinicio del servidor lo terminaría.',
  exitsWork: 'Las tarjetas válidas y las salidas funcionan',
  progress: {
    door_one: '{{securedCount, number}} de {{count, number}} puerta asegurada',
    door_other:
      '{{securedCount, number}} de {{count, number}} puertas aseguradas',
    floor_one: '{{securedCount, number}} de {{count, number}} planta asegurada',
    floor_other:
      '{{securedCount, number}} de {{count, number}} plantas aseguradas',
  },
  unsecured: 'Sin asegurar',
  secured: 'Asegurado',
  start: {
    question: '¿Iniciar un cierre de emergencia?',
    consequence:
      'Todas las puertas y plantas de la sede se aseguran al instante y se avisa a cada operador. Las tarjetas válidas y las salidas siguen funcionando.',
    confirm: 'Cerrar {{site}}',
    alreadyActive: 'Ver el cierre de {{site}}',
  },
  end: {
    label: 'Finalizar el cierre',
    question: '¿Finalizar el cierre de {{site}}?',
    consequence:
      'Las puertas y plantas vuelven a su horario. Las que bloqueó un operador siguen bloqueadas.',
    noUnlock: 'Ahora no se desbloqueará nada',
    doorUnlock_one: 'Se desbloqueará {{count, number}} puerta',
    doorUnlock_other: 'Se desbloquearán {{count, number}} puertas',
    floorUnlock_one: '{{count, number}} planta quedará en acceso libre',
    floorUnlock_other: '{{count, number}} plantas quedarán en acceso libre',
    notPermitted:
      'Su cuenta no puede finalizar un cierre. Avise a su administrador.',
  },
  othersActive: {
    title: 'Este cierre ha finalizado',
    message: 'Sigue el cierre en: {{sites}}',
  },
  inactive: {
    title: 'No hay ningún cierre activo',
    message: 'Las puertas y plantas siguen su horario.',
  },
};
