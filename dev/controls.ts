import express, { Router } from 'express';
import * as z from 'zod';
import { email, fieldProblems, instant } from '@/contract/fields';
import { iso } from '@/server/database/instants';
import { invalid, notFound } from '@/server/http/refusal';
import type { Mailbox } from './mailbox';
import type { MovableClock } from './movableClock';
import type { RecordingPush } from './recordingPush';

export interface StandIns {
  mailbox: Mailbox;
  push: RecordingPush;
  clock: MovableClock;
}

function checked<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown
): z.output<Schema> {
  const result = schema.safeParse(value ?? {});
  if (!result.success) throw invalid(fieldProblems(result.error));
  return result.data;
}

/** The stand-ins over HTTP. `runDue` does what a moved clock has made due. */
export function controlRoutes(
  { mailbox, push, clock }: StandIns,
  runDue: () => Promise<void>
): Router {
  return Router()
    .get('/dev/mail', (request, response) => {
      const { to } = checked(z.object({ to: email }), request.query);
      const code = mailbox.codeFor(to);
      if (!code) throw notFound();
      response.json({ code });
    })
    .get('/dev/pushes', (_request, response) => {
      response.json(push.sends);
    })
    .put('/dev/clock', express.json(), async (request, response) => {
      clock.set(checked(z.object({ now: instant }), request.body).now);
      await runDue();
      response.json({ now: iso(clock.now()) });
    });
}
