import type {en} from './en.js';

export const es: typeof en = {
  locale: 'es',
  noRows: 'Este informe no tiene filas.',
  summarySheetName: 'Acerca de',
  formatPageNumber: (pageNumber, pageCount) =>
    `Página ${pageNumber} de ${pageCount}`,
  formatAttachmentNote: rowCount =>
    `El informe va adjunto. Tiene ${rowCount.toLocaleString('es')} ${rowCount === 1 ? 'fila' : 'filas'}.`,
  formatControllerTime: time =>
    `hora de llegada; el reloj del controlador marcaba ${time}`,
  summaryFields: {
    validityPeriod: 'Tarjetas válidas durante',
    timeZone: 'Zona horaria',
    requester: 'Solicitado por',
    requestTime: 'Solicitado el',
    rowCount: 'Filas',
  },
  columns: {
    time: 'Fecha y hora',
    state: 'Estado actual',
    validFrom: 'Válida desde',
    denialReason: 'Motivo',
    priority: 'Prioridad',
    acknowledgedAt: 'Confirmada el',
    acknowledgedBy: 'Confirmada por',
    action: 'Acción',
    target: 'Elemento',
  },
  otherDenialReason: 'Otro motivo',
};
