import type {en} from './en.js';

export const fr: typeof en = {
  locale: 'fr',
  noRows: 'Ce rapport ne contient aucune ligne.',
  summarySheetName: 'À propos',
  formatPageNumber: (pageNumber, pageCount) =>
    `Page ${pageNumber} sur ${pageCount}`,
  formatAttachmentNote: rowCount =>
    `Le rapport est en pièce jointe. Il contient ${rowCount.toLocaleString('fr')} ${rowCount === 1 ? 'ligne' : 'lignes'}.`,
  formatControllerTime: time =>
    `heure de réception ; l’horloge du contrôleur indiquait ${time}`,
  summaryFields: {
    validityPeriod: 'Badges valides durant',
    timeZone: 'Fuseau horaire',
    requester: 'Demandé par',
    requestTime: 'Demandé le',
    rowCount: 'Lignes',
  },
  columns: {
    time: 'Date et heure',
    state: 'État actuel',
    validFrom: 'Valide du',
    denialReason: 'Motif',
    priority: 'Priorité',
    acknowledgedAt: 'Acquittée le',
    acknowledgedBy: 'Acquittée par',
    action: 'Action',
    target: 'Objet',
    startedBy: 'Déclenchée par',
    enrolledOn: 'Créé le',
    lastUsedAt: 'Dernière utilisation',
  },
  activity: {
    attachmentNote: 'La synthèse est en pièce jointe.',
    workingHours: 'Heures ouvrées',
    mondayToFriday: 'lun.–ven.',
    none: 'Rien sur cette période',
    formatOverflow: rowCount =>
      `Et ${rowCount} de plus, dans les fichiers CSV et XLSX`,
    totals: {
      entries: 'Entrées',
      denials: 'Refus',
      alarms: 'Alarmes',
      timeToAcknowledge: 'Délai d’acquittement',
      outages: 'Pannes',
    },
    sections: {
      totals: 'Totaux',
      days: 'Entrées par jour',
      afterHoursDoors: 'Entrées hors horaires par porte',
      denials: 'Refus par motif',
      alarms: 'Alarmes et délai d’acquittement',
      outages: 'Pannes des contrôleurs',
    },
    columns: {
      section: 'Section',
      item: 'Élément',
      count: 'Nombre',
      afterHoursCount: 'Hors horaires',
      unacknowledgedCount: 'Non acquittées',
      medianSeconds: 'Délai d’acquittement médian (s)',
      longestSeconds: 'Délai d’acquittement maximal (s)',
      offlineSeconds: 'Durée hors ligne (s)',
    },
    pageColumns: {
      unacknowledged: 'En attente',
      median: 'Médiane',
      longest: 'Maximum',
      offline: 'Hors ligne',
    },
    notes: {
      formatDailyMean: count => `${count} par jour`,
      formatEntryShare: share => `${share} des entrées`,
      formatSwipeShare: share => `${share} des passages`,
      formatUnacknowledged: count => `${count} en attente`,
      formatLongest: duration => `Médiane ; max. ${duration}`,
      formatOfflineTime: duration => `${duration} hors ligne`,
    },
  },
  otherDenialReason: 'Autre motif',
};
