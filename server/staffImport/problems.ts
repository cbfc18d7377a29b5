import { LIMITS } from '@/contract/limits';
import type { ImportProblem } from '@/contract/staffImport';
import wording from '@/locales/en/staffImport';

export function problem(
  row: number | null,
  code: ImportProblem['code'],
  text = '',
  siteName?: string
): ImportProblem {
  const details = { value: text.slice(0, LIMITS.name), siteName };
  const message = wording.problem[code].replace(
    /{{(\w+)}}/g,
    (_match, key: keyof typeof details) => details[key] ?? ''
  );
  return { row, code, ...details, message };
}

/** Thrown for a problem after which the file cannot be read any further. */
export class Unreadable extends Error {
  readonly problem: ImportProblem;

  constructor(...details: Parameters<typeof problem>) {
    super('The staff list cannot be read.');
    this.problem = problem(...details);
  }
}
