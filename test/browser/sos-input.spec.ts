import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import {
  alarmOn,
  button,
  holdButton,
  level,
  openPair,
  raise,
  reportOn,
  respondersOn,
  shown,
} from './support/rescue';

/** Reaches a control with Tab alone. */
async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeEnabled();
  for (let presses = 0; presses < 40; presses++) {
    if (await control.evaluate(node => node === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${control}`);
}

async function press(page: Page, control: Locator, key = 'Enter') {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

test('the whole rescue works by keyboard alone', async ({ world }) => {
  const { anna, bruno } = await openPair(world);

  await tabTo(anna, anna.getByRole('textbox', { name: 'Place' }));
  await anna.keyboard.type('Gym');
  await press(anna, level(anna, 'Conscious'), 'Space');
  await press(anna, holdButton(anna));
  await expectAccessible(anna);
  await press(anna, button(anna, 'Send SOS'));

  await expect(alarmOn(bruno)).toContainText('Gym');
  await expect(respondersOn(anna)).toHaveText([/Notified/]);
  await tabTo(bruno, button(bruno, 'Accept'));
  await expect(respondersOn(anna)).toHaveText([/Seen/]);
  await bruno.keyboard.press('Enter');
  await press(bruno, button(bruno, 'Record: Arrived'));

  await press(bruno, button(bruno, 'Add step'));
  await press(
    bruno,
    bruno.getByRole('radio', { name: 'First aid given' }),
    'Space'
  );
  await tabTo(bruno, bruno.getByRole('textbox', { name: /Details/ }));
  await bruno.keyboard.type('Ice pack');
  await press(bruno, button(bruno, 'Add step'));
  await expect(reportOn(anna)).toContainText(
    /Arrived.*First aid givenIce pack/
  );

  await press(bruno, button(bruno, 'Close'));
  await press(
    bruno,
    bruno.getByRole('radio', { name: 'Returned to class' }),
    'Space'
  );
  await press(bruno, button(bruno, 'Close emergency'));
  await expect(bruno).toHaveURL(/\/log$/);
  await expect(shown(anna, 'This emergency has ended')).toBeVisible();
});

test('holding Space or Enter sends, like holding the button', async ({
  world,
}) => {
  const school = await world.school();
  const anna = await world.open(await school.hire('Anna Conti'));

  for (const key of ['Space', 'Space', 'Enter']) {
    await press(anna, level(anna, 'Conscious'));
    await tabTo(anna, holdButton(anna));
    await anna.keyboard.down(key);
    await anna.keyboard.down(key);
    await expect(anna.getByRole('timer')).toBeVisible();
    await anna.keyboard.down(key);
    await anna.keyboard.up(key);
    await expect(anna.getByRole('dialog')).toHaveCount(0);
    await press(anna, button(anna, 'Back'));
  }

  expect((await school.head.api('GET /emergencies')).rows).toHaveLength(3);
});

test('a key still held when the SOS fails presses nothing in the message', async ({
  world,
}) => {
  const school = await world.school();
  const anna = await world.open(await school.hire('Anna Conti'));
  await press(anna, level(anna, 'Conscious'));
  await anna.context().setOffline(true);
  await tabTo(anna, holdButton(anna));

  await anna.keyboard.down('Enter');

  await expect(shown(anna, 'No connection – call 112 now')).toBeVisible();
  await expect(anna.locator('[role=dialog] :focus')).toHaveCount(1);
  await expect(anna.locator('button:focus')).toHaveCount(0);
});

test('a release before 2 seconds sends nothing', async ({ world }) => {
  const school = await world.school();
  const anna = await world.open(await school.hire('Anna Conti'));
  await level(anna, 'Conscious').click();
  // A paused clock makes the press duration independent of machine speed.
  await anna.clock.pauseAt(Date.now() + 60_000);

  await holdButton(anna).hover();
  await anna.mouse.down();
  await expect(shown(anna, 'Keep holding…')).toBeVisible();
  await anna.clock.runFor(1_900);
  await anna.mouse.up();

  await expect(shown(anna, 'Not sent. Hold for 2 seconds.')).toBeVisible();
  await anna.clock.runFor(1_000);
  expect((await school.head.api('GET /emergencies')).rows).toEqual([]);
});

test('a touch that moves during the hold still sends', async ({ world }) => {
  const school = await world.school();
  const anna = await world.open(await school.hire('Anna Conti'), {
    hasTouch: true,
    isMobile: true,
  });
  await level(anna, 'Conscious').tap();
  const { x, y } = (await holdButton(anna).boundingBox())!;
  const cdpSession = await anna.context().newCDPSession(anna);

  await cdpSession.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 60, y: y + 30 }],
  });
  for (const offset of [10, 40, 90]) {
    await cdpSession.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + 60 + offset, y: y + 30 - offset }],
    });
  }

  await expect(anna.getByRole('timer')).toBeVisible();
  await cdpSession.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  expect((await school.head.api('GET /emergencies')).rows).toHaveLength(1);
});

test('on a small phone no banner moves a button, and Cancel is not where Send was', async ({
  world,
}) => {
  const school = await world.school();
  const [{ id, name }] = school.sites;
  await school.head.api('PATCH /sites/:id', {
    params: { id },
    body: { name, places: ['Gym', 'Canteen'] },
  });
  const anna = await world.open(await school.hire('Anna Conti'));
  await level(anna, 'Conscious').click();
  const controls = [
    ...(await anna.getByRole('radio').all()),
    holdButton(anna),
    button(anna, 'Call 112'),
  ];
  const places = () =>
    Promise.all(controls.map(control => control.boundingBox()));
  for (const control of controls)
    await expect(control).toBeInViewport({ ratio: 1 });
  const before = await places();
  const send = (await holdButton(anna).boundingBox())!;

  for (const each of ['conscious', 'coordinator'] as const) {
    await school.head.api('POST /emergencies', {
      body: { level: each, siteId: id },
    });
  }
  await expect(button(anna, '1 more notice')).toBeVisible();
  expect(await places()).toEqual(before);
  await expectAccessible(anna);

  await raise(anna, 'Conscious');
  const cancel = (await button(anna, 'Cancel SOS').boundingBox())!;
  expect(cancel.y).toBeGreaterThan(send.y + send.height);
});
