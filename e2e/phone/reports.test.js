import { act, screen, waitFor } from '@testing-library/react-native';
import { recordDailyHours } from '../../server/testing/factories/payroll';
import { createOvertimeFixture } from '../../server/testing/factories/reports';
import { pickDateTime, pressButton, pressElement, selectOption } from './support/actions';
import { launchAppAs } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

async function openOvertimeReport() {
  const fixture = await createOvertimeFixture(server);
  const phone = await launchAppAs(server, fixture.manager, { link: '/reports' });
  await pressButton('Overtime');
  await screen.findByLabelText('Overtime: 2.0 h');
  return { ...fixture, phone };
}

it('forwards the overtime report to the HOD, who opens the snapshot (acceptance check 11)', async () => {
  const { employee, hod } = await openOvertimeReport();

  await pressButton('Forward');
  await pressElement('checkbox', 'Hal Head');
  await pressButton('Send report');
  await screen.findByText('Report forwarded');
  await recordDailyHours(server, employee, [8], '2026-06-04');

  await launchAppAs(server, hod, { link: '/notifications' });
  await pressButton(/Overtime report from Max Manager/);

  expect(await screen.findByText('From Max Manager')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overtime: 2.0 h')).toBeOnTheScreen();
});

it('updates the open report when an employee punches', async () => {
  const { employee } = await openOvertimeReport();

  await recordDailyHours(server, employee, [8], '2026-06-04');

  expect(await screen.findByRole('img', { name: 'Eve Employee: 10.0 h' })).toBeOnTheScreen();
});

it('keeps the last loaded report while offline', async () => {
  const { phone } = await openOvertimeReport();

  act(() => phone.setOnline(false));

  expect(await screen.findByText('Offline – showing last loaded data.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overtime: 2.0 h')).toBeOnTheScreen();
});

it("filters by a preset and by dates, and opens a row's timesheet", async () => {
  await openOvertimeReport();

  await selectOption('Dates', 'Last week');
  await screen.findByText('No overtime on these dates');
  await pressButton('Dates: 25 May – 31 May 2026');
  await pickDateTime('To', '2026-06-03');
  await pressButton('Show these dates');
  await pressButton('Eve Employee');

  expect(await screen.findByLabelText('Week total: 42.0 h')).toBeOnTheScreen();
});

it('shares the table as CSV', async () => {
  const { phone } = await openOvertimeReport();

  await pressButton('Share');
  await pressButton('Table as CSV');

  await waitFor(() => expect(screen.queryByText('Share report')).not.toBeOnTheScreen());
  expect(phone.sharedFiles).toEqual([
    {
      fileName: 'overtime-2026-06-01-to-2026-06-30.csv',
      text: expect.stringMatching(/Eve Employee,.*,2,42$/),
    },
  ]);
});
