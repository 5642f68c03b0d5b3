export const areas = {
  Home: 'Accueil',
  Doors: 'Portes',
  Elevators: 'Ascenseurs',
  Events: 'Événements',
  Cards: 'Badges',
  Levels: 'Niveaux',
  Reports: 'Rapports',
  Video: 'Vidéo',
  Intrusion: 'Intrusion',
  Audit: 'Audit',
  Operators: 'Opérateurs',
  Settings: 'Réglages',
};
