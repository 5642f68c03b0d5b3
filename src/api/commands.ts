import type {ApiClient} from './client';
import type {Schemas} from './types';

/** The request is aborted after `timeoutMs`, so the device cannot deliver it when the network returns. */
export async function submitCommand(
  api: ApiClient,
  request: Schemas['CommandRequest'],
  timeoutMs: number,
): Promise<Schemas['CommandReceipt']> {
  const response = await api.post<Schemas['CommandReceipt']>(
    '/commands',
    request,
    {timeout: timeoutMs},
  );
  return response.data;
}
