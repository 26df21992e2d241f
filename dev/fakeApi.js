// An in-memory stand-in for the API, passed to the app as its `httpAdapter`. It implements sign-in
// and punches, and answers other GET routes from the records that a test stores in it.
import { API_RESPONSE_HEADER } from '@hourwell/domain/apiResponse';
import { getTapFlag } from '@hourwell/domain/punches/flags';
import { tapSchema } from '@hourwell/domain/punches/schemas';
import { AxiosError } from 'axios';

const createErrorReply = (status, code) => [
  status,
  { error: { code, message: code, details: {} } },
];
const sleep = durationMs => new Promise(resolve => setTimeout(resolve, durationMs));

export function createFakeApi({ clock, member, org, logCode = console.log }) {
  /** `refusal` is `{ status, code }`; `foreignReply` is the `{ status, body }` of a captive portal. */
  const mode = { delayMs: 0, isOffline: false, refusal: null, foreignReply: null };
  const receivedTaps = [];
  const recordsByPath = new Map([['/me', { member, org }]]);
  const codeByEmail = new Map();
  const punchByClientId = new Map();
  const findOpenPunch = () => [...punchByClientId.values()].find(punch => !punch.outAt) ?? null;

  function sendCode({ email }) {
    const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
    codeByEmail.set(email, code);
    logCode(code);
    return [204, ''];
  }

  function verifyCode({ email, code }) {
    return codeByEmail.get(email) === code
      ? [200, { token: 'fake-token', member, memberships: [{ memberId: member.id }] }]
      : createErrorReply(401, 'invalid_code');
  }

  function recordTap(body) {
    const tap = tapSchema.parse(body);
    const openPunch = findOpenPunch();
    receivedTaps.push(body);
    if (punchByClientId.has(tap.clientId)) {
      return [200, punchByClientId.get(tap.clientId)];
    }
    if (Boolean(openPunch) === (tap.kind === 'in')) {
      return createErrorReply(409, openPunch ? 'already_punched_in' : 'not_punched_in');
    }

    const now = clock.now();
    const flags = [...(openPunch?.flags ?? []), getTapFlag(tap, now)].filter(Boolean);
    const punch = openPunch
      ? Object.assign(openPunch, { status: 'closed', outAt: now, flags })
      : { id: tap.clientId, memberId: member.id, status: 'open', inAt: now, outAt: null, flags };
    punchByClientId.set(tap.clientId, punch);
    return [openPunch ? 200 : 201, punch];
  }

  const handlerByRoute = {
    'post /auth/code': sendCode,
    'post /auth/verify': verifyCode,
    'post /punches': recordTap,
    'get /punch-state': () => [200, { openPunch: findOpenPunch() }],
  };

  function getReply({ method, url, data }) {
    const handler = handlerByRoute[`${method} ${url}`];
    if (mode.foreignReply) {
      return [mode.foreignReply.status, mode.foreignReply.body];
    }
    if (mode.refusal) {
      return createErrorReply(mode.refusal.status, mode.refusal.code);
    }
    if (handler) {
      return handler(JSON.parse(data ?? '{}'));
    }
    return recordsByPath.has(url)
      ? [200, recordsByPath.get(url)]
      : createErrorReply(404, 'not_found');
  }

  async function httpAdapter(config) {
    if (mode.isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (mode.delayMs > config.timeout) {
      await sleep(config.timeout);
      throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT, config);
    }

    await sleep(mode.delayMs);
    const [status, body] = getReply(config);
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const headers = mode.foreignReply ? {} : { [API_RESPONSE_HEADER]: '1' };
    return { status, data, headers, config };
  }

  return { httpAdapter, mode, receivedTaps, recordsByPath };
}
