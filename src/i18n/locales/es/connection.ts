export const connection = {
  connecting: 'Conectando',
  connected: 'Conectado',
  offline: 'Sin conexión',
  offlineSince: 'Sin conexión — última actualización {{time}}',
};
