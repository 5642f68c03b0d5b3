export const account = {
  title: 'Mi cuenta',
  summary: 'Contraseña, verificación en dos pasos, sesiones',
  password: {
    title: 'Cambiar la contraseña',
    effect: 'Cierra sus otras sesiones',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    repeated: 'Repita la contraseña nueva',
    hint: 'Al menos 12 caracteres. Varias palabras sin relación funcionan bien.',
    changed: 'Contraseña cambiada',
  },
  twoStep: {
    title: 'Verificación en dos pasos',
    off: 'Desactivada',
    onSince: 'Activada desde el {{date}}',
    required: 'Exigida por su administrador',
    benefit:
      'Añada el código de una aplicación de autenticación para que su contraseña sola no abra ninguna puerta.',
    recoveryCodeCount_one: 'Queda {{count}} código de recuperación',
    recoveryCodeCount_other: 'Quedan {{count}} códigos de recuperación',
    replacementHint:
      'Configúrela de nuevo para cambiar de teléfono u obtener nuevos códigos de recuperación. Todo cambio requiere su contraseña y un código.',
    start: 'Configurar',
    replace: 'Configurar de nuevo',
    enable: 'Activar y cerrar las otras sesiones',
    disable: 'Desactivar',
    enabled: 'Verificación en dos pasos activada',
    disabled: 'Verificación en dos pasos desactivada',
  },
  setup: {
    addTitle: '1. Añada Lintel a su aplicación',
    openApp: 'Abrir la aplicación de autenticación',
    noApp: {
      title: 'No se abrió ninguna aplicación',
      message: 'Instale una, o use el código QR o la clave.',
    },
    scan: 'O escanee esto con la aplicación de otro dispositivo.',
    qrCode: 'Código QR para una aplicación de autenticación',
    key: 'O escriba esta clave. Mantenga pulsado para copiarla.',
    recoveryTitle: '2. Guarde sus códigos de recuperación',
    recovery:
      'Cada uno le permite entrar una vez si pierde el teléfono. Guárdelos en otro lugar: solo se muestran ahora.',
    confirmTitle: '3. Escriba el código de la aplicación',
  },
  codes: {
    app: {
      label: 'Código de 6 dígitos',
      use: 'Usar la aplicación de autenticación',
    },
    recovery: {
      label: 'Código de recuperación',
      use: 'Usar un código de recuperación',
    },
  },
  sessions: {
    title: 'Sesiones',
    current: 'Este dispositivo',
    unknownDevice: 'Dispositivo sin nombre',
    since: 'Inicio: {{time}}',
    lastSeen: 'Actividad: {{time}}',
    end: 'Cerrar',
    endOn: 'Cerrar la sesión en {{name}}',
    endOthers: 'Cerrar las demás',
    consequence:
      'Allí se detienen las alertas. Si no reconoce una sesión, cambie también su contraseña.',
    one: {
      title: '¿Cerrar la sesión en {{name}}?',
      confirm: 'Cerrar la sesión',
      done: 'Sesión cerrada',
    },
    others: {
      title: '¿Cerrar todas sus otras sesiones?',
      confirm: 'Cerrar las sesiones',
      done: 'Otras sesiones cerradas',
    },
  },
  errors: {
    codeRequired: 'Escriba el código',
    passwordTooShort: 'Use al menos 12 caracteres',
    passwordsDiffer: 'Las dos contraseñas no coinciden',
  },
  refusals: {
    INVALID_CREDENTIALS: 'Esta no es su contraseña actual',
    INVALID_CODE: 'Este código es incorrecto o ya se usó. Pruebe el siguiente.',
    PASSWORD_TOO_COMMON: 'Esta contraseña es demasiado fácil de adivinar',
    PASSWORD_UNCHANGED: 'Elija una contraseña distinta de la actual',
  },
};
