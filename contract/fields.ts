import * as z from 'zod';
import { LIMITS } from './limits';

/** A schema's messages are these keys, which the app translates. */
export const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'tooLong',
  'tooMany',
  'email',
  'signInCode',
  'initials',
  'time',
  'date',
  'timeZone',
  'unknown',
  'archived',
  'duplicate',
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

/** The first problem of each field. A problem of the whole is under `body`. */
export function fieldProblems(error: z.ZodError): Record<string, FieldProblem> {
  const problems: Record<string, FieldProblem> = {};
  for (const { path, message } of error.issues) {
    problems[String(path[0] ?? 'body')] ??=
      FIELD_PROBLEMS.find(key => key === message) ?? 'invalid';
  }
  return problems;
}

export const id = z.uuid('invalid');
export const instant = z.iso.datetime({ offset: true, error: 'invalid' });
export const calendarDate = z.iso.date('date');
export const clockTime = z
  .string('time')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time');

/** Typed text, which may be empty. */
export function text(limit: number): z.ZodString {
  return (
    z
      .string({
        error: ({ input }) => (input === undefined ? 'required' : 'invalid'),
      })
      // A field that cuts an emoji in half must not cost anyone their SOS.
      .overwrite(value => value.replace(/\p{Cs}/gu, '').trim())
      .refine(value => !value.includes('\0'), 'invalid')
      .refine(value => [...value].length <= limit, 'tooLong')
      .meta({ maxLength: limit })
  );
}

export const name = text(LIMITS.name)
  .overwrite(value => value.replace(/\s+/g, ' '))
  .min(1, 'required');

export const email = z
  .string('email')
  .trim()
  .toLowerCase()
  .max(LIMITS.email, { error: 'tooLong', abort: true })
  .regex(z.regexes.email, 'email');

export const initials = z
  .string('initials')
  .overwrite(value => value.replace(/[\s.]/g, '').toUpperCase().normalize())
  .regex(
    new RegExp(`^(\\p{L}\\p{M}{0,2}){0,${LIMITS.initials}}$`, 'u'),
    'initials'
  );

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZone = z
  .string('timeZone')
  .trim()
  .max(64, 'timeZone')
  .refine(isTimeZone, 'timeZone');
