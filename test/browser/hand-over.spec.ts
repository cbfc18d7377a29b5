import { expect, expectAccessible, test } from './support';
import {
  accept,
  button,
  openPair,
  raise,
  reportOn,
  shown,
} from './support/rescue';

test('an administrator takes over after confirming, and the handler is told', async ({
  world,
}) => {
  const { school, anna, bruno } = await openPair(world);
  await raise(anna, 'Conscious', 'Gym');
  await accept(bruno);
  const { rows } = await school.head.api('GET /emergencies');
  const head = await world.open(school.head, {
    path: `/emergencies/${rows[0].id}`,
    colorScheme: 'dark',
  });

  await button(head, 'Take over').click();
  await expect(shown(head, 'the present handler is told')).toBeVisible();
  await expect(shown(bruno, 'You are in charge')).toBeVisible();
  await button(head, 'Confirm').click();

  await expect(shown(head, 'You are in charge')).toBeVisible();
  await expect(shown(bruno, 'You are no longer in charge.')).toBeVisible();
  await expect(shown(anna, `Taken by ${school.head.name}`)).toBeVisible();
  await expect(reportOn(anna)).toContainText('Took over from Bruno Galli');
  await expectAccessible(head);
});
