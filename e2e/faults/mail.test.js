import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { getBody } from '../../server/testing/apiClient.js';
import { createEmail } from '../../server/testing/factories/company.js';
import { decideLeave } from '../../server/testing/factories/leave.js';
import { importStaffFile } from '../../server/testing/factories/staffFiles.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { createDecisionFixture } from './support/actions.js';
import { waitForJobCompletion, waitForJobFailure } from './support/database.js';
import { createInstallation } from './support/installation.js';

const INVITATION_COUNT = 24;

const installation = await createInstallation();
const { smtp } = installation;
const server = await installation.startServer();

describe('with a backlog of invitations', () => {
  /** Occupies every job worker, until `smtp.resumeReplies` is called. */
  async function createBacklog(admin) {
    const rows = Array.from({ length: INVITATION_COUNT }, () => `${createEmail()},Ivy Imported`);
    await waitForJobCompletion(installation, 'send_email');
    smtp.mailer.emails.length = 0;
    smtp.pauseReplies('Join');
    await getBody(importStaffFile(admin, ['Email,Full name', ...rows]));
  }

  it('sends a sign-in code at once', async testContext => {
    const { admin } = await createDecisionFixture(server);
    await createBacklog(admin);
    testContext.after(smtp.resumeReplies);

    await getBody(admin.post('/auth/code', { email: admin.email }));

    assert.match(smtp.mailer.emails.find(({ to }) => to === admin.email).subject, /sign-in code/);
  });

  it('sends a decision ahead of the backlog', async () => {
    const { admin, manager, employee, request } = await createDecisionFixture(server);
    await createBacklog(admin);

    await getBody(decideLeave(manager, request));
    smtp.resumeReplies();

    const decisionEmail = await smtp.mailer.waitForEmail(employee.email, 'approved');
    assert.ok(smtp.mailer.emails.indexOf(decisionEmail) < INVITATION_COUNT / 2);
  });
});

describe('while the mail server is down', () => {
  let fixture;

  before(async () => {
    fixture = await createDecisionFixture(server);
    await waitForJobCompletion(installation, 'send_email');
    await smtp.stop();
  });

  it('says so at sign-in', async () => {
    const { status, body } = await fixture.admin.post('/auth/code', { email: createEmail() });

    assert.deepEqual([status, body.error.code], [503, 'mail_unavailable']);
  });

  it('accepts a decision, and sends its e-mail when the mail server is back', async testContext => {
    await getBody(decideLeave(fixture.manager, fixture.request));
    await waitForJobFailure(installation, 'send_email');

    const restartedSmtp = await startSmtpServer(Number(new URL(smtp.url).port));
    testContext.after(restartedSmtp.stop);
    await waitForJobCompletion(installation, 'send_email');

    assert.deepEqual(
      restartedSmtp.mailer.emails.map(email => email.to),
      [fixture.employee.email],
    );
  });
});
