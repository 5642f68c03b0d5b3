export const security = {
  biometryTypes: {
    faceId: 'Face ID',
    touchId: 'Touch ID',
    generic: 'biometría',
  },
  lock: {
    title: 'Lintel está bloqueado',
    prompt: 'Desbloquear Lintel',
    unlock: 'Desbloquear con {{method}}',
    alertsPaused: 'Las alertas se reanudan al desbloquear.',
    usePassword: 'Usar la contraseña',
  },
  biometricFailures: {
    lockedOut: {
      title: 'Demasiados intentos',
      lock: 'El dispositivo ha suspendido la biometría. Use su contraseña o inténtelo más tarde.',
      settings:
        'Bloquee el dispositivo, desbloquéelo con su código y vuelva a intentarlo.',
    },
    notEnrolled: {
      title: 'No hay rostro ni huella registrados',
      lock: 'Use su contraseña para continuar.',
      settings:
        'Añada uno en los ajustes del dispositivo y vuelva a intentarlo.',
    },
    invalidated: {
      title: 'La biometría del dispositivo ha cambiado',
      lock: 'Use su contraseña para continuar.',
      settings: 'Vuelva a intentarlo.',
    },
    failed: {
      title: 'La verificación biométrica ha fallado',
      lock: 'Vuelva a intentarlo o use su contraseña.',
      settings: 'Vuelva a intentarlo.',
    },
  },
  endWarning: {
    countdown_one: 'La sesión se cierra en {{count}} segundo',
    countdown_other: 'La sesión se cierra en {{count}} segundos',
    inactive: {
      title: '¿Sigue ahí?',
      message:
        'Lintel cierra la sesión tras 15 minutos de inactividad y las alertas se detienen.',
      continueLabel: 'Mantener la sesión',
      endLabel: 'Cerrar sesión',
    },
    expired: {
      title: 'Su sesión está a punto de finalizar',
      message:
        'Este servidor limita la duración de las sesiones. Recuperará lo que no haya guardado al volver a iniciar sesión.',
      continueLabel: 'Seguir trabajando',
      endLabel: 'Volver a iniciar sesión',
    },
  },
  unsavedInput: {
    title: 'Hay datos sin guardar',
    message: 'Se perderán al cerrar la sesión.',
  },
  endNotification: {
    channel: 'Fin de la sesión',
    body: 'Las alertas se han detenido. Abra Lintel para volver a iniciar sesión.',
  },
  integrity: {
    title: 'Este dispositivo podría no ser seguro',
    message:
      'Parece tener root o jailbreak, por lo que otras aplicaciones podrían leer su sesión y controlar las puertas. Use otro dispositivo si puede.',
    confirm: 'Entendido',
  },
  recovery: {
    title: 'Lintel ha tenido un problema',
    message:
      'No se ha podido mostrar esta pantalla. Las puertas y las alarmas siguen funcionando.',
    action: 'Reiniciar Lintel',
  },
};
