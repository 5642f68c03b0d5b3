export const lockdown = {
  title: 'Cierre de emergencia',
  banner_one: 'Cierre de emergencia: {{site}}',
  banner_other: 'Cierre de emergencia: {{count, number}} sedes',
  status: 'Cierre activo',
  ended: 'Cierre finalizado: {{site}}',
  notConfirmed: 'Cierre sin confirmar: {{sites}}',
  started: 'Desde {{time}} · Iniciado por {{name}}',
  notRecorded:
    'En vigor, aún sin registrar. Un reinicio del servidor lo terminaría.',
  exitsWork: 'Las tarjetas válidas y las salidas funcionan',
  respondersWork:
    'Solo funcionan las tarjetas de intervención. Las salidas funcionan.',
  policies: {
    allValid: {
      title: 'Todas las tarjetas válidas',
      message: 'Los titulares conservan su acceso.',
    },
    respondersOnly: {
      title: 'Solo intervención',
      message: 'Las puertas y los ascensores rechazan las demás tarjetas.',
    },
  },
  workingCards_one: '{{count, number}} tarjeta seguirá funcionando',
  workingCards_other: '{{count, number}} tarjetas seguirán funcionando',
  noWorkingCards: 'No funcionará ninguna tarjeta',
  tighten: {
    label: 'Limitar a intervención',
    question: '¿Limitar {{site}} al personal de intervención?',
    consequence:
      'Las puertas y los ascensores rechazan las demás tarjetas hasta que finalice el cierre. Los pulsadores de salida funcionan siempre.',
  },
  warnings: {
    restricting: 'Puede seguir aceptando toda tarjeta válida',
    restoring: 'Puede seguir rechazando tarjetas',
  },
  restoring: {
    title: 'Cierre finalizado, restableciendo tarjetas',
    message:
      'Estos accesos pueden seguir limitados al personal de intervención hasta que su controlador confirme. Lintel sigue intentándolo.',
    list: 'Sin restablecer',
  },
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
      'Todas las puertas y plantas se aseguran al instante y se avisa a cada operador. Los pulsadores de salida funcionan siempre.',
    cardPolicy: 'Tarjetas que siguen funcionando',
    tighten: 'Limitar {{site}} a intervención',
    allSites: 'Cerrar todas las sedes',
    start: 'Cerrar {{site}}',
    view: 'Ver el cierre de {{site}}',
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
