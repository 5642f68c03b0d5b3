import type {QueryOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type CardImport = Schemas['CardImport'];
export type ImportRow = Schemas['ImportRow'];
export type ImportInspection = Schemas['ImportInspection'];
export type InspectedColumn = Schemas['ImportInspectionColumn'];
export type ColumnChoice = Schemas['ImportColumnChoice'];
export type DateOrder = QueryOf<'importCards'>['dateOrder'];

/** The server recognizes a workbook by its content. The timeout allows for 5 MB over a slow mobile connection. */
const UPLOAD_CONFIG = {headers: {'Content-Type': 'text/csv'}, timeout: 180_000};

export async function inspectImportFile(
  api: WriteClient,
  content: ArrayBuffer,
  params: QueryOf<'inspectImportFile'>,
) {
  const {data} = await api.post<ImportInspection>(
    '/card-import-inspections',
    content,
    {...UPLOAD_CONFIG, params},
  );
  return data;
}

export async function importCards(
  api: WriteClient,
  content: ArrayBuffer,
  params: QueryOf<'importCards'>,
) {
  const {data} = await api.post<CardImport>('/card-imports', content, {
    ...UPLOAD_CONFIG,
    params,
  });
  return data;
}
