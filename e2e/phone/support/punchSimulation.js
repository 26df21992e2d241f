// Runs a script of steps on the phones of one member, against the real server. Each tap has a unique
// note, by which it is found again.
import { AxiosError } from 'axios';
import { getBody } from '../../../server/testing/apiClient';
import { START_INSTANT } from '../../../server/testing/constants';
import { createOrg } from '../../../server/testing/factories/company';
import { readPunchedInAt } from '../../../src/services/punches/punchState';
import { createPhone } from './phone';
import { loadServices } from './services';

export const DEVICE_COUNT = 2;
export const NETWORK_MODES = ['online', 'offline', 'lost_replies'];

async function createDevice(server, member) {
  const phone = createPhone(server);
  const device = { phone, networkMode: 'online' };
  const sendRequest = phone.adapters.httpAdapter;

  phone.adapters.httpAdapter = async config => {
    const response = device.networkMode === 'offline' ? null : await sendRequest(config);
    if (device.networkMode !== 'online') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    return response;
  };
  device.services = await loadServices(phone);
  await device.services.session.save({ token: member.token, memberId: member.id });
  return device;
}

const actionByName = {
  tap: ({ services }, note) =>
    services.recordTap({ kind: readPunchedInAt(services) ? 'out' : 'in', note }),
  async restart(device) {
    device.services = await loadServices(device.phone);
  },
  async wait() {},
};

/** The devices send at the same time, so their taps race on the server. */
function flushDevices(devices) {
  return Promise.all(devices.map(device => device.services.punchSync.flush()));
}

async function listPunches(member) {
  return (await getBody(member.get('/punches', { from: '2026-06-01', to: '2026-06-30' }))).items;
}

async function listServerNotes(member) {
  const { items: conflicts } = await getBody(member.get('/punch-conflicts'));
  // A punch joins the notes of its two taps.
  return [...(await listPunches(member)), ...conflicts].flatMap(item => item.note.split('\n'));
}

/** Returns the notes of the taps that a phone shows as not recorded. */
function listRefusedNotes(devices) {
  return devices
    .flatMap(device => device.services.punchQueue.store.getState().taps)
    .filter(tap => tap.refusal && tap.refusal.code !== 'tap_conflict')
    .map(tap => tap.note);
}

/** A step is `{ action, deviceIndex, networkMode, delayMs }`. Every device ends online. */
export async function simulatePunching(server, steps) {
  await server.clock.set(START_INSTANT);
  const { admin: member } = await createOrg(server);
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => createDevice(server, member)),
  );
  const reconnectSteps = devices.map((_, deviceIndex) => ({
    action: 'wait',
    deviceIndex,
    networkMode: 'online',
    delayMs: 0,
  }));
  const tappedNotes = [];
  const openPunchCounts = [];

  for (const [index, step] of [...steps, ...reconnectSteps].entries()) {
    const device = devices[step.deviceIndex];
    const note = `Step ${index}`;
    await server.clock.set(server.clock.now().getTime() + step.delayMs);
    device.networkMode = step.networkMode;
    await actionByName[step.action](device, note);
    await flushDevices(devices);

    if (step.action === 'tap') {
      tappedNotes.push(note);
    }
    openPunchCounts.push((await listPunches(member)).filter(punch => !punch.outAt).length);
  }

  const serverNotes = await listServerNotes(member);
  return { tappedNotes, serverNotes, refusedNotes: listRefusedNotes(devices), openPunchCounts };
}
