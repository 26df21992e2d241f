import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../dev/fakeApi';
import { createCompany, createEmail, createOrg } from '../../server/testing/factories/company';
import { pressButton, selectOption, signIn, typeText } from './support/actions';
import { launchApp, launchAppAs } from './support/app';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';

const server = setUpServer();

it('makes the creator of an organization its admin, on an empty Home (acceptance check 1)', async () => {
  await launchApp(createPhone(server));
  await signIn(server, createEmail());

  await pressButton('Create organization');
  await typeText('Organization name', 'Acme');
  await typeText('Your name', 'Ada Admin');
  await pressButton('Create organization');

  expect(await screen.findByText('No leave types yet – admin adds them')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Invite people' })).toBeOnTheScreen();
});

it('leads an invited member to the organization that invited them', async () => {
  const { admin } = await createCompany(server, { org: { name: 'Acme' } });
  const email = createEmail();
  await launchAppAs(server, admin, { link: '/employees/new' });
  await typeText('Full name', 'Ivy Invited');
  await typeText('Work e-mail', email);
  await selectOption('Manager', 'Max Manager');
  await pressButton('Send invitation');
  await server.mailer.waitForEmail(email, 'Join Acme');

  await launchApp(createPhone(server));
  await signIn(server, email);

  expect(await screen.findByText('Monday 1 June · Acme')).toBeOnTheScreen();
});

it('lets a member of several organizations choose one', async () => {
  const { employee } = await createCompany(server);
  const { admin } = await createOrg(server, { name: 'Bolt' });
  await admin.post('/members', { email: employee.email, fullName: 'Eve Employee' });
  await launchApp(createPhone(server));
  await signIn(server, employee.email);

  await pressButton('Bolt');

  expect(await screen.findByText('Monday 1 June · Bolt')).toBeOnTheScreen();
});

it('returns to sign-in when the token is revoked', async () => {
  const { employee } = await createCompany(server);
  await launchAppAs(server, employee);

  await employee.post('/auth/logout', { allDevices: true });

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
});

describe('with the fake API', () => {
  async function requestCode(mode) {
    const fakeApi = createFakeApi({ clock: server.clock, logCode: jest.fn() });
    Object.assign(fakeApi.mode, mode);
    await launchApp(createPhone(server, { httpAdapter: fakeApi.httpAdapter }));
    await typeText('Work e-mail', 'eve@example.com');
    await pressButton('Send code');
    return fakeApi;
  }

  it('keeps the form when the server is unreachable', async () => {
    await requestCode({ isOffline: true });

    expect(await screen.findByText(/^Cannot reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('eve@example.com');
  });

  it('offers a retry when the server takes over 10 s', async () => {
    await requestCode({ delayMs: 10_001 });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows an inline message for a wrong code', async () => {
    const fakeApi = await requestCode();
    await typeText('Code', '123456');
    fakeApi.mode.refusal = { status: 401, code: 'invalid_code' };

    await pressButton('Sign in');

    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });
});
