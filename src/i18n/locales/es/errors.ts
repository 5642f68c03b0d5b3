export const errors = {
  unreachable: {
    title: 'Servidor inaccesible',
    message: 'Compruebe la conexión y vuelva a intentarlo.',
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
