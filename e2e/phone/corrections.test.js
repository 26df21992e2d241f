import { screen } from '@testing-library/react-native';
import { getBody } from '../../server/testing/apiClient';
import { createCompany } from '../../server/testing/factories/company';
import {
  createOfflinePunch,
  createPunch,
  getPunch,
  sendDelayedTap,
  sendTap,
} from '../../server/testing/factories/punches';
import { createPublishedShift } from '../../server/testing/factories/shifts';
import { pickDateTime, pressButton, typeText } from './support/actions';
import { launchAppAs } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

function createMondayPunch(member) {
  return createPunch(server, member, '2026-06-01T09:00:00Z', '2026-06-01T17:00:00Z');
}

it('applies a correction that the employee asks for and the manager approves', async () => {
  const { employee, manager } = await createCompany(server);
  const punch = await createMondayPunch(employee);
  await launchAppAs(server, employee, { link: `/punches/${punch.id}` });

  await pressButton('Ask to correct');
  await pickDateTime('In', '08:30');
  await typeText('Reason', 'Queue at the door');
  await pressButton('Send request');
  await screen.findByText('Waiting for a decision');

  await launchAppAs(server, manager, { link: '/punch-review' });
  await pressButton('Punch correction · +0.5 h');
  expect(await screen.findByText('8.0 h → 8.5 h')).toBeOnTheScreen();
  await pressButton('Approve');
  await screen.findByText('Nothing to review');

  expect(await getPunch(employee, punch)).toMatchObject({
    inAt: '2026-06-01T08:30:00.000Z',
    status: 'corrected',
  });
});

it('accepts two days of late syncs at once', async () => {
  const { employee, manager } = await createCompany(server);
  await server.clock.set('2026-06-03T08:00:00Z');
  await createOfflinePunch(server, employee, '2026-06-01T09:00:00Z', '2026-06-01T17:00:00Z');
  await createOfflinePunch(server, employee, '2026-06-02T09:00:00Z', '2026-06-02T16:00:00Z');
  await launchAppAs(server, manager);

  await pressButton('Punch review');
  await pressButton('Accept 2 late syncs');
  await pressButton('Use device time');
  await screen.findByText('Nothing to review');

  const range = { from: '2026-06-01', to: '2026-06-02' };
  expect((await getBody(employee.get(`/timesheets/${employee.id}`, range))).totalHours).toBe(15);
});

it('edits a punch from a conflict', async () => {
  const { employee, manager } = await createCompany(server);
  const punch = await createMondayPunch(employee);
  await server.clock.set('2026-06-02T08:00:00Z');
  await sendDelayedTap(server, employee, 'out', '2026-06-01T18:00:00Z');
  await launchAppAs(server, manager, { link: '/punch-review' });

  await pressButton('Punch-out conflict · +1.0 h');
  await pressButton('Edit punch');
  await typeText('Reason', 'Stayed for the late truck');
  await pressButton('Save punch');
  await screen.findByText('Nothing to review');

  expect((await getPunch(employee, punch)).outAt).toBe('2026-06-01T18:00:00.000Z');
});

it('carries a review comment over as the reason for editing the punch', async () => {
  const { employee, manager } = await createCompany(server);
  await server.clock.set('2026-06-02T08:00:00Z');
  await createOfflinePunch(server, employee, '2026-06-01T09:00:00Z', '2026-06-01T17:00:00Z');
  await launchAppAs(server, manager, { link: '/punch-review' });

  await pressButton('Eve Employee');
  await typeText('Comment (optional)', 'Left at four');
  await pressButton('Edit punch');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Left at four');
});

it('closes a forgotten punch 4 h after its shift, and files the given time', async () => {
  const { employee, manager } = await createCompany(server);
  await createPublishedShift(manager, employee, { end: '2026-06-01T13:00:00Z' });
  await sendTap(employee, 'in');
  await server.clock.set('2026-06-01T17:00:00Z');
  await launchAppAs(server, employee);

  await pressButton('Fix it');
  await pickDateTime('I left at', '13:15');
  await pressButton('Punch out and send');

  expect(await screen.findByRole('button', { name: 'Punch in' })).toBeOnTheScreen();
  await pressButton('Requests');
  expect(await screen.findByText('Mon 1 Jun, 09:00 – 13:15')).toBeOnTheScreen();
});
