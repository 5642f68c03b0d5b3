import {pipeline} from 'node:stream/promises';
import type {Request, Response} from 'express';
import {ProblemError} from '../common/problem.js';

export type ByteSource = {
  byteCount: number;
  /** `end` is inclusive. */
  readRange: (
    start: number,
    end: number,
  ) => Iterable<Buffer> | AsyncIterable<Buffer>;
};

export function createBufferSource(buffer: Buffer): ByteSource {
  return {
    byteCount: buffer.length,
    readRange: (start, end) => [buffer.subarray(start, end + 1)],
  };
}

/** iOS plays a file only from a server that answers a Range request with 206. */
export async function sendByteRange(
  request: Request,
  response: Response,
  contentType: string,
  {byteCount, readRange}: ByteSource,
): Promise<void> {
  const ranges = request.range(byteCount, {combine: true});
  response.set('Accept-Ranges', 'bytes');
  // -1 means that no range overlaps the file.
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${byteCount}`);
    throw new ProblemError(
      'RANGE_NOT_SATISFIABLE',
      `Range is outside the file's ${byteCount} bytes`,
    );
  }

  // RFC 9110 allows the whole file in answer to several ranges or a malformed header.
  const range =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
      ? ranges[0]
      : undefined;
  const {start, end} = range ?? {start: 0, end: byteCount - 1};
  if (range) {
    response
      .status(206)
      .set('Content-Range', `bytes ${start}-${end}/${byteCount}`);
  }
  response.type(contentType).set('Content-Length', String(end + 1 - start));
  // A player aborts its request on each seek. pipeline has destroyed the response, so no problem body can follow.
  await pipeline(readRange(start, end), response).catch((error: unknown) =>
    request.log.debug({err: error}, 'Video response ended early'),
  );
}
