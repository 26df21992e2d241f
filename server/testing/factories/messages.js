import { getBody } from '../apiClient.js';

export function sendDirectMessage(sender, recipient, body = 'Hello') {
  return getBody(sender.post('/messages', { audience: 'direct', targetId: recipient.id, body }));
}

export function sendAnnouncement(sender, fields) {
  return getBody(sender.post('/messages', { audience: 'all', body: 'Fire drill', ...fields }));
}

export function sendReply(sender, { threadId }, body = 'Thanks') {
  return getBody(sender.post(`/threads/${threadId}/messages`, { body }));
}

export async function listThreads(member, query) {
  return (await getBody(member.get('/messages', query))).items;
}

export async function countUnreadMessages(member) {
  return (await getBody(member.get('/messages/unread-count'))).unreadCount;
}
