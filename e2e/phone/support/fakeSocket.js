import { EventEmitter } from 'node:events';

/** Returns a socket with no server. `emit` delivers an event to the app's listeners. */
export function createFakeSocket() {
  const socket = new EventEmitter();
  return Object.assign(socket, { disconnect: () => socket.removeAllListeners() });
}
