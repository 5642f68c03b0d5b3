export const intrusion = {
  states: {
    armed: 'Armada',
    disarmed: 'Desarmada',
    alarm: 'En alarma',
    trouble: 'Avería',
  },
  partitionCount_one: '{{count, number}} partición',
  partitionCount_other: '{{count, number}} particiones',
  armedCount_one: '{{count, number}} de {{totalCount, number}} armada',
  armedCount_other: '{{count, number}} de {{totalCount, number}} armadas',
  armAll: 'Armar todas',
  since: 'Desde {{time}}',
  troubleHint: 'La central está inaccesible o averiada y no acepta órdenes.',
  exitDelayHint: 'La central confirma al terminar el tiempo de salida.',
  history: 'Eventos de {{name}}',
  liveView: 'Ver {{name}} en directo',
  empty: {
    title: 'No hay particiones',
    message: 'Pida a su administrador que añada las particiones al servidor.',
  },
};
