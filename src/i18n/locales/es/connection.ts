export const connection = {
  connecting: 'Conectando',
  connected: 'Conectado',
  offline: 'Sin conexión',
  offlineSince: 'Sin conexión — última actualización {{time}}',
  notWritable: {
    title: 'El servidor no puede guardar',
    message:
      'El bloqueo y el cierre de emergencia funcionan y se registrarán más tarde. Los eventos y alarmas se retrasan. Avise a su administrador.',
  },
};
