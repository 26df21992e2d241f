import { screen } from '@testing-library/react-native';
import { createOrg } from '../../server/testing/factories/company';
import { adjustBalance, createAccrualFixture } from '../../server/testing/factories/leave';
import { pickDateTime, pressButton, pressElement, selectOption, typeText } from './support/actions';
import { launchAppAs } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

it('explains a balance on Home with its statement, a loss notice and a projection', async () => {
  const { employee } = await createAccrualFixture(server, { capDays: 6.5, carryOver: false });
  await server.clock.set('2026-12-02T09:00:00Z');
  await launchAppAs(server, employee);

  await pressButton('6.5 days');
  expect(await screen.findByText('Cap withheld 0.5 days')).toBeOnTheScreen();
  expect(screen.getByText('52.0 h available, at 8 h a day')).toBeOnTheScreen();
  expect(screen.getByText('6.5 days will expire on 1 Jan')).toBeOnTheScreen();

  await pressButton('What will I have on…');
  await pickDateTime('Go to date', '2027-05-10');
  expect(await screen.findByText('5 days')).toBeOnTheScreen();
});

it('lets an admin find who is at the cap, and adjust that balance', async () => {
  const fixture = await createAccrualFixture(server, { capDays: 10 });
  await launchAppAs(server, fixture.admin, { link: '/leave/team-balances' });
  await pressElement('tab', 'At the cap');
  await screen.findByText('Nobody is at the cap');

  await adjustBalance(fixture, 9);
  await pressButton('Eve Employee');
  await pressButton('Adjust balance');
  await typeText('Days', '-2,5');
  await typeText('Reason', 'Paid out');
  await pressButton('Save adjustment');

  expect(await screen.findByText('Balance 7.5')).toBeOnTheScreen();
});

it('lets a new admin add the starter types, change a rate and tick public holidays', async () => {
  const { admin } = await createOrg(server);
  await launchAppAs(server, admin);

  await pressButton('Add leave types');
  await pressButton('Add Vacation, Sick and Unpaid');
  await pressButton('Vacation');
  await typeText('Days earned per year', '7');
  await pressButton('Save');
  expect(await screen.findByText(/Earns 7 days a year \(0.58 days a month\)/)).toBeOnTheScreen();

  await pressButton('Add public holidays');
  await selectOption('Country', 'Andorra');
  await pressElement('checkbox', 'Epiphany');
  await pressButton(/^Add \d+ holidays$/);
  expect(await screen.findByLabelText('Remove Christmas Day')).toBeOnTheScreen();
  expect(screen.queryByText('Epiphany')).not.toBeOnTheScreen();
});
