export const intrusion = {
  states: {
    armed: 'Armada',
    disarmed: 'Desarmada',
    alarm: 'En alarma',
    trouble: 'Avería',
  },
  since: 'Desde {{time}}',
  troubleHint: 'La central está inaccesible o averiada y no acepta órdenes.',
  liveView: 'Ver {{name}} en directo',
  empty: {
    title: 'No hay particiones',
    message: 'Pida a su administrador que añada las particiones al servidor.',
  },
};
