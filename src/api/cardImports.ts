import type {QueryOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type CardImport = Schemas['CardImport'];
export type ImportRow = Schemas['ImportRow'];
export type DateOrder = QueryOf<'importCards'>['dateOrder'];

/** Allows for 5 MB over a slow mobile connection. */
const IMPORT_TIMEOUT_MS = 180_000;

export async function importCards(
  api: WriteClient,
  content: ArrayBuffer,
  params: QueryOf<'importCards'>,
) {
  const {data} = await api.post<CardImport>('/card-imports', content, {
    params,
    headers: {'Content-Type': 'text/csv'},
    timeout: IMPORT_TIMEOUT_MS,
  });
  return data;
}
