import {
  rateLimit,
  type Options,
  type RateLimitRequestHandler,
} from 'express-rate-limit';
import { Refusal } from './refusal';

/** A guard for `api.on`. It counts by IP address unless given a key. */
export function limit(options: Partial<Options>): RateLimitRequestHandler {
  return rateLimit({
    legacyHeaders: false,
    standardHeaders: true,
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_request, _response, next) =>
      next(new Refusal('tooManyTries', 'Too many tries. Wait a while.')),
    ...options,
  });
}
