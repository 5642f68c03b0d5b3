export const en = {
  locale: 'en-GB',
  noRows: 'This report has no rows.',
  summarySheetName: 'About',
  formatPageNumber: (pageNumber: number, pageCount: number) =>
    `Page ${pageNumber} of ${pageCount}`,
  formatAttachmentNote: (rowCount: number) =>
    `The report is attached. It has ${rowCount.toLocaleString('en-GB')} ${rowCount === 1 ? 'row' : 'rows'}.`,
  formatControllerTime: (time: string) =>
    `time of arrival; the controller’s clock read ${time}`,
  summaryFields: {
    validityPeriod: 'Cards valid at some time in',
    timeZone: 'Time zone',
    requester: 'Requested by',
    requestTime: 'Requested on',
    rowCount: 'Rows',
  },
  columns: {
    time: 'Time',
    state: 'Current state',
    validFrom: 'Valid from',
    denialReason: 'Reason',
    priority: 'Priority',
    acknowledgedAt: 'Acknowledged',
    acknowledgedBy: 'Acknowledged by',
    action: 'Action',
    target: 'Subject',
  },
  otherDenialReason: 'Other reason',
};
