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
  },
  otherDenialReason: 'Autre motif',
};
