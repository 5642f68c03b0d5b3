export const dateRange = {
  from: 'Desde',
  to: 'Hasta',
  endBeforeStart: 'El último día no puede ser anterior al primero.',
  presets: {
    today: 'Hoy',
    yesterday: 'Ayer',
    last7Days: 'Últimos 7 días',
    last30Days: 'Últimos 30 días',
    thisMonth: 'Este mes',
    lastMonth: 'Mes pasado',
    lastQuarter: 'Trimestre pasado',
    lastYear: 'Año pasado',
  },
};
