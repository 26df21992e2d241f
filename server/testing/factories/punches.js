import { randomUUID } from 'node:crypto';
import { getBody } from '../apiClient.js';
import { START_INSTANT } from '../constants.js';

export function sendTap(member, kind, tapFields) {
  return member.post('/punches', {
    clientId: randomUUID(),
    kind,
    deviceTime: START_INSTANT,
    ...tapFields,
  });
}

/** Moves the server's clock to `instant`, and sends a tap from a device whose clock agrees. */
export async function sendTapAt(server, member, kind, instant) {
  await server.clock.set(instant);
  return getBody(sendTap(member, kind, { deviceTime: new Date(instant).toISOString() }));
}

/** Records a closed punch, and leaves the server's clock at `outAt`. */
export async function createPunch(server, member, inAt, outAt) {
  await sendTapAt(server, member, 'in', inAt);
  return sendTapAt(server, member, 'out', outAt);
}

/** Sends a tap that has waited in the queue from `deviceTime` until the server's current time. */
export function sendDelayedTap(server, member, kind, deviceTime, tapFields) {
  const queuedMs = server.clock.now() - new Date(deviceTime);
  return sendTap(member, kind, { deviceTime, queuedMs, ...tapFields });
}

/** Records a punch whose two taps both arrive at the server's current time. */
export async function createOfflinePunch(server, member, inAt, outAt) {
  await getBody(sendDelayedTap(server, member, 'in', inAt));
  return getBody(sendDelayedTap(server, member, 'out', outAt));
}

/** Monday 1 June is worked offline from 09:00 to 17:00, and synced on Tuesday at 08:00. */
export function createLateSync(server, member) {
  server.clock.set('2026-06-02T08:00:00Z');
  return createOfflinePunch(server, member, '2026-06-01T09:00:00Z', '2026-06-01T17:00:00Z');
}

export function reviewPunch(reviewer, punch, resolution = 'use_device_time') {
  return reviewer.post(`/punches/${punch.id}/review`, { resolution });
}

export function correctPunch(reviewer, member, payload, correctionFields) {
  return reviewer.post('/punch-corrections', {
    memberId: member.id,
    reason: 'Checked the door log',
    payload,
    ...correctionFields,
  });
}

export function requestCorrection(member, payload, reason = 'My phone was flat') {
  return member.post('/requests', { kind: 'punchCorrection', reason, payload });
}

export function getPunch(reader, punch) {
  return getBody(reader.get(`/punches/${punch.id}`));
}

export async function listReviewItems(reviewer) {
  return (await getBody(reviewer.get('/punch-reviews'))).items;
}
