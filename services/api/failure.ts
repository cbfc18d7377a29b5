import type { ErrorCode, ErrorDetails } from '@/contract/errors';

export type FailureCode = ErrorCode | 'unreachable' | 'timeout';

export class ApiFailure extends Error {
  readonly code: FailureCode;
  readonly fields: ErrorDetails['fields'];
  readonly emergency: ErrorDetails['emergency'];

  constructor(code: FailureCode, details: ErrorDetails = {}, cause?: unknown) {
    super(code, { cause });
    this.name = 'ApiFailure';
    this.code = code;
    this.fields = details.fields;
    this.emergency = details.emergency;
  }
}

export function toFailure(error: unknown): ApiFailure {
  return error instanceof ApiFailure
    ? error
    : new ApiFailure('internal', {}, error);
}

/** No answer came, so the server may or may not have acted. */
export function isConnectionFailure(error: unknown): boolean {
  const { code } = toFailure(error);
  return code === 'unreachable' || code === 'timeout';
}
