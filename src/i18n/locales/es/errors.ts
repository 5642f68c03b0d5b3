export const errors = {
  unreachable: {
    title: 'Servidor inaccesible',
    message: 'Compruebe la conexión y vuelva a intentarlo.',
  },
  unconfirmed: {
    title: 'Sin confirmar',
    message:
      'El servidor no ha respondido, así que puede que se haya realizado. Vuelva a intentarlo: no se hará dos veces.',
  },
  earlierWrite: {
    title: 'Su intento anterior se realizó',
    message: 'No incluye lo que ha cambiado desde entonces.',
  },
  notWritable: {
    title: 'El servidor no puede guardar',
    message:
      'No se ha cambiado nada. Avise a su administrador e inténtelo más tarde.',
  },
  notPermitted: {
    title: 'No permitido',
    message: 'Pida este permiso a su administrador.',
  },
  notFound: {
    title: 'Ya no está disponible',
    message: 'Puede que otra persona lo haya eliminado.',
  },
  unexpected: {
    title: 'Algo ha fallado',
    message: 'Vuelva a intentarlo. Si continúa, avise a su administrador.',
  },
};
