import type {EndpointCredentials} from '../endpoint.js';
import {EquipmentError} from '../equipmentError.js';
import {MAX_VIDEO_FILE_BYTE_COUNT} from '../video.js';

/** MediaMTX holds the first playlist request of a stream until it has segments, which takes a few key frame intervals. */
const DOWNLOAD_TIMEOUT_MS = 20_000;

/** Resolves with null for status 404. Any other failure, also during the iteration, is an EquipmentError. */
export async function openDownload(
  url: URL,
  credentials: EndpointCredentials | undefined,
): Promise<AsyncIterable<Uint8Array> | null> {
  try {
    const response = await fetch(url, {
      headers: createAuthorizationHeaders(credentials),
      // Following a redirect would let the recorder point this server at another address.
      redirect: 'error',
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (response.status === 200 && response.body) {
      return readBoundedBody(url, response.body);
    }
    await response.body?.cancel();
    if (response.status === 404) {
      return null;
    }
    throw new Error(`status ${response.status}`);
  } catch (error) {
    throw createDownloadError(url, error);
  }
}

function createAuthorizationHeaders(
  credentials: EndpointCredentials | undefined,
): Record<string, string> {
  if (!credentials) {
    return {};
  }
  const userPass = `${credentials.username}:${credentials.password}`;
  return {Authorization: `Basic ${Buffer.from(userPass).toString('base64')}`};
}

/** MediaMTX sends clips chunked, so their size is not known in advance. */
async function* readBoundedBody(url: URL, body: AsyncIterable<Uint8Array>) {
  let byteCount = 0;
  try {
    for await (const chunk of body) {
      byteCount += chunk.byteLength;
      if (byteCount > MAX_VIDEO_FILE_BYTE_COUNT) {
        throw new Error(`body exceeds ${MAX_VIDEO_FILE_BYTE_COUNT} bytes`);
      }
      yield chunk;
    }
  } catch (error) {
    throw createDownloadError(url, error);
  }
}

function createDownloadError(url: URL, error: unknown): EquipmentError {
  // `fetch` reports every network error as "fetch failed" and puts the reason in `cause`.
  const cause = error instanceof Error ? (error.cause ?? error) : error;
  return new EquipmentError(
    'offline',
    `GET ${url.origin}${url.pathname} failed: ${String(cause)}`,
  );
}
