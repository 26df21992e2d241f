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
