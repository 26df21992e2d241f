import { screen, waitFor } from '@testing-library/react-native';
import { createCompany, createEmail } from '../../server/testing/factories/company';
import { createLeaveFixture } from '../../server/testing/factories/leave';
import { navigateBack, pressButton, pressElement, selectOption, typeText } from './support/actions';
import { launchAppAs } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

it('creates a team, and invites a person into it with their pay', async () => {
  const { admin } = await createCompany(server);
  await launchAppAs(server, admin, { link: '/employees' });

  await pressButton('Teams');
  await pressButton('Add a team');
  await typeText('Team name', 'Bakery');
  await selectOption('Manager', 'Max Manager');
  await pressButton('Save');
  await screen.findByText('0 people');
  navigateBack();

  await pressButton('Invite a person');
  await typeText('Full name', 'Ivy Invited');
  await typeText('Work e-mail', createEmail());
  await selectOption('Team', 'Bakery');
  await pressButton('Pay');
  await typeText('Hourly rate', '18,5');
  await typeText('Bank reference', 'DE89 3704 0044 0532 0130 00');
  await pressButton('Send invitation');
  await pressButton('Ivy Invited');

  expect(await screen.findByRole('button', { name: 'Resend invitation' })).toBeOnTheScreen();
  expect(screen.getByText('Max Manager')).toBeOnTheScreen();
  await pressElement('tab', 'Pay');
  expect(await screen.findByText('$18.50')).toBeOnTheScreen();
  expect(screen.getByText('•••• 3000')).toBeOnTheScreen();
});

it('sets the working weekdays and the hours per day', async () => {
  const { admin, employee } = await createCompany(server);
  await launchAppAs(server, admin, { link: `/employees/${employee.id}` });

  await pressButton('Edit Working hours');
  await pressElement('checkbox', 'Friday');
  await pressElement('checkbox', 'Sunday');
  await typeText('Hours per day', '7.5');
  await pressButton('Save');

  expect(await screen.findByText('Mon, Tue, Wed, Thu, Sun')).toBeOnTheScreen();
  expect(screen.getByText('7.5 h')).toBeOnTheScreen();
});

it('keeps a concurrent edit to a field that the form did not change', async () => {
  const { admin, employee } = await createCompany(server);
  await launchAppAs(server, admin, { link: `/employees/${employee.id}` });

  await pressButton('Edit Details');
  await typeText('Full name', 'Eve Baker');
  await admin.patch(`/members/${employee.id}`, { jobTitle: 'Head baker' });
  await pressButton('Save');
  await screen.findByText('Record saved');

  const { body: member } = await admin.get(`/members/${employee.id}`);
  expect(member).toMatchObject({ fullName: 'Eve Baker', jobTitle: 'Head baker' });
});

it('names the consequences before it deactivates a member', async () => {
  const { admin, employee } = await createCompany(server);
  await launchAppAs(server, admin, { link: `/employees/${employee.id}` });

  await pressButton('Deactivate');
  expect(await screen.findByText(/future shifts are removed/)).toBeOnTheScreen();
  expect((await employee.get('/me')).status).toBe(200);
  await pressButton('Yes, deactivate');

  expect(await screen.findByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
  expect((await employee.get('/me')).status).toBe(401);
});

it('lets a manager add a note, and add, open and delete a document', async () => {
  const { manager, employee } = await createCompany(server);
  const phone = await launchAppAs(server, manager, { link: `/employees/${employee.id}` });
  phone.adapters.files.pickFile.mockResolvedValue(new File(['Passed'], 'Résumé.txt'));

  await pressElement('tab', 'Notes');
  await pressButton('Add a note');
  await typeText('Note', 'Ready to lead a shift');
  await pressButton('Save');
  expect(await screen.findByText('Ready to lead a shift')).toBeOnTheScreen();

  await pressElement('tab', 'Documents');
  await pressButton('Add a document');
  await pressButton('Résumé.txt');
  await waitFor(() =>
    expect(phone.sharedFiles).toEqual([{ fileName: 'Résumé.txt', text: 'Passed' }]),
  );

  await pressButton('Delete Résumé.txt');
  await pressButton('Delete');
  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

it('shows an employee their own record from Settings, with no edit controls', async () => {
  const { employee } = await createLeaveFixture(server);
  await launchAppAs(server, employee, { link: '/settings' });

  await pressButton('My employee record');
  await screen.findByText('Requests go to');
  expect(screen.queryByRole('button', { name: /^(Edit|Deactivate)/ })).toBeNull();
  await pressButton('Vacation');

  expect(await screen.findByText(/Starting balance/)).toBeOnTheScreen();
});
