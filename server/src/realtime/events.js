// An event carries only `topics`, the names of what changed. Clients refetch through the API.
import { runAfterCommit } from '../db/transaction.js';
import {
  getMemberRoom,
  getOrgReadersRoom,
  getOrgRoom,
  getSessionRoom,
  getTeamReaderRoom,
} from './rooms.js';

function broadcastAfterCommit(context, rooms, callback) {
  // Socket.IO treats an empty room list as every socket.
  if (rooms.length > 0) {
    runAfterCommit(context, () => callback(context.io.to(rooms)));
  }
}

function publishChange(context, rooms, topics) {
  broadcastAfterCommit(context, rooms, sockets => sockets.emit('changed', { topics }));
}

/** Reaches everyone who may read the records of any of `members`. */
export function publishMembersChange(context, members, topics) {
  const rooms = members.flatMap(({ id, managerId, teamManagerId }) => [
    getMemberRoom(id),
    getOrgReadersRoom(context.org.id),
    ...[managerId, teamManagerId].filter(Boolean).map(getTeamReaderRoom),
  ]);
  publishChange(context, [...new Set(rooms)], topics);
}

export function publishMemberChange(context, member, topics) {
  publishMembersChange(context, [member], topics);
}

/** Reaches the listed members only. */
export function publishPrivateChange(context, memberIds, topics) {
  publishChange(context, memberIds.map(getMemberRoom), topics);
}

/** Reaches the admins and HODs. */
export function publishAdminChange(context, topics) {
  publishChange(context, [getOrgReadersRoom(context.org.id)], topics);
}

export function publishOrgChange(context, topics) {
  publishChange(context, [getOrgRoom(context.org.id)], topics);
}

/** The clients reconnect, which authenticates them again with their current role. */
export function disconnectMembers(context, memberIds) {
  const rooms = memberIds.map(getMemberRoom);
  broadcastAfterCommit(context, rooms, sockets => sockets.disconnectSockets());
}

export function disconnectSessions(context, sessionIds) {
  const rooms = sessionIds.map(getSessionRoom);
  broadcastAfterCommit(context, rooms, sockets => sockets.disconnectSockets());
}
