import { screen } from '@testing-library/react-native';
import { io } from 'socket.io-client';
import { getBody } from '../../server/testing/apiClient';
import { createLeaveFixture, decideLeave, getBalance } from '../../server/testing/factories/leave';
import {
  createApprovedFixture,
  createPendingFixture,
} from '../../server/testing/factories/leaveRequests';
import { navigateBack, pickDateTime, pressButton, typeText } from './support/actions';
import { launchAppAs } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

it('blocks a request for 4 days when 3 are available (acceptance check 5)', async () => {
  const { employee, leaveType } = await createLeaveFixture(server, { availableDays: 3 });
  await launchAppAs(server, employee, { link: '/leave/apply' });

  await pickDateTime('First day', '2026-06-08');
  await pickDateTime('Last day', '2026-06-11');

  expect(await screen.findByText(/^Not enough balance: 3 days available/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit request' })).toBeDisabled();

  await pickDateTime('Last day', '2026-06-10');
  await pressButton('Submit request');
  await screen.findByText('Request sent');

  expect(await getBalance(employee, leaveType)).toMatchObject({ pendingDays: 3 });
});

it('moves approved days from pending to used, and notifies the employee (acceptance check 6)', async () => {
  const { employee, manager, leaveType } = await createPendingFixture(server);
  await launchAppAs(server, manager);

  await pressButton('Approvals');
  await pressButton('Eve Employee');
  await screen.findByText('10 days → 8 days');
  await pressButton('Approve');
  await screen.findByText('Nothing to approve');

  expect(await getBalance(employee, leaveType)).toMatchObject({ usedDays: 2, pendingDays: 0 });
  await launchAppAs(server, employee, { link: '/notifications' });
  expect(await screen.findByText('Leave approved')).toBeOnTheScreen();
  navigateBack();
  expect(await screen.findByText('8 days')).toBeOnTheScreen();
});

it('denies a request from its notification’s link, and shows the comment in the timeline', async () => {
  const { manager, request } = await createPendingFixture(server);
  await launchAppAs(server, manager, { link: `/leave/requests/${request.id}` });

  await pressButton('Review and decide');
  await typeText('Comment (optional)', 'Stock count');
  await pressButton('Deny');

  expect(await screen.findByText('Denied by Max Manager')).toBeOnTheScreen();
  expect(screen.getByText('“Stock count”')).toBeOnTheScreen();
});

it('opens a pressed notification’s request without the sheet of the request on screen', async () => {
  const { employee, manager, leaveType, request } = await createPendingFixture(server);
  const dates = { startDate: '2026-06-15', endDate: '2026-06-16' };
  const laterRequest = await getBody(
    employee.post('/leave-requests', { leaveTypeId: leaveType.id, ...dates }),
  );
  const phone = await launchAppAs(server, manager, { link: `/leave/requests/${request.id}` });
  await pressButton('Review and decide');
  await typeText('Comment (optional)', 'Stock count');

  phone.adapters.push.emit({ link: `/leave/requests/${laterRequest.id}` });

  expect(await screen.findByText('Mon 15 Jun – Tue 16 Jun')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Stock count')).not.toBeOnTheScreen();
});

it('cancels approved leave from My leave', async () => {
  const { employee, leaveType } = await createApprovedFixture(server);
  await launchAppAs(server, employee, { link: '/leave/requests' });

  await pressButton('Mon 8 Jun – Tue 9 Jun');
  await pressButton('Cancel leave');
  await pressButton('Yes, cancel leave');

  expect(await screen.findByText('Cancelled by Eve Employee')).toBeOnTheScreen();
  expect(await getBalance(employee, leaveType)).toMatchObject({ availableDays: 10 });
});

it('says who decided first and how when a second decision is refused', async () => {
  const { admin, manager, request } = await createPendingFixture(server);
  // Without a connected socket, the sheet learns of the first decision only from the refusal.
  const createSocket = (url, options) => io(url, { ...options, autoConnect: false });
  await launchAppAs(server, manager, { link: '/approvals', adapters: { createSocket } });
  await pressButton('Eve Employee');
  await pressButton('2 days');
  await screen.findAllByText('Counted');

  await decideLeave(admin, request, 'denied');
  await pressButton('Approve');

  expect(await screen.findByText('Ada Admin already denied this request')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
