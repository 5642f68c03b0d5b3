export const alerts = {
  summary_one: '{{count}} evento nuevo',
  summary_other: '{{count}} eventos nuevos',
  banner_one: 'Nueva alarma',
  banner_other: '{{count}} alarmas nuevas',
  dismiss: 'Descartar',
  settings: {
    title: 'Alertas push',
    limit:
      'Estas alertas necesitan una conexión activa y se detienen cuando el dispositivo suspende Lintel: en iPhone y iPad, segundos después de salir. Con Lintel abierto, cada alarma muestra un aviso.',
    lockedPhone: {
      title: 'Avisar a un teléfono bloqueado',
      subtitle:
        'Las reglas de alerta envían las alarmas por correo o a un chat, también con Lintel cerrado.',
      askAdministrator:
        'Pida a su administrador una regla de alerta, por correo o chat.',
    },
    doNotDisturb: {
      title: 'No molestar',
      subtitle: 'Permitir las alertas críticas',
    },
    blocked: {
      title: 'Notificaciones desactivadas',
      message:
        'Permítalas en los ajustes del dispositivo para recibir alertas.',
    },
  },
};
