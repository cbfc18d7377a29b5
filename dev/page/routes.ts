import { join } from 'node:path';
import express, { Router } from 'express';
import { email } from '@/contract/fields';
import { activeMember } from '@/server/accounts/sessions';
import { invalid } from '@/server/http/refusal';
import { codeIn, linkIn } from '../mailbox';
import type { DevServer } from '../startDevServer';

const SHOWN_PEOPLE = 60;
const SHOWN_MAILS = 20;

/** The start page of `npm run dev`. */
export function pageRoutes({
  context: { db },
  mailbox,
  requestLink,
}: DevServer): Router {
  // Setting up the demo school sent mail that nobody needs to read.
  mailbox.messages.length = 0;

  return Router()
    .use(express.static(join(__dirname, 'public')))
    .get('/dev/overview', (_request, response) => {
      const people = db.all<{ userId: string }>(
        `SELECT userId, email, schools.name AS school, sites.name AS site
         FROM members
         JOIN users ON users.id = userId
         JOIN schools ON schools.id = members.schoolId
         JOIN sites ON sites.id = mainSiteId
         WHERE status = 'active' ORDER BY members.rowid LIMIT ?`,
        SHOWN_PEOPLE
      );
      response.json({
        people: people.map(person => ({
          ...activeMember(db, person.userId),
          ...person,
        })),
        ...db.get<{ inviteCode: string }>(
          'SELECT inviteCode FROM schools ORDER BY createdAt'
        ),
        mails: mailbox.messages
          .slice(-SHOWN_MAILS)
          .reverse()
          .map(({ to, text }) => ({
            to,
            code: codeIn(text),
            link: linkIn(text),
          })),
      });
    })
    .get('/dev/sign-in', async (request, response) => {
      const address = email.safeParse(request.query.as).data;
      if (!address) throw invalid({ as: 'invalid' });
      // Without its origin, the link stays on this person's own.
      const { pathname, hash } = new URL(await requestLink(address));
      response.redirect(pathname + hash);
    });
}
