import { expect, expectAccessible, holdUntilVisible, test } from './support';
import {
  accept,
  acceptedEmergency,
  alarmOn,
  button,
  holdButton,
  level,
  newsOn,
  openTeam,
  raise,
  reportOn,
  respondersOn,
  shown,
} from './support/rescue';

test('check 2: Conscious rings the first-aid officer and not the AED officer', async ({
  world,
}) => {
  const { anna, bruno, chiara } = await openTeam(world);
  await expectAccessible(anna);

  await raise(anna, 'Conscious', 'Gym');

  await expect(alarmOn(bruno)).toContainText('Conscious');
  await expect(alarmOn(bruno)).toContainText('Gym');
  await expect(alarmOn(bruno)).toContainText('Raised by Anna Conti');
  await expect(respondersOn(anna)).toHaveText([/Bruno Galli.*Notified/]);
  await expect(
    chiara.getByRole('button', { name: /^Conscious.*Open/ })
  ).toBeVisible();
  await expect(alarmOn(chiara)).toBeHidden();
  await expectAccessible(bruno);
  await expectAccessible(anna);
});

test('check 3: Unconscious rings both officers and prompts to call 112', async ({
  world,
}) => {
  const { anna, bruno, chiara } = await openTeam(world);

  await level(anna, 'Unconscious').click();
  const fullWidth = (await holdButton(anna).boundingBox())!.width;
  expect((await button(anna, 'Call 112').boundingBox())!.width).toBe(fullWidth);
  await expectAccessible(anna);
  await raise(anna, 'Unconscious');

  await expect(alarmOn(bruno)).toContainText('Come and give first aid');
  await expect(alarmOn(chiara)).toContainText('Bring the AED');
  await expect(button(anna, 'Call 112')).toBeInViewport({ ratio: 1 });
  expect((await button(anna, 'Call 112').boundingBox())!.width).toBe(fullWidth);
});

test('check 4: do-not-disturb keeps an officer quiet, and the fallback applies', async ({
  world,
}) => {
  const school = await world.school();
  const [anna, bruno, head] = await Promise.all([
    world.open(await school.hire('Anna Conti')),
    world.open(await school.hire('Bruno Galli', { roles: ['firstAid'] })),
    world.open(school.head),
  ]);
  await bruno.getByRole('switch', { name: /Do not disturb/ }).click();
  await expect(
    bruno.getByRole('switch', { name: /Do not disturb/ })
  ).toBeChecked();

  await raise(anna, 'Conscious');

  await expect(shown(anna, 'No responder on duty – call 112')).toBeVisible();
  await expect(alarmOn(head)).toBeVisible();
  await expect(respondersOn(anna)).toHaveText([new RegExp(school.head.name)]);
  await expect(
    bruno.getByRole('button', { name: /^Conscious.*Open/ })
  ).toBeVisible();
  await expect(alarmOn(bruno)).toBeHidden();
  await expectAccessible(anna);
});

test('check 5: at 16:00 the morning shift is not alerted while others are on shift', async ({
  world,
}) => {
  await world.clock.set('2027-03-10T16:00:00+01:00');
  const school = await world.school();
  const hireFor = async (name: string, start: string, end: string) => {
    const shift = await school.head.api('POST /shifts', {
      body: {
        name: `From ${start}`,
        siteId: school.sites[0].id,
        weekdays: [1, 2, 3, 4, 5],
        start,
        end,
      },
    });
    return school.hire(name, { roles: ['firstAid'], shifts: [shift] });
  };
  const [anna, bruno, dario] = await Promise.all([
    world.open(await school.hire('Anna Conti')),
    world.open(await hireFor('Bruno Galli', '08:00', '14:00')),
    world.open(await hireFor('Dario Okafor', '14:00', '20:00')),
  ]);
  await expect(bruno.getByRole('heading', { name: 'Off shift' })).toBeVisible();
  await expect(dario.getByRole('heading', { name: 'On shift' })).toBeVisible();

  await raise(anna, 'Conscious');

  await expect(alarmOn(dario)).toBeVisible();
  await expect(respondersOn(anna)).toHaveText([/Dario Okafor/]);
  await expect(
    bruno.getByRole('button', { name: /^Conscious.*Open/ })
  ).toBeVisible();
  await expect(alarmOn(bruno)).toBeHidden();
});

