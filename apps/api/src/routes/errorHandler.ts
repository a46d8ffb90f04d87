import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError, toLogFields } from '../lib/errors';

const DEFAULT_RETRY_AFTER_SECONDS = 2;

function toHttpError(error: FastifyError | HttpError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  // Fastify's own messages quote the URL, so they are replaced.
  if (error.statusCode !== undefined && error.statusCode < 500) return new HttpError('BAD_REQUEST');
  request.log.error(toLogFields(error), 'Request handler threw an unexpected error');
  return new HttpError('INTERNAL_ERROR');
}

/** Sends every error as `{ error: { code, message } }`. */
export function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, body } = toHttpError(error, request);
  if (statusCode === 429 && !reply.hasHeader('retry-after')) {
    reply.header('retry-after', DEFAULT_RETRY_AFTER_SECONDS);
  }
  reply.status(statusCode).send(body);
}
