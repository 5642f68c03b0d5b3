export const signIn = {
  title: 'Iniciar sesión',
  submit: 'Iniciar sesión',
  username: 'Usuario',
  password: 'Contraseña',
  rememberUsername: 'Recordar el usuario',
  continue: 'Continuar',
  forgottenPassword:
    '¿Olvidó su contraseña? Su administrador de Lintel puede darle una de un solo uso.',
  lostPhone:
    '¿Sin teléfono ni código de recuperación? Su administrador de Lintel puede restablecer la verificación.',
  steps: {
    newPassword: {
      title: 'Elija su contraseña',
      message: 'Sustituye a su contraseña de un solo uso.',
    },
    code: {
      title: 'Escriba su código',
      message: 'Está bajo Lintel en su aplicación de autenticación.',
    },
    setup: {
      title: 'Configure la verificación en dos pasos',
      message: 'Su administrador la exige para su cuenta.',
    },
  },
  replacedPassword: {
    title: 'La contraseña de un solo uso ya no funciona',
    message:
      'Puede que un intento anterior guardara su contraseña nueva. Inicie sesión con ella.',
  },
  errors: {
    usernameRequired: 'Escriba su usuario',
    passwordRequired: 'Escriba su contraseña',
  },
  refusals: {
    INVALID_CREDENTIALS: {
      title: 'Credenciales no válidas',
      message: 'Compruebe su usuario y su contraseña.',
    },
    ACCOUNT_LOCKED: {
      title: 'Cuenta bloqueada',
      message:
        'Vuelva a intentarlo en 15 minutos o pida a su administrador que la desbloquee.',
    },
    TEMPORARY_PASSWORD_EXPIRED: {
      title: 'La contraseña de un solo uso ha caducado',
      message: 'Pida otra a su administrador.',
    },
    LICENSE_SEATS_FULL: {
      title: 'Todas las licencias están en uso',
      message: 'Pida a otro operador que cierre sesión y vuelva a intentarlo.',
    },
    TOO_MANY_REQUESTS: {
      title: 'Demasiados intentos',
      message: 'Espere un minuto y vuelva a intentarlo.',
    },
  },
  disabledAccount: 'Pida a su administrador que la active.',
  endReasons: {
    expired: {
      title: 'Su sesión ha finalizado',
      message: 'Vuelva a iniciar sesión para continuar.',
    },
    inactive: {
      title: 'Sesión cerrada tras 15 minutos de inactividad',
      message: 'Vuelva a iniciar sesión para continuar.',
    },
    serverChanged: {
      title: 'La dirección del servidor ha cambiado',
      message: 'Inicie sesión en la nueva dirección.',
    },
  },
};
