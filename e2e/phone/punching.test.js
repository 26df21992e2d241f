import { focusManager } from '@tanstack/react-query';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakePush } from '../../dev/fakePush';
import { getBody } from '../../server/testing/apiClient';
import { createCompany, createOrg } from '../../server/testing/factories/company';
import { sendTap } from '../../server/testing/factories/punches';
import { createPublishedShift } from '../../server/testing/factories/shifts';
import { waitUntil } from '../../server/testing/waitUntil';
import { pressButton, typeText } from './support/actions';
import { launchApp, launchAppAs } from './support/app';
import { createMemoryStorage } from './support/memoryStorage';
import { setUpServer } from './support/server';

const server = setUpServer();

async function listPunches(member) {
  return (await getBody(member.get('/punches', { from: '2026-06-01', to: '2026-06-07' }))).items;
}

function waitForPunch(member, status) {
  return waitUntil(async () => (await listPunches(member)).find(punch => punch.status === status));
}

async function launchAndDisconnect(member) {
  const phone = await launchAppAs(server, member);
  await screen.findByText('Not punched in');
  phone.setOnline(false);
  return phone;
}

describe('online', () => {
  it('shows 8.0 h on the timesheet after punching out 8 h later (acceptance check 2)', async () => {
    const { employee } = await createCompany(server);
    await launchAppAs(server, employee);
    await pressButton('Punch in');
    await waitForPunch(employee, 'open');

    await server.clock.set('2026-06-01T17:00:00Z');
    await pressButton('Punch out');
    await screen.findByText('Punched out at 17:00');
    await pressButton('My timesheet');

    expect(await screen.findByLabelText('Week total: 8.0 h')).toBeOnTheScreen();
  });

  it('answers a second punch-in with "Already punched in." (acceptance check 3)', async () => {
    const { employee } = await createCompany(server);
    await sendTap(employee, 'in');
    await launchAppAs(server, employee, { link: '/punch' });
    await screen.findByText('Punched in since 09:00');

    await pressButton('Punch in');

    expect(await screen.findByText('Already punched in.')).toBeOnTheScreen();
    expect(await listPunches(employee)).toHaveLength(1);
  });

  it('sends a note with the punch and leads back to Home', async () => {
    const { employee } = await createCompany(server);
    await launchAppAs(server, employee, { link: '/punch' });

    await pressButton('Add note');
    await typeText('Note', 'Covering dock 4');
    await pressButton('Punch in with note');

    expect(await screen.findByText('Hello, Eve')).toBeOnTheScreen();
    expect(await waitForPunch(employee, 'open')).toMatchObject({ note: 'Covering dock 4' });
  });

  it('punches as the new member after a switch of organization that it did not see', async () => {
    const { employee } = await createCompany(server);
    const { admin } = await createOrg(server, { name: 'Bolt' });
    const { id } = await getBody(
      admin.post('/members', { email: employee.email, fullName: 'Eve' }),
    );
    const { adapters } = await launchAppAs(server, employee);
    const setItem = jest.spyOn(adapters.queueStorage, 'setItem');

    await employee.post('/auth/membership', { memberId: id });
    await screen.findByText('Monday 1 June · Bolt');
    await pressButton('Punch in');

    await waitForPunch(employee, 'open');
    expect(JSON.parse(setItem.mock.lastCall[1]).memberId).toBe(id);
  });

  it('says so when the tap cannot be stored', async () => {
    const { employee } = await createCompany(server);
    const { adapters } = await launchAppAs(server, employee);
    jest.spyOn(adapters.queueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Punch in');

    expect(await screen.findByText(/^Your punch was not saved\./)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows the manager a punch that synced on reconnect (acceptance check 10)', async () => {
    const { manager, employee } = await createCompany(server);
    const phone = await launchAndDisconnect(employee);
    await pressButton('Punch in');
    await screen.findByText('Punch in at 09:00');

    phone.setOnline(true);
    await waitForPunch(employee, 'open');
    await launchAppAs(server, manager, { link: '/attendance' });

    expect(await screen.findByText(/Since 09:00/)).toBeOnTheScreen();
  });

  it('counts a day that outlasts a restart and the cache, once the manager accepts it', async () => {
    const { manager, employee } = await createCompany(server);
    const phone = await launchAndDisconnect(employee);
    await pressButton('Punch in');
    await screen.findByText('Pending');

    await server.clock.set('2026-06-01T16:30:00Z');
    phone.adapters.cacheStorage = createMemoryStorage();
    await launchApp(phone);
    await pressButton('Punch out');
    await screen.findByText('Punch out at 16:30');

    await server.clock.set('2026-06-02T08:00:00Z');
    phone.setOnline(true);
    await screen.findByText('7.5 h awaiting approval');

    await launchAppAs(server, manager);
    await pressButton('Punch review');
    await pressButton('Eve Employee');
    await pressButton('Use device time');
    await waitForPunch(employee, 'corrected');

    await launchAppAs(server, employee, { link: '/timesheet' });
    expect(await screen.findByLabelText('Week total: 7.5 h')).toBeOnTheScreen();
  });

  it('says that the manager will see a late tap that no longer fits', async () => {
    const { employee } = await createCompany(server);
    const phone = await launchAndDisconnect(employee);
    await pressButton('Punch in');
    await screen.findByText('Pending');
    await sendTap(employee, 'in');

    await server.clock.set('2026-06-01T11:00:00Z');
    phone.setOnline(true);

    expect(await screen.findByText('Your punch-in (09:00) needs a review')).toBeOnTheScreen();
    expect(screen.getByText(/already punched in .* Your manager will see it/)).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  it('shows a banner that opens the settings until the permission is granted', async () => {
    const { employee } = await createCompany(server);
    const push = createFakePush({ permission: 'denied' });
    await launchAppAs(server, employee, { adapters: { push } });

    await pressButton('Turn on');
    expect(push.state.isSettingsOpen).toBe(true);
    focusManager.setFocused(false);
    push.state.permission = 'granted';
    focusManager.setFocused(true);

    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
  });

  it('displays a notification from the socket, and opens its link on a cold start', async () => {
    const { manager, employee } = await createCompany(server);
    const phone = await launchAppAs(server, employee);
    const { push, snapshotStorage } = phone.adapters;
    await waitUntil(() => snapshotStorage.getItem('seen-notifications:v1'));

    await createPublishedShift(manager, employee);
    const { data } = await waitUntil(() => push.state.displayed[0]);
    await launchApp(phone);
    push.emit(data);

    expect(await screen.findByRole('button', { name: 'Next week' })).toBeOnTheScreen();
  });

  async function launchWithReminder() {
    const { manager, employee } = await createCompany(server);
    await createPublishedShift(manager, employee, { start: '2026-06-01T10:00:00Z' });
    const phone = await launchAppAs(server, employee);
    const listReminders = () => phone.adapters.push.state.scheduled.map(item => item.body);
    await waitUntil(() => listReminders().includes('Your shift started at 10:00.'));
    return { employee, phone, listReminders };
  }

  it('replaces the reminder to punch in with one to punch out, offline too', async () => {
    const { phone, listReminders } = await launchWithReminder();
    phone.setOnline(false);

    await pressButton('Punch in');

    await waitFor(() => expect(listReminders()).toEqual(['Your shift ended at 17:00.']));
  });

  it('follows a punch from another device while the app is closed', async () => {
    const { employee, phone, listReminders } = await launchWithReminder();
    await cleanupAsync();
    await sendTap(employee, 'in');

    await phone.runBackgroundFetch();

    expect(listReminders()).toEqual(['Your shift ended at 17:00.']);
  });

  it('cancels the reminders at sign-out', async () => {
    const { employee, listReminders } = await launchWithReminder();

    await employee.post('/auth/logout');

    await waitFor(() => expect(listReminders()).toEqual([]));
  });
});
