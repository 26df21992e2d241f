import { getPermissionScope } from '@hourwell/domain/permissions';

export const getSessionRoom = sessionId => `session:${sessionId}`;
export const getMemberRoom = memberId => `member:${memberId}`;
export const getOrgRoom = orgId => `org:${orgId}`;
export const getOrgReadersRoom = orgId => `org-readers:${orgId}`;
export const getTeamReaderRoom = managerId => `team-reader:${managerId}`;

export function listSocketRooms({ session, actor }) {
  const readerRoomsByScope = {
    own: [],
    ownAndTeam: [getTeamReaderRoom(actor.id)],
    all: [getOrgReadersRoom(actor.orgId)],
  };
  return [
    getSessionRoom(session.id),
    getMemberRoom(actor.id),
    getOrgRoom(actor.orgId),
    ...readerRoomsByScope[getPermissionScope(actor, 'records.read')],
  ];
}
