import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ERROR_STATUS, type ErrorBody } from '@/contract/errors';
import { isStorageFault } from '../database/db';
import { describeFault } from '../health/describeFault';
import { Refusal, invalid, notFound } from './refusal';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isStorageFault(error)) {
    return new Refusal(
      'storageUnavailable',
      'The server cannot use its database. Nothing was saved.'
    );
  }
  // Express and its body parsers mark the client's mistakes with a status.
  const { status = 500, name } = (error ?? {}) as {
    status?: number;
    name?: string;
  };
  if (name === 'URIError') return notFound();
  if (status === 413)
    return new Refusal('tooLarge', 'The request is too large.');
  if (status < 500) return invalid({ body: 'invalid' });
  return new Refusal('internal', 'The server failed.');
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { code, message, details } = toRefusal(error);
    const status = ERROR_STATUS[code];
    if (status >= 500) {
      log.error(
        { route: request.route?.path, fault: describeFault(error) },
        'request failed'
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response
      .status(status)
      .type('json')
      .json({ error: { code, message, ...details } } satisfies ErrorBody);
  };
}
