import { getChangedFields, isActiveAdmin, isPayChange } from '@hourwell/domain/members/changes';
import { and, eq, sql } from 'drizzle-orm';
import { ConflictError } from '../../errors.js';
import { disconnectMembers, publishMembersChange } from '../../realtime/events.js';
import { revokeMemberSessions } from '../auth/sessions.js';
import { settleAccruals } from '../leave/settlement.js';
import { recountLeaveRequests } from '../leaveRequests/recount.js';
import { getToday } from '../orgs/calendar.js';
import { createEmailTakenError, enqueueInvitations } from './invitations.js';
import { lockMembers } from './lookup.js';
import { isUniqueViolation, saveMemberFields } from './storage.js';
import { members } from './tables.js';

/** A member's name, terms and managers show in, or decide who may read, each of these. */
export const MEMBER_TOPICS = [
  'members',
  'punches',
  'shifts',
  'requests',
  'leaveRequests',
  'balances',
  'payroll',
];

/**
 * Applies `[{ member, fields }]` to members that the transaction has locked, with every consequence
 * of the edit, and returns the members that changed. Fields that equal the stored value are
 * ignored. The caller checks the permission, and that `managerId` and `teamId` exist.
 * Throws 409 `own_manager`, `email_taken` or `last_admin`, with `details.field`.
 */
export async function applyMemberChanges(context, requestedChanges) {
  const changes = requestedChanges
    .map(({ member, fields }) => ({ member, fields: getChangedFields(member, fields) }))
    .filter(({ fields }) => Object.keys(fields).length > 0);
  changes.forEach(assertNotOwnManager);

  await settleAccruals(context, listMemberIds(changes, ['hireDate', 'deactivationDate']));
  const updatedMembers = await saveChanges(context, changes);
  await assertActiveAdminRemains(context, changes);

  const recountedIds = listMemberIds(changes, ['workingWeekdays']);
  if (recountedIds.length > 0) {
    await recountLeaveRequests(context, { memberIds: recountedIds });
  }

  // The previous versions name the managers who have just lost access.
  const previousMembers = changes.map(change => change.member);
  publishMembersChange(context, [...previousMembers, ...updatedMembers], MEMBER_TOPICS);
  disconnectMembers(context, listMemberIds(changes, ['role']));
  await inviteNewAddresses(context, changes, updatedMembers);
  return updatedMembers;
}

function filterChanges(changes, fieldNames) {
  return changes.filter(({ fields }) => fieldNames.some(name => name in fields));
}

/** Returns the ids of the members for whom one of `fieldNames` changes. */
function listMemberIds(changes, fieldNames) {
  return filterChanges(changes, fieldNames).map(({ member }) => member.id);
}

function assertNotOwnManager({ member, fields }) {
  if (fields.managerId === member.id) {
    throw new ConflictError('own_manager', `managerId ${member.id} is the member's own id.`, {
      field: 'managerId',
      memberId: member.id,
    });
  }
}

function addDerivedFields({ member, fields }, org, today) {
  const isNewAddress = 'email' in fields;
  return {
    ...(isPayChange(member, fields, org) && { payChangeDate: today }),
    ...(isNewAddress && { userId: null }),
    ...(isNewAddress && member.status === 'active' && { status: 'invited' }),
    ...fields,
  };
}

/** Returns the stored members, in the order of `changes`. */
async function saveChanges(context, changes) {
  const today = getToday(context);
  const fieldSets = changes.map(change => addDerivedFields(change, context.org, today));
  const rows = changes.map(({ member }, index) => ({ ...member, ...fieldSets[index] }));
  const fieldNames = [...new Set(fieldSets.flatMap(Object.keys))];

  try {
    await saveMemberFields(context, rows, fieldNames);
  } catch (error) {
    const emails = filterChanges(changes, ['email']).map(({ fields }) => fields.email);
    throw isUniqueViolation(error) ? createEmailTakenError(emails.join(', ')) : error;
  }
  const memberIds = rows.map(row => row.id);
  return lockMembers(context, memberIds);
}

async function assertActiveAdminRemains({ db, org }, changes) {
  const fieldNames = ['role', 'email', 'status'];
  const change = filterChanges(changes, fieldNames).find(({ member }) => isActiveAdmin(member));
  if (!change) {
    return;
  }

  // Two admins who demote each other lock different rows. With this lock, the second transaction
  // counts after the first has committed.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${`admins:${org.id}`}))`);
  const adminCount = await db.$count(
    members,
    and(eq(members.orgId, org.id), eq(members.role, 'admin'), eq(members.status, 'active')),
  );
  if (adminCount === 0) {
    const memberId = change.member.id;
    throw new ConflictError('last_admin', `Member ${memberId} is the last active admin.`, {
      field: fieldNames.find(name => name in change.fields),
      memberId,
    });
  }
}

async function inviteNewAddresses(context, changes, updatedMembers) {
  const memberIds = new Set(listMemberIds(changes, ['email']));
  for (const memberId of memberIds) {
    await revokeMemberSessions(context, memberId);
  }
  await enqueueInvitations(
    context,
    updatedMembers.filter(({ id, status }) => memberIds.has(id) && status === 'invited'),
  );
}
