import { screen } from '@testing-library/react-native';
import { createLeaveFixture, getBalance, requestLeave } from '../../server/testing/factories/leave';
import { navigateBack, pickDateTime, pressButton, selectOption } from './support/actions';
import { launchAppAs } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

it('blocks a request for 4 days when 3 are available (acceptance check 5)', async () => {
  const { employee } = await createLeaveFixture(server, { availableDays: 3 });
  await launchAppAs(server, employee);

  await pressButton('Apply for leave');
  await selectOption('Leave type', 'Vacation');
  await pickDateTime('First day', '2026-06-08');
  await pickDateTime('Last day', '2026-06-11');
  await pressButton('Submit request');

  expect(await screen.findByText(/^Not enough balance: 3 days available/)).toBeOnTheScreen();
});

it('moves approved days from pending to used, and notifies the employee (acceptance check 6)', async () => {
  const { employee, manager, leaveType } = await createLeaveFixture(server);
  await requestLeave(employee, leaveType);
  await launchAppAs(server, manager);

  await pressButton('Approvals');
  await pressButton('Eve Employee');
  await pressButton('Approve');
  await screen.findByText('Nothing to approve');

  expect(await getBalance(employee, leaveType)).toMatchObject({ usedDays: 2, pendingDays: 0 });
  await launchAppAs(server, employee, { link: '/notifications' });
  expect(await screen.findByText('Leave approved')).toBeOnTheScreen();
  navigateBack();
  expect(await screen.findByText('8 days')).toBeOnTheScreen();
});
