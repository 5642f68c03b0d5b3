export const swipes = {
  granted: 'Autorisé',
  denied: 'Refusé',
  deniedWithReason: 'Refusé, {{reason}}',
  unknownPerson: 'Badge inconnu',
  search: 'Rechercher par nom',
  gate: {
    title: 'Vue du poste d’entrée',
    description: 'La photo et le résultat de chaque passage',
    now: 'À la porte maintenant',
    last: 'Dernier passage',
    earlier: 'Précédemment',
    noPhoto: 'Aucune photo',
    empty: {
      title: 'En attente d’un passage',
      message: 'La prochaine personne qui badge à cette porte apparaîtra ici.',
    },
    doorOffline: {
      title: 'Les nouveaux passages ne s’affichent pas',
      message: 'Le contrôleur de cette porte est hors ligne.',
    },
  },
};
