export const areas = {
  Home: 'Inicio',
  Doors: 'Puertas',
  Elevators: 'Ascensores',
  Events: 'Eventos',
  Cards: 'Tarjetas',
  Levels: 'Niveles',
  Reports: 'Informes',
  Video: 'Vídeo',
  Intrusion: 'Intrusión',
  Audit: 'Auditoría',
  Operators: 'Operadores',
  Settings: 'Ajustes',
};
