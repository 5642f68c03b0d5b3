export const dateRange = {
  from: 'From',
  to: 'To',
  endBeforeStart: 'The last day cannot be before the first.',
  presets: {
    today: 'Today',
    yesterday: 'Yesterday',
    last7Days: 'Last 7 days',
    last30Days: 'Last 30 days',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    lastQuarter: 'Last quarter',
    lastYear: 'Last year',
  },
};
