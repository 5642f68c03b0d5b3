import type {ApiClient} from './client';
import type {Schemas} from './types';

/** The request is aborted after `timeoutMs`, so the device cannot deliver it when the network returns. */
export async function submitCommand(
  api: ApiClient,
  request: Schemas['CommandRequest'],
  timeoutMs: number,
): Promise<void> {
  await api.post('/commands', request, {timeout: timeoutMs});
}
