import type {ApiClient} from './client';
import type {Schemas} from './types';
import type {WriteClient} from './writeClient';

export type CardBatch = Schemas['CardBatch'];
export type CardBatchEffect = Schemas['CardBatchEffect'];

/** A batch may wait for a running import. */
const BATCH_TIMEOUT_MS = 120_000;

export async function previewCardBatch(api: ApiClient, batch: CardBatch) {
  const {data} = await api.post<CardBatchEffect>(
    '/card-batches/preview',
    batch,
    {timeout: BATCH_TIMEOUT_MS},
  );
  return data;
}

export async function applyCardBatch(api: WriteClient, batch: CardBatch) {
  const {data} = await api.post<CardBatchEffect>('/card-batches', batch, {
    timeout: BATCH_TIMEOUT_MS,
  });
  return data;
}
