import { screen } from '@testing-library/react-native';
import { getBody } from '../../server/testing/apiClient';
import { requestLeave } from '../../server/testing/factories/leave';
import {
  createShiftFixture,
  listShiftMemberIds,
  requestChange,
  requestSwap,
} from '../../server/testing/factories/shiftRequests';
import { buildShiftTimes, createPublishedShift } from '../../server/testing/factories/shifts';
import { pickDateTime, pressButton, pressElement, selectOption, typeText } from './support/actions';
import { launchAppAs } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

it('swaps two shifts once the colleague accepts and the manager approves', async () => {
  const fixture = await createShiftFixture(server);
  const { employee, colleague, manager } = fixture;
  await launchAppAs(server, employee, { link: '/schedule' });

  await pressButton('Eve Employee, Tue 2 Jun, 09:00 – 17:00, Published');
  await pressButton('Swap a shift');
  await selectOption('Colleague', 'Cory Colleague');
  await typeText('Reason', 'Exam');
  await pressButton('Send request');
  await screen.findByText('Waiting for Cory Colleague');

  await launchAppAs(server, colleague, { link: '/requests' });
  await pressButton('Needs your answer');
  await pressButton('Accept');
  await selectOption('Shift in return', 'Wed 3 Jun, 09:00 – 17:00');
  await pressButton('Accept swap');
  await screen.findByText('Waiting for Max Manager');

  await launchAppAs(server, manager, { link: '/approvals' });
  await pressButton('Shift swap');
  await pressButton('Approve');
  await screen.findByText('Nothing to approve');

  expect(await listShiftMemberIds(fixture)).toEqual([colleague.id, employee.id]);
});

it('asks for new times for a chosen shift, and cancels the request', async () => {
  const { employee, manager } = await createShiftFixture(server);
  await createPublishedShift(manager, employee, buildShiftTimes('2026-06-04', '12:00', '20:00'));
  await launchAppAs(server, employee, { link: '/requests' });

  await pressButton('New request');
  await pressButton('Change a shift');
  await selectOption('Shift', 'Thu 4 Jun, 12:00 – 20:00');
  await pickDateTime('Start', '14:00');
  await typeText('Reason', 'Dentist');
  await pressButton('Send request');
  await pressButton('Cancel request');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Cancelled by Eve Employee')).toBeOnTheScreen();
  expect(screen.getByText('Thu 4 Jun, 14:00 – 20:00')).toBeOnTheScreen();
});

it('declines a swap', async () => {
  const fixture = await createShiftFixture(server);
  const request = await getBody(requestSwap(fixture));
  await launchAppAs(server, fixture.colleague, { link: `/requests/${request.id}` });

  await pressButton('Decline');
  await pressButton('Yes, decline');

  expect(await screen.findByText('Declined by Cory Colleague')).toBeOnTheScreen();
});

it('filters the live approvals, and denies a change whose shift was deleted', async () => {
  const fixture = await createShiftFixture(server);
  const { employee, manager, leaveType, shift } = fixture;
  await getBody(requestLeave(employee, leaveType));
  await launchAppAs(server, manager, { link: '/approvals' });
  await pressElement('tab', 'Shifts 0');
  await screen.findByText('Nothing to approve');

  await getBody(requestChange(fixture));
  await manager.delete(`/shifts/${shift.id}`);
  await pressButton('Shift change');
  await screen.findByText('This can no longer be approved');
  await pressButton('Deny');
  await screen.findByText('Nothing to approve');
  await pressElement('tab', 'History');
  await pressButton('Denied');

  expect(await screen.findByText('Denied by Max Manager')).toBeOnTheScreen();
});
