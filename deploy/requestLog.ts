import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the address or anything a person typed. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      if (!request.route) return;
      log.info(
        {
          route: `${request.method} ${request.route.path}`,
          status: response.statusCode,
          ms: Math.round(performance.now() - startedAt),
        },
        'request'
      );
    });
    next();
  };
}
