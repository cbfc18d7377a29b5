import { fireEvent, screen } from '@testing-library/react-native';
import {
  COLLEAGUE_ID,
  SCHOOL_ID,
  SITE_ID,
  aMe,
  uuid,
} from './support/fixtures';
import { pass, renderApp } from './support/renderApp';
import { openTab } from './support/tabs';

const night = {
  id: uuid(20),
  schoolId: SCHOOL_ID,
  siteId: SITE_ID,
  name: 'Night',
  weekdays: [3],
  start: '18:00',
  end: '08:00',
};
const anna = {
  ...aMe().member,
  id: COLLEAGUE_ID,
  displayName: 'Anna',
  status: 'active',
  email: 'anna@school.example',
  shiftIds: [night.id],
  coordinatorAt: [],
};

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(500);
}

async function openSection(name, replies) {
  const app = await renderApp({
    me: aMe({ isAdmin: true }),
    replies: {
      'GET /members': { rows: [anna] },
      'GET /shifts': { rows: [night] },
      ...replies,
    },
  });
  await openTab('Admin');
  await press(name);
  return app;
}

test('editing a member sends only what was changed', async () => {
  const save = jest.fn(() => anna);
  await openSection('Staff', { 'PATCH /members/:id': save });
  await press(/^Anna/);
  await press('AED', 'checkbox');
  await press('Save');
  expect(save.mock.calls[0][0].body).toEqual({ roles: ['firstAid', 'aed'] });
});

test('a copied shift keeps its hours but not its people', async () => {
  const create = jest.fn(() => night);
  await openSection('Shifts', { 'POST /shifts': create });
  await press('Copy Night, Main building');
  await press('Mon', 'checkbox');
  await press('Save');
  expect(create.mock.calls[0][0].body).toMatchObject({
    weekdays: [1, 3],
    start: '18:00',
    end: '08:00',
    memberIds: [],
  });
});

test('the invite link goes to the share sheet', async () => {
  const { device } = await openSection('Staff');
  await press('Invite');
  await press('Share link');
  expect(device.tools.shareLink).toHaveBeenCalledWith(
    expect.stringMatching(/\/app\/join\?code=ABCD2345$/),
    expect.stringContaining('Istituto Verdi')
  );
});

test('a staff list over 2 MB is refused without being read', async () => {
  const { device } = await openSection('Staff');
  const read = jest.fn();
  device.tools.pickFile.mockResolvedValue({
    name: 'staff.csv',
    size: 3_000_000,
    read,
  });
  await press('Import');
  await press('Choose a CSV file');
  expect(screen.getByText(/over 2 MB/)).toBeOnTheScreen();
  expect(read).not.toHaveBeenCalled();
});
