import type { ErrorCode, ErrorDetails } from '@/contract/errors';
import type { FieldProblem } from '@/contract/fields';

/** Thrown to answer with an error; a transaction around it rolls back. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function invalid(fields: Record<string, FieldProblem>): Refusal {
  const list = Object.entries(fields).map(
    ([field, problem]) => `${field} (${problem})`
  );
  return new Refusal('invalid', `Check ${list.join(', ')}.`, { fields });
}

export function notFound(): Refusal {
  return new Refusal('notFound', 'There is no such record.');
}
