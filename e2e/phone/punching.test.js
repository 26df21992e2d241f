import { screen } from '@testing-library/react-native';
import { getBody } from '../../server/testing/apiClient';
import { createCompany } from '../../server/testing/factories/company';
import { sendTap } from '../../server/testing/factories/punches';
import { waitUntil } from '../../server/testing/waitUntil';
import { pressButton } from './support/actions';
import { launchAppAs } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

async function listPunches(member) {
  return (await getBody(member.get('/punches', { from: '2026-06-01', to: '2026-06-07' }))).items;
}

it('shows 8.0 h on the timesheet after punching out 8 h later (acceptance check 2)', async () => {
  const { employee } = await createCompany(server);
  await launchAppAs(server, employee);
  await pressButton('Punch in');
  await waitUntil(async () => (await listPunches(employee)).length === 1);

  await server.clock.set('2026-06-01T17:00:00Z');
  await pressButton('Punch out');
  await pressButton('My timesheet');

  expect(await screen.findByLabelText('Week total: 8.0 h')).toBeOnTheScreen();
});

it('answers a second punch-in with "Already punched in." (acceptance check 3)', async () => {
  const { employee } = await createCompany(server);
  await sendTap(employee, 'in');
  await launchAppAs(server, employee, { link: '/punch' });
  await screen.findByText('Punched in since 09:00');

  await pressButton('Punch in');

  expect(await screen.findByText('Already punched in.')).toBeOnTheScreen();
  expect(await listPunches(employee)).toHaveLength(1);
});

it('shows the manager a punch without a refresh', async () => {
  const { manager, employee } = await createCompany(server);
  await launchAppAs(server, manager, { link: '/attendance' });
  await screen.findByText('No punches today');

  await sendTap(employee, 'in');

  expect(await screen.findByText('Since 09:00')).toBeOnTheScreen();
});
