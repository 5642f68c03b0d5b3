import type {EndpointCredentials} from '../endpoint.js';
import {EquipmentError} from '../equipmentError.js';
import {MAX_VIDEO_FILE_BYTE_COUNT} from '../video.js';

/** MediaMTX holds the first playlist request of a stream until it has segments, which takes a few key frame intervals. */
const DOWNLOAD_TIMEOUT_MS = 20_000;

/** Resolves with null for status 404. Any other failure rejects with an EquipmentError. */
export async function downloadFile(
  url: URL,
  credentials: EndpointCredentials | undefined,
): Promise<Buffer | null> {
  try {
    const response = await fetch(url, {
      headers: createAuthorizationHeaders(credentials),
      // Following a redirect would let the recorder point this server at another address.
      redirect: 'error',
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (response.status === 200 && response.body) {
      return await readBoundedBody(response.body);
    }
    await response.body?.cancel();
    if (response.status === 404) {
      return null;
    }
    throw new Error(`status ${response.status}`);
  } catch (error) {
    throw new EquipmentError(
      'offline',
      `GET ${url.origin}${url.pathname} failed: ${describeFailure(error)}`,
    );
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
async function readBoundedBody(
  body: AsyncIterable<Uint8Array>,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.byteLength;
    if (byteCount > MAX_VIDEO_FILE_BYTE_COUNT) {
      throw new Error(`body exceeds ${MAX_VIDEO_FILE_BYTE_COUNT} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** `fetch` reports every network error as "fetch failed" and puts the reason in `cause`. */
function describeFailure(error: unknown): string {
  return String(error instanceof Error ? (error.cause ?? error) : error);
}
