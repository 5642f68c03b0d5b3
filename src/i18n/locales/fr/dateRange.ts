export const dateRange = {
  from: 'Du',
  to: 'Au',
  endBeforeStart: 'Le dernier jour ne peut pas précéder le premier.',
  presets: {
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    last7Days: '7 derniers jours',
    last30Days: '30 derniers jours',
    thisMonth: 'Ce mois-ci',
    lastMonth: 'Mois dernier',
    lastQuarter: 'Trimestre dernier',
    lastYear: 'Année dernière',
  },
};
