import { it } from 'node:test';
import { createCompany } from '../../server/testing/factories/company.js';
import { assertTextVisible, clickButton, fillField } from './support/actions.js';
import { startDesktop } from './support/desktop.js';

const { server, openSignedInPage } = await startDesktop();

it('gives a member a balance of a new leave type', async () => {
  const { admin, employee } = await createCompany(server);
  const employeePage = await openSignedInPage(employee.email);
  const adminPage = await openSignedInPage(admin.email, '/leave/types/new');
  await fillField(adminPage, 'Name', 'Vacation');
  await fillField(adminPage, 'Days earned per year', '0');
  await fillField(adminPage, 'Cap in days', '30');
  await clickButton(adminPage, 'Add leave type');

  await clickButton(adminPage, 'Team balances');
  await clickButton(adminPage, 'Eve Employee · Vacation: 0 days');
  await clickButton(adminPage, 'Adjust balance');
  await fillField(adminPage, 'Days', '12,5');
  await fillField(adminPage, 'Reason', 'Carried over');
  await clickButton(adminPage, 'Save adjustment');

  await assertTextVisible(employeePage, '12.5 days');
});
