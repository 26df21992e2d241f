// Runs the app's services on a simulated phone, with no rendering.
import { createFakeApi } from '../../../dev/fakeApi';
import { createManualClock } from '../../../dev/manualClock';
import { START_INSTANT } from '../../../server/testing/constants';
import { createServices, restoreServices } from '../../../src/services/createServices';
import { createPhone } from './phone';

/** Returns the services of a new process on `phone`. They send nothing until a test asks them to. */
export async function loadServices(phone) {
  const services = createServices(phone.adapters);
  await restoreServices(services);
  return services;
}

/** Returns a phone on which a member is signed in to the fake API, and its loaded services. */
export async function createFakeApiFixture() {
  const clock = createManualClock(START_INSTANT);
  const member = { id: 'member-1' };
  const fakeApi = createFakeApi({ clock, member, org: { id: 'org-1', timezone: 'UTC' } });
  const phone = createPhone({ clock }, { httpAdapter: fakeApi.httpAdapter });
  const services = await loadServices(phone);
  await services.session.save({ token: 'fake-token', memberId: member.id });
  return { clock, fakeApi, member, phone, services };
}
