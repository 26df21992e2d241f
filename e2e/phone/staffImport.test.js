import { screen, waitFor } from '@testing-library/react-native';
import { createOrg } from '../../server/testing/factories/company';
import { createLeaveType } from '../../server/testing/factories/leave';
import { navigateBack, pickDateTime, pressButton, pressElement, signIn } from './support/actions';
import { launchApp, launchAppAs } from './support/app';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';

const server = setUpServer();

async function openImportScreen() {
  const { admin } = await createOrg(server);
  await createLeaveType(admin, { accrualDaysPerMonth: 1.5 });
  return launchAppAs(server, admin, { link: '/employees/import' });
}

function chooseFile(phone, lines) {
  phone.adapters.files.pickFile.mockResolvedValue(new File([lines.join('\n')], 'staff.csv'));
  return pressButton('Choose a file');
}

it('shows an imported member one balance on Home, in the statement and in the leave form', async () => {
  await chooseFile(await openImportScreen(), [
    'E-mail;Name;Start date;Vacation;Locker',
    'ines@example.com;Ines Prado;03/04/2023;10,25;17',
  ]);
  await pressElement('radio', 'Day first');
  expect(await screen.findByText('3 Apr 2023')).toBeOnTheScreen();
  expect(screen.getByText('Ignored column: Locker')).toBeOnTheScreen();
  await pickDateTime('Balances as of', '2026-05-31');
  await pressButton('Import and invite 1 person');
  await screen.findByText('1 person was added and invited.');

  await server.mailer.waitForEmail('ines@example.com', 'Join Acme');
  await launchApp(createPhone(server));
  await signIn(server, 'ines@example.com');

  await pressButton('11.75 days');
  expect(await screen.findByText('Balance 11.75')).toBeOnTheScreen();
  navigateBack();
  await pressButton('Apply for leave');
  expect(await screen.findByText('11.75 days available')).toBeOnTheScreen();
});

it("names the invalid cells of a file in the admin's words", async () => {
  await chooseFile(await openImportScreen(), ['Email,Name,Vacation', '', 'bo@example.com,Bo,six']);

  expect(await screen.findByText('Row 3, Vacation')).toBeOnTheScreen();
  expect(screen.getByText('This is not a number.')).toBeOnTheScreen();
});

it('shares the export as a CSV file', async () => {
  const { sharedFiles } = await openImportScreen();

  await pressButton('Export staff and balances');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles[0]).toEqual({
    fileName: 'staff-2026-06-01.csv',
    text: expect.stringContaining('Ada Admin'),
  });
});
