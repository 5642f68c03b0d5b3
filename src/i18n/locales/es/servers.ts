export const servers = {
  title: 'Elija un servidor',
  subtitle: 'Lintel se conecta al control de accesos de su sede.',
  listTitle: 'Servidores',
  saved: 'Servidores guardados',
  current: 'En uso',
  empty: {
    title: 'Añada su primer servidor.',
    message: 'Su administrador puede darle la dirección.',
  },
  add: 'Añadir servidor',
  edit: 'Editar servidor',
  editNamed: 'Editar {{name}}',
  name: 'Nombre',
  namePlaceholder: 'Oficina central',
  host: 'Host',
  hostPlaceholder: 'acceso.example.com',
  port: 'Puerto',
  useTls: 'Conexión segura (TLS)',
  test: 'Probar la conexión',
  save: 'Guardar servidor',
  connected: 'Conectado · versión {{version}}',
  modules: 'Módulos: {{moduleNames}}',
  noModules: 'Sin módulos de vídeo ni de intrusión',
  moduleNames: {
    video: 'Vídeo',
    intrusion: 'Intrusión',
  },
  duplicate: 'Esta dirección ya está guardada como {{name}}.',
  addressChangeWarning: 'Al guardar una dirección nueva se cierra la sesión.',
  failures: {
    unreachable: {
      title: 'Servidor inaccesible',
      message:
        'Compruebe el host, el puerto y que el certificado del servidor sea de confianza.',
    },
    timeout: {
      title: 'El servidor no respondió a tiempo',
      message: 'Compruebe que está en la red o la VPN de la sede.',
    },
    notLintel: {
      title: 'No es un servidor Lintel',
      message:
        'En esta dirección responde otro servicio. Compruebe el host y el puerto.',
    },
  },
  errors: {
    nameRequired: 'Escriba un nombre',
    hostRequired: 'Escriba el host',
    hostInvalid: 'Escriba un nombre de host o una dirección IP',
    portInvalid: '1 a 65535',
  },
  delete: {
    action: 'Eliminar servidor',
    title: '¿Eliminar {{name}}?',
    message:
      'Su sesión y sus datos se borran de este dispositivo. En el servidor no cambia nada.',
  },
  switch: {
    action: 'Cambiar de servidor',
    title: '¿Cambiar a {{name}}?',
    message: 'Se cerrará la sesión en el servidor actual.',
  },
};