test('check 6: the first accept wins, and the other sees "Taken by"', async ({
  world,
}) => {
  const { anna, bruno, chiara } = await openTeam(world);
  await raise(anna, 'Unconscious');
  await expect(alarmOn(chiara)).toBeVisible();

  await accept(bruno);

  await expect(newsOn(chiara)).toContainText('Taken by Bruno Galli');
  await expect(button(chiara, 'Accept')).toBeHidden();
  await expectAccessible(chiara);
  await button(chiara, 'Open the emergency').click();
  await expect(respondersOn(chiara).first()).toHaveText(
    /Bruno Galli.*Accepted/
  );
  await expect(button(chiara, 'Accept')).toBeHidden();
  await expect(shown(anna, 'Taken by Bruno Galli')).toBeVisible();
  await expect(button(anna, 'Cancel SOS')).toBeHidden();
});

test('check 7: a step reaches the requester within 3 seconds', async ({
  world,
}) => {
  const { anna, bruno } = await acceptedEmergency(world);

  await button(bruno, 'Add step').click();
  await bruno.getByRole('radio', { name: 'Ambulance arrived' }).click();
  await bruno.getByRole('textbox', { name: /initials/ }).fill('m. r.');
  await expectAccessible(bruno);
  await button(bruno, 'Add step').click();

  await expect(shown(anna, 'Ambulance arrived')).toBeInViewport({
    timeout: 3_000,
  });
  await expect(reportOn(anna)).toContainText('Pupil MR');
});

test('check 8: closing leads to the Log, with the outcome and the duration', async ({
  world,
}) => {
  const { anna, bruno } = await acceptedEmergency(world);
  await button(bruno, 'Record: Arrived').click();
  await expect(reportOn(anna)).toContainText('Arrived');
  await world.clock.advance(12 * 60_000);

  await button(bruno, 'Close').click();
  await bruno.getByRole('radio', { name: 'Collected by parents' }).click();
  await expectAccessible(bruno);
  await button(bruno, 'Close emergency').click();

  await expect(bruno).toHaveURL(/\/log$/);
  await expect(shown(bruno, 'Collected by parents')).toBeVisible();
  await expect(shown(bruno, /1[23] min/)).toBeVisible();
  await expect(shown(anna, 'This emergency has ended')).toBeVisible();
});

test('check 9: offline, an SOS shows the message with a dial button and leaves no record', async ({
  world,
}) => {
  const school = await world.school();
  const [site] = school.sites;
  await school.head.api('PATCH /sites/:id', {
    params: { id: site.id },
    body: { name: site.name, address: 'Via Roma 12' },
  });
  const anna = await world.open(await school.hire('Anna Conti'));
  const message = anna.getByRole('dialog', {
    name: 'No connection – call 112 now',
  });
  await expect(level(anna, 'Conscious')).toBeVisible();
  await anna.context().setOffline(true);

  await level(anna, 'Conscious').click();

  await expect(message.getByRole('button', { name: 'Call 112' })).toBeVisible();
  await expect(message).toContainText('Via Roma 12');
  await expectAccessible(anna);

  await button(anna, 'Go back').click();
  await holdUntilVisible(holdButton(anna), message);
  await button(anna, 'Go back').click();
  await anna.context().setOffline(false);
  await expect(shown(anna, 'No emergency in progress')).toBeVisible();
  expect((await school.head.api('GET /log', { query: {} })).rows).toEqual([]);
});

test('check 11: Medicine reaches only medicine officers, with the site and note alone', async ({
  world,
}) => {
  const school = await world.school({ sites: ['Main building'] });
  const [anna, bruno, dario] = await Promise.all([
    world.open(await school.hire('Anna Conti')),
    world.open(await school.hire('Bruno Galli', { roles: ['firstAid'] })),
    world.open(await school.hire('Dario Okafor', { roles: ['medicine'] })),
  ]);

  await raise(anna, 'Life-saving medicine', 'Room 12');

  await expect(alarmOn(dario)).toHaveText(
    /^SOS\d\d:\d\dMain buildingRoom 12AcceptDecline$/
  );
  await expect(respondersOn(anna)).toHaveText([/Dario Okafor/]);
  await expectAccessible(dario);

  await bruno.getByRole('button', { name: /^Life-saving medicine/ }).click();
  await expect(shown(bruno, 'Alarm sent, waiting for an answer')).toBeVisible();
  await expect(bruno.getByText(/Room 12|Anna Conti/)).toHaveCount(0);
  await expect(alarmOn(bruno)).toBeHidden();
});
