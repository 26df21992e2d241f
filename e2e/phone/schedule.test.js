import { screen } from '@testing-library/react-native';
import { createCompany } from '../../server/testing/factories/company';
import { createApprovedLeave, createLeaveFixture } from '../../server/testing/factories/leave';
import {
  addShift,
  buildShiftTimes,
  listVisibleShifts,
} from '../../server/testing/factories/shifts';
import { pickDateTime, pressButton, selectOption, typeText } from './support/actions';
import { launchAppAs } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

it('rejects 15–20 for an employee who works 09–17 on Monday (acceptance check 7)', async () => {
  const { manager, employee } = await createCompany(server);
  await addShift(manager, employee, buildShiftTimes('2026-06-01', '09:00', '17:00'));
  await launchAppAs(server, manager, { link: '/schedule?date=2026-06-01' });

  await pressButton('Add shift');
  await selectOption('Employee', 'Eve Employee');
  await pickDateTime('Start', '15:00');
  await pickDateTime('End', '20:00');
  await pressButton('Save shift');

  expect(await screen.findByText(/^This overlaps another shift/)).toBeOnTheScreen();
  expect(await listVisibleShifts(manager)).toHaveLength(1);
});

it('shows the employee an overnight shift that the manager adds and publishes', async () => {
  const { manager, employee } = await createCompany(server);
  await launchAppAs(server, manager, { link: '/schedule' });

  await pressButton('Add a shift for Eve Employee on Tue 2 Jun');
  await pickDateTime('Start', '22:00');
  await pickDateTime('End', '06:00');
  await typeText('Break (minutes)', '30');
  await pressButton('Save shift');
  await screen.findByText('1 draft');
  await pressButton('Publish');
  await pressButton('Publish week');
  await screen.findByText('All shifts are published');

  await launchAppAs(server, employee, { link: '/schedule' });
  expect(await screen.findByText('22:00 – 06:00')).toBeOnTheScreen();
  expect(screen.getByText('7.5 h scheduled')).toBeOnTheScreen();
});

it('hides a draft from the employee, and shows it live once it is published', async () => {
  const { manager, employee } = await createCompany(server);
  await addShift(manager, employee, buildShiftTimes('2026-06-03'));
  await launchAppAs(server, employee, { link: '/schedule' });
  await screen.findByText('No shifts this week');

  await manager.post('/weeks/2026-W23/publish');

  expect(await screen.findByText('8.0 h scheduled')).toBeOnTheScreen();
});

it('edits and then deletes a shift', async () => {
  const { manager, employee } = await createCompany(server);
  await addShift(manager, employee);
  await launchAppAs(server, manager, { link: '/schedule' });

  await pressButton('Eve Employee, Mon 1 Jun, 09:00 – 17:00, Draft');
  await pickDateTime('End', '13:00');
  await pressButton('Save shift');
  await pressButton('Eve Employee, Mon 1 Jun, 09:00 – 13:00, Draft');
  await pressButton('Delete shift');
  await pressButton('Delete');

  expect(await screen.findByText('No shifts this week')).toBeOnTheScreen();
});

it('copies last week and lists the skipped shift', async () => {
  const fixture = await createLeaveFixture(server);
  await addShift(fixture.manager, fixture.employee, buildShiftTimes('2026-06-01'));
  await addShift(fixture.manager, fixture.employee, buildShiftTimes('2026-06-02'));
  await createApprovedLeave(fixture, { startDate: '2026-06-08', endDate: '2026-06-08' });
  await launchAppAs(server, fixture.manager, { link: '/schedule?date=2026-06-08' });

  await pressButton('Copy last week');
  await pressButton('Copy shifts');

  expect(await screen.findByText('1 shift copied as a draft')).toBeOnTheScreen();
  expect(screen.getByText('On approved leave')).toBeOnTheScreen();
});
