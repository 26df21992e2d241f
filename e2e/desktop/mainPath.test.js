import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDaysToDate, getDateInZone, getWeekRange } from '@hourwell/domain/time';
import { createCompany, createEmail } from '../../server/testing/factories/company.js';
import { createLeaveFixture } from '../../server/testing/factories/leave.js';
import {
  assertTextVisible,
  clickButton,
  fillField,
  pickDateTime,
  selectOption,
} from './support/actions.js';
import { startDesktop } from './support/desktop.js';

const { server, openSignedInPage } = await startDesktop();

it('creates an organization and invites a member, who signs in to it', async () => {
  const invitedEmail = createEmail();
  const adminPage = await openSignedInPage(createEmail());
  await clickButton(adminPage, 'Create organization');
  await fillField(adminPage, 'Organization name', 'Acme');
  await fillField(adminPage, 'Your name', 'Ada Admin');
  await clickButton(adminPage, 'Create organization');

  await clickButton(adminPage, /^Invite people/);
  await fillField(adminPage, 'Full name', 'Ivy Invited');
  await fillField(adminPage, 'Work e-mail', invitedEmail);
  await clickButton(adminPage, 'Send invitation');
  await server.mailer.waitForEmail(invitedEmail, 'Join Acme');

  await assertTextVisible(await openSignedInPage(invitedEmail), 'Hello, Ivy');
});

it('shows the manager a punch without a reload', async () => {
  const { manager, employee } = await createCompany(server);
  const managerPage = await openSignedInPage(manager.email, '/attendance');
  const employeePage = await openSignedInPage(employee.email);

  await clickButton(employeePage, 'Punch in');

  await assertTextVisible(managerPage, /Since \d\d:\d\d/);
});

it('notifies the employee when the manager approves their leave', async () => {
  const { manager, employee } = await createLeaveFixture(server);
  const nextMonday = addDaysToDate(getWeekRange(getDateInZone(new Date(), 'UTC'), 1).from, 7);
  const employeePage = await openSignedInPage(employee.email, '/leave/apply');
  await selectOption(employeePage, 'Leave type', 'Vacation');
  await pickDateTime(employeePage, 'First day', nextMonday);
  await pickDateTime(employeePage, 'Last day', addDaysToDate(nextMonday, 1));
  await clickButton(employeePage, 'Submit request');

  const managerPage = await openSignedInPage(manager.email, '/approvals');
  await clickButton(managerPage, /^Eve Employee/);
  await fillField(managerPage, 'Comment (optional)', 'Enjoy');
  await clickButton(managerPage, 'Approve');

  await employeePage.goto(`${server.url}/app/notifications`);
  await assertTextVisible(employeePage, 'Leave approved');
});

it('keeps the screen across a reload, and returns to Home with Back', async () => {
  const { employee } = await createCompany(server);
  const page = await openSignedInPage(employee.email);
  await clickButton(page, 'My timesheet');
  await page.waitForURL('**/app/timesheet');

  await page.reload();
  await assertTextVisible(page, 'Week total');
  await page.goBack();

  await assertTextVisible(page, 'Hello, Eve');
  assert.match(page.url(), /\/app\/?$/);
});
