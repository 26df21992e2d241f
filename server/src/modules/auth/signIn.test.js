import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@hourwell/domain/time';
import { createApiClient, getBody } from '../../../testing/apiClient.js';
import { createEmail, createOrg } from '../../../testing/factories/company.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const anonymousClient = createApiClient(server.url);

async function requestCode(email) {
  await getBody(anonymousClient.post('/auth/code', { email }));
  return server.mailer.getSignInCode(email);
}

function verifyCode(email, code) {
  return anonymousClient.post('/auth/verify', { email, code });
}

async function sendWrongCodes(email, correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)));
}

async function signIn(email = createEmail()) {
  const result = await getBody(verifyCode(email, await requestCode(email)));
  return { ...result, ...createApiClient(server.url, result.token) };
}

async function inviteToNewOrg(email, name) {
  const { admin } = await createOrg(server, { name });
  return getBody(admin.post('/members', { email, fullName: 'Ivy Invited' }));
}

describe('sign-in codes', () => {
  it('signs in an unknown address without a membership', async () => {
    const { member, memberships } = await signIn();

    assert.deepEqual({ member, memberships }, { member: null, memberships: [] });
  });

  it('ignores the case and the surrounding spaces of the address', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    assert.equal((await verifyCode(` ${email.toUpperCase()} `, code)).status, 200);
  });

  it('returns 401 for a wrong code', async () => {
    const email = createEmail();

    const [response] = await sendWrongCodes(email, await requestCode(email), 1);

    assert.equal(response.status, 401);
    assert.equal(response.body.error.code, 'invalid_code');
  });

  it('returns 401 after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    server.clock.advance(10 * MINUTE_MS);

    assert.equal((await verifyCode(email, code)).status, 401);
  });

  it('accepts a code once when it is sent twice simultaneously', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    assert.deepEqual(responses.map(response => response.status).sort(), [200, 401]);
  });

  for (const [failureCount, expectedStatus] of [
    [4, 200],
    [5, 401],
  ]) {
    it(`returns ${expectedStatus} for the right code after ${failureCount} failures`, async () => {
      const email = createEmail();
      const code = await requestCode(email);
      await sendWrongCodes(email, code, failureCount);

      assert.equal((await verifyCode(email, code)).status, expectedStatus);
    });
  }

  it('returns 429 for a new code after 20 failures in a day', async () => {
    const email = createEmail();
    await sendWrongCodes(email, await requestCode(email), 20);

    assert.equal((await verifyCode(email, await requestCode(email))).status, 429);
  });
});

describe('memberships', () => {
  it('activates the only membership of an invited address', async () => {
    const { id, email } = await inviteToNewOrg(createEmail(), 'Acme');

    const { member } = await signIn(email);

    assert.deepEqual([member.id, member.status], [id, 'active']);
  });

  it('acts as the membership that an address with several selects', async () => {
    const { email } = await inviteToNewOrg(createEmail(), 'Acme');
    await inviteToNewOrg(email, 'Bolt');
    const user = await signIn(email);

    await user.post('/auth/membership', { memberId: user.memberships[1].memberId });

    assert.equal((await user.get('/me')).body.org.name, 'Bolt');
  });

  it("returns 404 for another address's membership", async () => {
    const { admin } = await createOrg(server);
    const user = await signIn();

    assert.equal((await user.post('/auth/membership', { memberId: admin.id })).status, 404);
  });

  it('returns 403 for a member route before a membership is selected', async () => {
    const user = await signIn();

    assert.equal((await user.get('/members')).status, 403);
  });
});

describe('sessions', () => {
  it('expires after 30 days without use', async () => {
    const user = await signIn();
    server.clock.advance(30 * DAY_MS);

    assert.equal((await user.get('/me')).status, 401);
  });

  it('stays valid while it is used', async () => {
    const user = await signIn();
    server.clock.advance(29 * DAY_MS);
    await user.get('/me');
    server.clock.advance(29 * DAY_MS);

    assert.equal((await user.get('/me')).status, 200);
  });

  for (const [allDevices, expectedStatuses] of [
    [false, [401, 200]],
    [true, [401, 401]],
  ]) {
    it(`revokes the expected tokens at sign-out when allDevices is ${allDevices}`, async () => {
      const email = createEmail();
      const devices = [await signIn(email), await signIn(email)];

      await devices[0].post('/auth/logout', { allDevices });

      const responses = await Promise.all(devices.map(device => device.get('/me')));
      assert.deepEqual(
        responses.map(response => response.status),
        expectedStatuses,
      );
    });
  }
});
