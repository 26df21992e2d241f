import { observeQuery, refreshQuery } from '../cache/serviceQuery';
import { createSerialTask } from '../serialTask';

const STORAGE_KEY = 'seen-notifications:v1';
const PAGE_SIZE = 20;
const MAX_SEEN_COUNT = 10 * PAGE_SIZE;

/** Shows each new notification of the signed-in member once as a system notification. */
export function createNotificationAlerts({
  adapters: { push, snapshotStorage },
  api,
  queryClient,
}) {
  const queryOptions = {
    queryKey: ['notification-alerts'],
    queryFn: async () => (await api.get('/notifications', { limit: PAGE_SIZE })).items,
    meta: { topics: ['notifications'] },
  };

  function displayAlert({ id, title, body, link }) {
    const data = { link, notificationId: id };
    return push.displayNotification({ id, channel: 'updates', title, body, data });
  }

  async function displayNewAlerts() {
    const seenIds = JSON.parse(await snapshotStorage.getItem(STORAGE_KEY));
    const notifications = queryClient.getQueryData(queryOptions.queryKey);
    if (!notifications) {
      return;
    }

    const unseenItems = notifications.filter(item => !seenIds?.includes(item.id)).reverse();
    // The first page after a sign-in is history, and only marks where to start.
    const alerts = seenIds ? unseenItems.filter(item => item.shouldAlert && !item.readAt) : [];
    for (const item of alerts) {
      await displayAlert(item);
    }

    const ids = [...(seenIds ?? []), ...unseenItems.map(item => item.id)];
    await snapshotStorage.setItem(STORAGE_KEY, JSON.stringify(ids.slice(-MAX_SEEN_COUNT)));
  }
  const updateAlerts = createSerialTask(displayNewAlerts);

  return {
    start: () => observeQuery(queryClient, queryOptions, updateAlerts),
    refresh: () => refreshQuery(queryClient, queryOptions).then(updateAlerts),
  };
}
