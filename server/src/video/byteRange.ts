import type {Request, Response} from 'express';
import {ProblemError} from '../common/problem.js';

/** iOS plays a file only from a server that answers a Range request with 206. */
export function sendByteRange(
  request: Request,
  response: Response,
  contentType: string,
  file: Buffer,
): void {
  const ranges = request.range(file.length, {combine: true});
  response.set('Accept-Ranges', 'bytes');
  // -1 means that no range overlaps the file.
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${file.length}`);
    throw new ProblemError(
      'RANGE_NOT_SATISFIABLE',
      `Range is outside the file's ${file.length} bytes`,
    );
  }

  // RFC 9110 allows the whole file in answer to several ranges or a malformed header.
  const range =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
      ? ranges[0]
      : undefined;
  if (!range) {
    response.type(contentType).send(file);
    return;
  }
  response
    .status(206)
    .type(contentType)
    .set('Content-Range', `bytes ${range.start}-${range.end}/${file.length}`)
    .send(file.subarray(range.start, range.end + 1));
}
