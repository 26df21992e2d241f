import { act, screen, waitFor } from '@testing-library/react-native';
import { createMember } from '../../server/testing/factories/company';
import {
  createFinalizedFixture,
  createPayrollFixture,
  recordDailyHours,
} from '../../server/testing/factories/payroll';
import { navigateBack, pressButton, pressElement, typeText } from './support/actions';
import { launchAppAs } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

it('previews a payslip with a bonus, and disables its controls once finalized', async () => {
  const { admin, employee, period } = await createPayrollFixture(server);
  await recordDailyHours(server, employee, [14, 14, 14]);
  await launchAppAs(server, admin, { link: `/payroll/${period.id}` });

  await pressButton('Eve Employee');
  await pressButton('Add bonus');
  await typeText('Amount (USD)', '50');
  await pressElement('switch', 'Pay by direct deposit');
  await pressButton('Save bonus');
  await screen.findByText('Paid by direct deposit');
  for (const text of ['2:00:00 h × $20.00 × 1.5', '$860.00', '-$86.00', '-$8.60']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('$815.40')).toHaveLength(2);

  navigateBack();
  await pressButton('Finalize');
  await pressButton('Finalize anyway');
  await screen.findByText('Finalized');
  await pressButton('Eve Employee');
  await screen.findByText('A finalized payslip cannot be changed.');
  expect(screen.getByRole('button', { name: 'Edit bonus' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Adjust gross' })).toBeDisabled();
});

it('prefills the next period, and leads from its warning to the adjustment', async () => {
  const { admin } = await createPayrollFixture(server, {
    employee: { payType: 'salaried', annualSalary: 52_000, hireDate: '2026-06-10' },
  });
  await launchAppAs(server, admin, { link: '/payroll' });

  await pressButton('New pay period');
  await pressButton('Create draft');
  await pressElement('tab', /^Warnings/);
  await pressButton('Joined mid-period');
  await typeText('Amount (USD)', '-400');
  await typeText('Reason', 'Started on Wednesday');
  await pressButton('Save adjustment');

  expect(await screen.findByText('$600.00')).toBeOnTheScreen();
  expect(screen.getByText('8 Jun – 14 Jun 2026')).toBeOnTheScreen();
});

it("opens the member's Pay tab from a missing pay rate warning", async () => {
  const { admin, period } = await createPayrollFixture(server, { employee: { hourlyRate: null } });
  await launchAppAs(server, admin, { link: `/payroll/${period.id}` });

  await pressElement('tab', /^Warnings/);
  await pressButton('Eve Employee');

  expect(await screen.findByRole('tab', { name: 'Pay', selected: true })).toBeOnTheScreen();
});

it('lets an employee share their payslip, and keeps showing it offline', async () => {
  const { employee } = await createFinalizedFixture(server);
  const phone = await launchAppAs(server, employee, { link: '/pay' });

  await pressButton('Net pay $815.40');
  await pressButton('Download or share PDF');
  await waitFor(() => expect(phone.sharedFiles[0].text).toMatch(/^%PDF/));

  act(() => phone.setOnline(false));
  expect(await screen.findByText('Offline – showing last loaded data.')).toBeOnTheScreen();
  expect(screen.getByText('$860.00')).toBeOnTheScreen();
});

it("denies an employee another member's payslip", async () => {
  const fixture = await createFinalizedFixture(server);
  const colleague = await createMember(server, fixture.admin);

  await launchAppAs(server, colleague, { link: `/payslips/${fixture.payslip.id}` });
  expect(await screen.findByText('Access denied')).toBeOnTheScreen();

  navigateBack();
  await pressButton('My pay & benefits');
  expect(await screen.findByText('No payslips yet')).toBeOnTheScreen();
});
