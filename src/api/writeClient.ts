import type {AxiosRequestConfig} from 'axios';
import type {ApiClient} from './client';

export type WriteClient = Pick<ApiClient, 'post' | 'put' | 'delete'>;

/** Sends `idempotencyKey` with each request, so that the server carries out a repeated request once. */
export function createWriteClient(
  api: ApiClient,
  idempotencyKey: string,
): WriteClient {
  function addKey<Body>(
    config?: AxiosRequestConfig<Body>,
  ): AxiosRequestConfig<Body> {
    return {
      ...config,
      headers: {...config?.headers, 'Idempotency-Key': idempotencyKey},
    };
  }

  return {
    post: (url, body, config) => api.post(url, body, addKey(config)),
    put: (url, body, config) => api.put(url, body, addKey(config)),
    delete: (url, config) => api.delete(url, addKey(config)),
  };
}
