import {STATUS_CODES} from 'node:http';
import type {ErrorRequestHandler} from 'express';
import {
  createDatabaseNotWritableProblem,
  ProblemError,
} from '../common/problem.js';
import {
  isDatabaseUnavailableError,
  isDatabaseUnwritableError,
} from '../db/connectionError.js';

export const handleError: ErrorRequestHandler = (
  error,
  request,
  response,
  next,
) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const problem = convertToProblem(error);
  if (problem !== error && problem.status >= 500) {
    request.log.error({err: error}, 'Request failed');
  }
  const {retryAfterSeconds} = problem.extensions;
  if (retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  response
    .status(problem.status)
    .type('application/problem+json')
    .json({
      title: STATUS_CODES[problem.status],
      status: problem.status,
      code: problem.code,
      detail: problem.message,
      ...problem.extensions,
    });
};

export function convertToProblem(error: unknown): ProblemError {
  if (error instanceof ProblemError) {
    return error;
  }
  // Express and its body parsers mark a client's error with a 4xx `status`.
  // Their messages quote the body, which can hold a password, so none is passed on.
  const status =
    error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ProblemError(
      'BODY_TOO_LARGE',
      'The request body exceeds the limit of this route',
    );
  }
  if (status === 415) {
    return new ProblemError(
      'UNSUPPORTED_MEDIA_TYPE',
      'The charset or Content-Encoding is not supported',
    );
  }
  if (status >= 400 && status < 500) {
    return new ProblemError(
      'INVALID_REQUEST',
      'The request URL or body is malformed',
    );
  }
  if (isDatabaseUnwritableError(error)) {
    return createDatabaseNotWritableProblem();
  }
  if (isDatabaseUnavailableError(error)) {
    return new ProblemError(
      'DATABASE_UNAVAILABLE',
      'PostgreSQL does not respond',
    );
  }
  return new ProblemError(
    'INTERNAL_ERROR',
    'The server failed to process the request',
  );
}
