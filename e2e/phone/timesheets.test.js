import { screen, waitFor } from '@testing-library/react-native';
import { createCompany } from '../../server/testing/factories/company';
import { createPunch, sendTapAt } from '../../server/testing/factories/punches';
import { createPublishedShift } from '../../server/testing/factories/shifts';
import { pressButton, pressElement } from './support/actions';
import { launchAppAs } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

/** Records 42 h from Monday 1 to Wednesday 3 June 2026. */
async function createOvertimeWeek(member) {
  for (const date of ['2026-06-01', '2026-06-02', '2026-06-03']) {
    await createPunch(server, member, `${date}T09:00:00Z`, `${date}T23:00:00Z`);
  }
}

it('shows 2.0 h of overtime for a week of 42 h (acceptance check 4)', async () => {
  const { employee } = await createCompany(server);
  await createOvertimeWeek(employee);
  await launchAppAs(server, employee);

  await pressButton('My timesheet');

  expect(await screen.findByLabelText('Overtime: 2.0 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Week total: 42.0 h')).toBeOnTheScreen();
});

it("explains a day's hours, starting from the ring on Home", async () => {
  const { manager, employee } = await createCompany(server);
  await createPublishedShift(manager, employee, { breakMin: 30 });
  await createPunch(server, employee, '2026-06-01T09:00:00Z', '2026-06-01T12:00:00Z');
  await createPunch(server, employee, '2026-06-01T12:10:00Z', '2026-06-01T17:00:00Z');
  await launchAppAs(server, employee);

  await pressButton('7.5 h of 7.5 h this week');
  await pressButton('Mon 1 Jun · Today');

  expect(await screen.findByText('7:50:00')).toBeOnTheScreen();
  expect(screen.getByText('−0:20:00')).toBeOnTheScreen();
  expect(screen.getByText('7:30:00 = 7.5 h')).toBeOnTheScreen();
});

it('moves a late member to "In" on the open board, and opens their timesheet', async () => {
  const { manager, employee } = await createCompany(server);
  await createPublishedShift(manager, employee);
  await server.clock.set('2026-06-01T09:10:00Z');
  await launchAppAs(server, manager, { link: '/attendance' });
  await screen.findByText('10 min late');

  await sendTapAt(server, employee, 'in', '2026-06-01T09:12:00Z');
  await screen.findByText('Since 09:12');
  await pressElement('tab', 'In 1');

  await waitFor(() => expect(screen.queryByText('Max Manager')).not.toBeOnTheScreen());
  expect(screen.getByText('12 min late')).toBeOnTheScreen();

  await pressButton('Eve Employee');

  expect(await screen.findByText('Still punched in')).toBeOnTheScreen();
  expect(screen.getByLabelText('Week total: 0.0 h')).toBeOnTheScreen();
});

it("shares the team's week as a CSV file", async () => {
  const { manager, employee } = await createCompany(server);
  await createOvertimeWeek(employee);
  const { sharedFiles } = await launchAppAs(server, manager, { link: '/team-timesheets' });
  await screen.findByText('2.0 h overtime');

  await pressButton('Export as CSV');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles[0].fileName).toBe('timesheets-2026-06-01.csv');
  expect(sharedFiles[0].text).toContain(`${employee.email},,14,14,14,0,0,0,0,42,2,`);
});
