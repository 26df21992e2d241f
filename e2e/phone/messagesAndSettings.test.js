import { screen } from '@testing-library/react-native';
import { createApiClient, getBody } from '../../server/testing/apiClient';
import { createCompany, createOrg } from '../../server/testing/factories/company';
import { sendDirectMessage, sendReply } from '../../server/testing/factories/messages';
import { waitUntil } from '../../server/testing/waitUntil';
import { pressButton, pressElement, selectOption, signIn, typeText } from './support/actions';
import { launchAppAs } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

async function listItems(member, path, query) {
  return (await getBody(member.get(path, query))).items;
}

describe('Messages', () => {
  it('counts a new message on Home without a refresh, and marks it as read on opening', async () => {
    const { manager, employee } = await createCompany(server);
    await launchAppAs(server, employee);

    await sendDirectMessage(manager, employee, 'Can you start at 8?');
    await pressButton('Messages, 1 unread');
    await pressButton('Max Manager');

    expect(await screen.findByLabelText('Max Manager: Can you start at 8?')).toBeOnTheScreen();
    const readerId = await waitUntil(
      async () => (await listItems(manager, '/messages'))[0].latestMessage.readBy[0],
    );
    expect(readerId).toBe(employee.id);
  });

  it('starts a direct thread, and keeps a reply that fails offline until it is sent', async () => {
    const { employee } = await createCompany(server);
    const phone = await launchAppAs(server, employee, { link: '/messages/new' });
    await selectOption('Person', 'Max Manager');
    await typeText('Message', 'My bus is late');
    await pressButton('Send');
    await screen.findByLabelText('You: My bus is late');

    phone.setOnline(false);
    await typeText('Message', 'Ten minutes');
    await pressButton('Send');
    await screen.findByText('You are offline. Connect and try again.');
    phone.setOnline(true);
    await pressButton('Send');

    expect(await screen.findByLabelText('You: Ten minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it("announces to a manager's team and shows a reply without a refresh", async () => {
    const { manager, employee } = await createCompany(server);
    await launchAppAs(server, manager, { link: '/messages/new' });
    await pressElement('tab', 'A team');
    await typeText('Message', 'Stock count on Friday');
    await pressButton('Send');
    await screen.findByText('No replies yet');

    const [thread] = await listItems(employee, '/messages');
    await sendReply(employee, thread.latestMessage, 'I can stay late');

    expect(await screen.findByText('I can stay late')).toBeOnTheScreen();
    expect(await screen.findByText('Read by 1 person')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('stores a notification toggle on the server', async () => {
    const { admin } = await createOrg(server);
    await launchAppAs(server, admin, { link: '/settings/notifications' });

    await pressElement('switch', 'E-mail: Messages');

    const preference = await waitUntil(async () =>
      (await listItems(admin, '/notifications/preferences')).find(item => !item.isEmailEnabled),
    );
    expect(preference).toEqual({
      category: 'messages',
      isEmailEnabled: false,
      isAlertEnabled: true,
    });
  });

  it("saves an admin's name and the organization's overtime threshold", async () => {
    const { admin } = await createOrg(server);
    await launchAppAs(server, admin, { link: '/settings' });

    await pressButton('Change name');
    await typeText('Your name', 'Ada Stone');
    await pressButton('Save');
    await screen.findByText('Ada Stone');
    await pressButton('Organization');
    await typeText('Overtime after (hours a week)', '37,5');
    await pressButton('Save');
    await screen.findByText('Organization saved');

    expect((await getBody(admin.get('/me'))).org.overtimeWeeklyHours).toBe(37.5);
  });

  it('switches to another organization', async () => {
    const { admin } = await createOrg(server);
    const { admin: otherAdmin } = await createOrg(server, { name: 'Bolt' });
    await otherAdmin.post('/members', { email: admin.email, fullName: 'Ada Admin' });
    await launchAppAs(server, admin);
    await pressButton('Settings');

    await pressElement('radio', 'Bolt');

    expect(await screen.findByText('Monday 1 June · Bolt')).toBeOnTheScreen();
  });

  it('warns of an unsent punch at sign-out, and sends it after the next sign-in', async () => {
    const { manager, employee } = await createCompany(server);
    const phone = await launchAppAs(server, employee);
    await screen.findByRole('button', { name: 'Punch in', disabled: false });
    phone.setOnline(false);
    await pressButton('Punch in');
    await pressButton('Settings');

    await pressButton('Sign out');
    await screen.findByText(/^1 punch has not been sent yet/);
    await pressButton('Yes, sign out');
    await screen.findByLabelText('Work e-mail');
    phone.setOnline(true);
    await signIn(server, employee.email);

    const query = { from: '2026-06-01', to: '2026-06-01' };
    const punch = await waitUntil(async () => (await listItems(manager, '/punches', query))[0]);
    expect(punch.memberId).toBe(employee.id);
  });

  it('signs out all devices only when the server confirms', async () => {
    const { admin } = await createOrg(server);
    const otherDevice = createApiClient(server.url, await server.createToken(admin.email));
    const phone = await launchAppAs(server, admin, { link: '/settings' });

    phone.setOnline(false);
    await pressButton('Sign out all devices');
    await pressButton('Yes, sign out');
    await screen.findByText('Your devices are still signed in');
    phone.setOnline(true);
    await pressButton('Sign out all devices');
    await pressButton('Yes, sign out');

    expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
    expect((await otherDevice.get('/me')).status).toBe(401);
  });
});
