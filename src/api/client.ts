import axios, {AxiosError, type AxiosInstance, type AxiosResponse} from 'axios';
import {ApiError} from './apiError';
import {limitConcurrentReads} from './readLimiter';
import type {Transport} from './transport';
import type {Schemas} from './types';

const REQUEST_TIMEOUT_MS = 15_000;

/** Every failed request rejects with an ApiError. */
export type ApiClient = AxiosInstance;

/** The token, and the only address that it may be sent to. */
export type SessionCredentials = {
  baseUrl: string;
  token: string;
  /** Ends the session while biometric storage withholds `token`. A 1.0 server issues none. */
  revocationToken?: string;
};

type ApiClientOptions = {
  baseUrl: string;
  token?: string;
  onSessionEnded?: () => void;
};

export function createApiClient(
  transport: Transport,
  {baseUrl, token, onSessionEnded}: ApiClientOptions,
): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    // Keeps the token from being sent to an absolute URL of another host.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    // Arrays become type=a&type=b.
    paramsSerializer: {indexes: null},
    adapter:
      transport.httpAdapter ??
      limitConcurrentReads(axios.getAdapter(axios.defaults.adapter)),
  });
  client.interceptors.response.use(rejectWebPage, (error: AxiosError) => {
    const apiError = convertToApiError(error);
    if (apiError.code === 'SESSION_ENDED') {
      onSessionEnded?.();
    }
    throw apiError;
  });
  return client;
}

/** A proxy's maintenance page or a captive portal can have status 200. axios passes a body that is not JSON as a string. */
function rejectWebPage(response: AxiosResponse): AxiosResponse {
  if (
    (typeof response.data === 'string' && response.data !== '') ||
    String(response.headers['content-type']).startsWith('text/html')
  ) {
    throw new ApiError('UNEXPECTED_RESPONSE');
  }
  return response;
}

function convertToApiError({code, response}: AxiosError): ApiError {
  if (!response) {
    return new ApiError(
      code === AxiosError.ETIMEDOUT ? 'TIMEOUT' : 'NETWORK_ERROR',
    );
  }
  return isProblem(response.data)
    ? new ApiError(response.data.code, response.data)
    : new ApiError('UNEXPECTED_RESPONSE');
}

function isProblem(body: unknown): body is Schemas['Problem'] {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'status' in body
  );
}
