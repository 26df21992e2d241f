// These tests count renders and requests, which unlike timings are the same on every device.
import { screen, waitFor } from '@testing-library/react-native';
import { createCompany } from '../../server/testing/factories/company';
import { createPunch, sendTap } from '../../server/testing/factories/punches';
import { createPublishedShift } from '../../server/testing/factories/shifts';
import { waitUntil } from '../../server/testing/waitUntil';
import { navigateBack } from './support/actions';
import { launchApp, launchAppAs, saveSession } from './support/app';
import { createFakeSocket } from './support/fakeSocket';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';

const HANDSHAKE_MS = 50;
const PAGE_SIZE = 50;
// FlashList's Jest layout has a viewport of 9 rows, and the list draws a few rows beyond it.
const MAX_MOUNTED_ROW_COUNT = 18;

const server = setUpServer();

/** Returns a signed-in phone with a fake socket, which records the path of each GET request. */
async function createRecordingPhone(member) {
  const socket = createFakeSocket();
  const phone = createPhone(server, {
    createSocket() {
      setTimeout(() => socket.emit('connect'), HANDSHAKE_MS);
      return socket;
    },
  });
  const sendRequest = phone.adapters.httpAdapter;
  const paths = [];
  let pendingCount = 0;

  phone.adapters.httpAdapter = config => {
    if (config.method === 'get') {
      paths.push(config.url);
    }
    pendingCount++;
    return sendRequest(config).finally(() => pendingCount--);
  };

  /** Waits until the replies are rendered, and returns the paths requested since the last call. */
  async function drainRequests() {
    let idlePollCount = 0;
    await waitUntil(() => {
      idlePollCount = pendingCount === 0 ? idlePollCount + 1 : 0;
      return idlePollCount > 3;
    });
    return paths.splice(0);
  }

  await saveSession(phone, member);
  return { ...phone, socket, paths, drainRequests };
}

/** Makes `GET /members` page through `memberCount` copies of the server's first member. */
function stubMemberList({ adapters }, memberCount) {
  const sendRequest = adapters.httpAdapter;

  adapters.httpAdapter = async config => {
    if (config.url !== '/members') {
      return sendRequest(config);
    }
    const response = await sendRequest({ ...config, params: {} });
    const page = JSON.parse(response.data);
    const offset = config.params.cursor ?? 0;
    const items = Array.from({ length: PAGE_SIZE }, (_, index) => ({
      ...page.items[0],
      id: `member-${offset + index}`,
      fullName: `Member ${offset + index}`,
    }));
    const nextCursor = offset + PAGE_SIZE < memberCount ? offset + PAGE_SIZE : null;
    return { ...response, data: JSON.stringify({ ...page, items, nextCursor }) };
  };
}

/** A host element has a new props object after each render of the component that returns it. */
function getPropsByHostElement() {
  const elements = screen.UNSAFE_root.findAll(element => typeof element.type === 'string');
  return new Map(elements.map(element => [element, element.props]));
}

describe('Home', () => {
  it('renders from the cache before any request returns', async () => {
    const { manager, employee } = await createCompany(server);
    await createPublishedShift(manager, employee, { breakMin: 0 });
    await createPunch(server, employee, '2026-06-01T09:00:00Z', '2026-06-01T12:00:00Z');
    const phone = await launchAppAs(server, employee);
    await screen.findByRole('button', { name: '3.0 h of 8.0 h this week' });
    const { cacheStorage } = phone.adapters;
    await waitUntil(async () => {
      const [key] = await cacheStorage.getAllKeys();
      return (await cacheStorage.getItem(key))?.includes('/timesheet');
    });
    phone.adapters.httpAdapter = () => new Promise(() => {});

    await launchApp(phone);

    expect(await screen.findByText('Hello, Eve')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '3.0 h of 8.0 h this week' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Punch in' })).toBeEnabled();
  });

  it('requests no path twice at launch', async () => {
    const { employee } = await createCompany(server);
    const phone = await createRecordingPhone(employee);

    await launchApp(phone);
    await screen.findByText('Not punched in');
    const paths = await phone.drainRequests();

    expect(paths).toEqual([...new Set(paths)]);
  });

  it('re-renders only the running timer when it ticks', async () => {
    const { employee } = await createCompany(server);
    await sendTap(employee, 'in');
    const phone = await createRecordingPhone(employee);
    await launchApp(phone);
    const timer = await screen.findByRole('timer');
    await phone.drainRequests();
    const previousPropsByElement = getPropsByHostElement();

    await server.clock.set('2026-06-01T09:00:01Z');
    await waitFor(() => expect(timer).toHaveTextContent('0:00:01'));

    const renderedRoles = [...getPropsByHostElement()]
      .filter(([element, props]) => props !== previousPropsByElement.get(element))
      .map(([, props]) => props.role);
    expect(renderedRoles).toEqual(['timer']);
  });
});

it('mounts one screenful and fetches one page of a list of 10,000', async () => {
  const { manager } = await createCompany(server);
  const phone = await createRecordingPhone(manager);
  stubMemberList(phone, 10_000);

  await launchApp(phone, { link: '/employees' });
  await screen.findByText('Member 8');
  const paths = await phone.drainRequests();

  expect(paths.filter(path => path === '/members')).toHaveLength(1);
  expect(screen.getAllByText(/^Member \d+$/).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

describe('with the board open on top of Home', () => {
  /** Returns the manager's phone, which has not yet received the event of a punch-in. */
  async function openBoardAndPunchIn() {
    const { manager, employee } = await createCompany(server);
    const phone = await createRecordingPhone(manager);
    await launchApp(phone, { link: '/attendance' });
    await screen.findByText('Eve Employee');
    await phone.drainRequests();
    await sendTap(employee, 'in');
    return phone;
  }

  it('100 realtime events in a burst cause one refetch, of the board only', async () => {
    const phone = await openBoardAndPunchIn();

    for (let eventIndex = 0; eventIndex < 100; eventIndex++) {
      phone.socket.emit('changed', { topics: ['punches'] });
    }
    await screen.findByText('Since 09:00');
    // The next batch is a second later, so a further refetch of the board would precede it.
    phone.socket.emit('changed', { topics: ['notifications'] });
    await waitUntil(() => phone.paths.includes('/notifications'));

    expect(await phone.drainRequests()).toEqual(['/attendance', '/notifications']);
  });

  it('Home fetches once it is focused again', async () => {
    const phone = await openBoardAndPunchIn();

    navigateBack();
    await screen.findByText('Not punched in');

    expect(await phone.drainRequests()).toContain('/punch-state');
  });
});
