export const swipes = {
  granted: 'Concedido',
  denied: 'Denegado',
  deniedWithReason: 'Denegado, {{reason}}',
  unknownPerson: 'Tarjeta desconocida',
  search: 'Buscar por nombre',
  gate: {
    title: 'Vista de portería',
    description: 'La foto y el resultado de cada acceso',
    now: 'En la puerta ahora',
    last: 'Último acceso',
    earlier: 'Anteriores',
    noPhoto: 'Sin foto',
    empty: {
      title: 'Esperando un acceso',
      message:
        'Aquí aparecerá la próxima persona que pase su tarjeta por esta puerta.',
    },
    doorOffline: {
      title: 'No se muestran los accesos nuevos',
      message: 'El controlador de esta puerta está sin conexión.',
    },
  },
};
