import { expect, expectAccessible, test } from './support';
import {
  accept,
  acceptedEmergency,
  alarmOn,
  button,
  chooseMore,
  newsOn,
  openPair,
  openTeam,
  raise,
  reportOn,
  respondersOn,
  shown,
} from './support/rescue';

test('the AED is still asked for after the accept, and everyone sees who brings it', async ({
  world,
}) => {
  const { school, anna, bruno, chiara } = await openTeam(world);
  const [{ id, name }] = school.sites;
  await school.head.api('PATCH /sites/:id', {
    params: { id },
    body: { name, aedPlace: 'Entrance hall', places: ['Gym'] },
  });

  await button(anna, 'Gym').click();
  await raise(anna, 'Unconscious');
  await expect(alarmOn(chiara)).toContainText('Gym');
  await expect(alarmOn(chiara)).toContainText('AED: Entrance hall');
  await expectAccessible(chiara);
  await accept(bruno);

  await expect(newsOn(chiara)).toContainText('AED still needed');
  await expect(shown(anna, 'AED still needed')).toBeVisible();
  await button(chiara, 'Dismiss').click();
  await expect(newsOn(chiara)).toBeHidden();
  await world.clock.advance(30_000);
  await newsOn(chiara).getByRole('button', { name: "I'm bringing it" }).click();

  await expect(shown(chiara, 'You are bringing the AED')).toBeVisible();
  for (const page of [anna, bruno]) {
    await expect(
      shown(page, 'Chiara Riva is bringing the AED')
    ).toBeInViewport();
    await expect(shown(page, 'AED: Entrance hall')).toBeInViewport();
  }
  await button(bruno, 'AED is here').click();
  await expect(shown(anna, /The AED arrived at/)).toBeVisible();
  await expect(reportOn(anna).getByRole('listitem')).toHaveText([
    /SOS raised.*Anna Conti/,
    /Took charge.*Bruno Galli/,
    /Bringing the AED.*Chiara Riva/,
    /AED at the pupil.*Bruno Galli/,
  ]);
  await expectAccessible(bruno);
});

test('two alarms at once are answered one by one', async ({ world }) => {
  const { school, anna, bruno } = await openPair(world);
  await raise(anna, 'Conscious', 'Gym');
  const second = await school.head.api('POST /emergencies', {
    body: { level: 'unconscious', siteId: school.sites[0].id, note: 'Library' },
  });

  await expect(alarmOn(bruno).getByRole('tab')).toHaveText([
    /1 of 2Gym/,
    /2 of 2Library/,
  ]);
  await expect(alarmOn(bruno).getByRole('heading')).toHaveText('Conscious');
  await expectAccessible(bruno);
  await bruno.getByRole('tab', { name: /Library/ }).click();
  await button(bruno, 'Accept').click();

  await expect(alarmOn(bruno)).toContainText('Another emergency');
  await expect(alarmOn(bruno)).toContainText('Gym');
  await button(bruno, 'Decline').click();

  await expect(shown(bruno, 'You are in charge')).toBeVisible();
  await expect(bruno).toHaveURL(new RegExp(second.id));
  await expect(respondersOn(anna).filter({ hasText: 'Bruno' })).toContainText(
    'Declined'
  );
  await expect(shown(anna, 'Nobody has answered – call 112')).toBeVisible();
});

test('an alarm covers an open dialog, and what was typed is still there afterwards', async ({
  world,
}) => {
  const { school, bruno } = await acceptedEmergency(world);
  await button(bruno, 'Add step').click();
  await bruno
    .getByRole('textbox', { name: /Details/ })
    .fill('Ice pack applied');

  await school.head.api('POST /emergencies', {
    body: { level: 'conscious', siteId: school.sites[0].id },
  });
  await alarmOn(bruno).getByRole('button', { name: 'Accept' }).click();

  await expect(reportOn(bruno)).toContainText(school.head.name);
  await button(bruno, 'Back').click();

  await expect(bruno.getByRole('textbox', { name: /Details/ })).toHaveValue(
    'Ice pack applied'
  );
});

test('a pupil gets worse, and a colleague takes over', async ({ world }) => {
  const { anna, bruno, chiara } = await openTeam(world);
  await raise(anna, 'Conscious', 'Gym');
  await accept(bruno);

  await button(anna, 'It got worse').click();
  await button(anna, 'Confirm').click();
  await expect(alarmOn(chiara)).toContainText('It got worse');
  await button(chiara, "I'm bringing the AED").click();
  await expect(
    anna.getByRole('heading', { name: 'Unconscious' })
  ).toBeVisible();
  await expect(shown(anna, 'Chiara Riva is bringing the AED')).toBeVisible();

  await chooseMore(bruno, 'Call for relief');
  await expect(alarmOn(chiara)).toContainText(
    'Bruno Galli needs you to take over'
  );
  await accept(chiara);
  await expect(shown(bruno, 'You are no longer in charge.')).toBeVisible();
  await expect(reportOn(anna)).toContainText('Took over from Bruno Galli');
});

test('a failed step waits for Retry, also after leaving the screen, and keeps its id', async ({
  world,
}) => {
  const { anna, bruno } = await acceptedEmergency(world);
  const requestIds: string[] = [];
  await bruno.route('**/steps', route => {
    requestIds.push(route.request().postDataJSON().requestId);
    return requestIds.length === 1 ? route.abort() : route.continue();
  });

  await button(bruno, 'Record: Arrived').click();
  await expect(shown(bruno, 'Not sent: Arrived')).toBeInViewport();
  await expectAccessible(bruno);
  await button(bruno, 'Back').click();
  await bruno.getByRole('button', { name: /^Conscious/ }).click();
  await button(bruno, 'Retry').click();

  await expect(reportOn(anna).getByText('Arrived')).toHaveCount(1);
  await expect(shown(bruno, 'Not sent')).toBeHidden();
  expect(requestIds).toEqual([requestIds[0], requestIds[0]]);
});
