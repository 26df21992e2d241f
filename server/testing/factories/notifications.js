import { getBody } from '../apiClient.js';

/** Returns the newest first. */
export async function listNotifications(member) {
  return (await getBody(member.get('/notifications'))).items;
}

export async function listNotificationTitles(member) {
  return (await listNotifications(member)).map(notification => notification.title);
}
