import { createFakeSocket } from '../../e2e/phone/support/fakeSocket';
import { createFakeApiFixture, loadServices } from '../../e2e/phone/support/services';
import { observeQuery } from './cache/serviceQuery';
import { connectSocket } from './realtime';

let socket;
let httpAdapter;

beforeEach(async () => {
  const { phone } = await createFakeApiFixture();
  socket = createFakeSocket();
  phone.adapters.createSocket = () => socket;
  httpAdapter = jest.spyOn(phone.adapters, 'httpAdapter');
  const services = await loadServices(phone);
  jest.useFakeTimers();

  connectSocket(services, 'fake-token');
  const queryFn = () => services.api.get('/punch-state');
  const options = { queryKey: ['observed'], queryFn, meta: { topics: ['punches'] } };
  observeQuery(services.queryClient, options, jest.fn());
});

afterEach(() => jest.useRealTimers());

/** Returns the number of requests sent so far. */
async function emitAndAdvance(durationMs, ...event) {
  socket.emit(...event);
  await jest.advanceTimersByTimeAsync(durationMs);
  return httpAdapter.mock.calls.length;
}

it('sends the first read once, after the socket has connected', async () => {
  await jest.advanceTimersByTimeAsync(900);
  expect(httpAdapter).not.toHaveBeenCalled();

  expect(await emitAndAdvance(5000, 'connect')).toBe(1);
});

it('sends the first read when the socket fails to connect', async () => {
  expect(await emitAndAdvance(10, 'connect_error', new Error('websocket error'))).toBe(1);
});

it('reads without the socket after a second, and again when it connects', async () => {
  await jest.advanceTimersByTimeAsync(1010);
  expect(httpAdapter).toHaveBeenCalledTimes(1);

  expect(await emitAndAdvance(10, 'connect')).toBe(2);
});

it('refetches once during a second of 100 events, and once afterwards for the last of them', async () => {
  await emitAndAdvance(10, 'connect');
  httpAdapter.mockClear();

  for (let eventIndex = 0; eventIndex < 100; eventIndex++) {
    await emitAndAdvance(10, 'changed', { topics: ['punches'] });
  }
  expect(httpAdapter).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(5000);
  expect(httpAdapter).toHaveBeenCalledTimes(2);
});
