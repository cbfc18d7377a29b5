import { install } from '@/bench/support/installation';
import { foundSchool } from '@/dev/foundSchool';
import { expect, holdUntilVisible, test } from './support';
import {
  accept,
  alarmOn,
  holdButton,
  level,
  raise,
  respondersOn,
  shown,
} from './support/rescue';

test('the production build signs in by real mail, rings, and shows a closed device as failed', async ({
  windows,
}) => {
  const aidbell = await install();
  try {
    await aidbell.start();
    const school = await foundSchool(aidbell);

    async function open(name, roles = []) {
      const { id, email } = await school.hire(name, { roles });
      const page = await windows.open(await aidbell.requestLink(email));
      await expect
        .poll(() =>
          aidbell.seed(db =>
            db.get('SELECT 1 FROM devices WHERE memberId = ?', id)
          )
        )
        .toBeTruthy();
      return page;
    }
    const bruno = await open('Bruno Galli', ['firstAid']);
    const fatima = await open('Fatima Amrani', ['firstAid']);
    await fatima.close();
    const anna = await open('Anna Conti');

    await raise(anna, 'Conscious', 'Gym');
    await expect(alarmOn(bruno)).toContainText('Gym');
    const row = name => respondersOn(anna).filter({ hasText: name });
    await expect(row('Fatima Amrani')).toContainText('Failed');
    await expect
      .poll(() =>
        aidbell.seed(db =>
          db.all('SELECT 1 FROM alerts WHERE reachedAt IS NOT NULL')
        )
      )
      .toHaveLength(1);
    await expect(row('Bruno Galli')).toContainText('Notified');

    await accept(bruno);
    await expect(row('Bruno Galli')).toContainText('Accepted');
    await expect(alarmOn(bruno)).toBeHidden();
  } finally {
    await aidbell.close();
  }
});

test('an SOS that the server cannot store says to call 112, and the next one goes out', async ({
  world,
}) => {
  const page = await world.open((await world.school()).head);
  const { db } = world.server.context;

  db.connection.pragma('query_only = ON');
  await level(page, 'Conscious').click();
  await holdUntilVisible(holdButton(page), shown(page, /call 112 now/));
  expect(db.all('SELECT 1 FROM emergencies')).toEqual([]);

  db.connection.pragma('query_only = OFF');
  await page.reload();
  await raise(page, 'Conscious');
  expect(db.all('SELECT 1 FROM emergencies')).toHaveLength(1);
});
