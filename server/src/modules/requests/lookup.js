import { groupBy } from '@hourwell/domain/collections';
import { hasMemberPermission } from '@hourwell/domain/permissions';
import { isUnacceptedSwap } from '@hourwell/domain/requests/shiftRequests';
import { and, eq, getTableColumns, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { selectPage } from '../../db/pagination.js';
import { requireRecord } from '../../errors.js';
import { buildScopeFilter, getPermittedMember } from '../members/access.js';
import { hasDecisionPermission, listApprovers } from '../members/approvers.js';
import { getMember } from '../members/lookup.js';
import { members } from '../members/tables.js';
import { handlerByKind } from './kinds/index.js';
import { requests } from './tables.js';

const deciders = alias(members, 'deciders');
const colleagues = alias(members, 'colleagues');

function selectRequests({ db }) {
  return db
    .select({
      ...getTableColumns(requests),
      fullName: members.fullName,
      deciderName: deciders.fullName,
      colleagueName: colleagues.fullName,
    })
    .from(requests)
    .innerJoin(members, eq(members.id, requests.memberId))
    .leftJoin(deciders, eq(deciders.id, requests.deciderId))
    .leftJoin(colleagues, eq(colleagues.id, requests.colleagueId));
}

async function addDetails(context, rows) {
  const detailsById = new Map();
  for (const [kind, kindRows] of groupBy(rows, row => row.kind)) {
    const items = await handlerByKind[kind].loadDetails(context, kindRows);
    items.forEach(details => detailsById.set(details.id, details));
  }
  return rows.map(row => ({
    ...row,
    ...detailsById.get(row.id),
    isSelfDecided: row.deciderId === row.memberId && row.state !== 'cancelled',
  }));
}

/** Returns the requests that match `filter` as the API lists them, oldest first. Checks no permission. */
export async function loadRequests(context, filter) {
  const rows = await selectRequests(context)
    .where(and(eq(requests.orgId, context.org.id), filter))
    .orderBy(requests.createdAt, requests.id);
  return addDetails(context, rows);
}

/** A swap is a record of both its members. */
async function buildReaderFilter(context, memberId) {
  if (!memberId) {
    return or(
      buildScopeFilter(context, 'records.read'),
      eq(requests.colleagueId, context.actor.id),
    );
  }
  const { id } = await getPermittedMember(context, 'records.read', memberId);
  return or(eq(requests.memberId, id), eq(requests.colleagueId, id));
}

export async function listRequests(context, query) {
  const page = await selectPage(selectRequests(context), {
    where: and(
      eq(requests.orgId, context.org.id),
      await buildReaderFilter(context, query.memberId),
      query.kind ? eq(requests.kind, query.kind) : undefined,
      query.state ? eq(requests.state, query.state) : undefined,
    ),
    sortKey: { createdAt: requests.createdAt, id: requests.id },
    descending: true,
    page: query,
  });
  return { ...page, items: await addDetails(context, page.items) };
}

/** Throws 403 unless the caller may read the records of the requester or of the colleague. */
async function getPermittedRequester(context, { memberId, colleagueId }) {
  const colleague = colleagueId && (await getMember(context, colleagueId));
  return colleague && hasMemberPermission(context.actor, 'records.read', colleague)
    ? getMember(context, memberId)
    : getPermittedMember(context, 'records.read', memberId);
}

export async function getRequestDetail(context, requestId) {
  const [request] = await loadRequests(context, eq(requests.id, requestId));
  const member = await getPermittedRequester(context, requireRecord(request, 'Request', requestId));
  const isPending = request.state === 'pending';
  const isDecidable = isPending && !isUnacceptedSwap(request);

  return {
    ...request,
    approvers: isPending ? await listApprovers(context, member) : [],
    canAnswer: isPending && isUnacceptedSwap(request) && request.colleagueId === context.actor.id,
    canDecide: isDecidable && (await hasDecisionPermission(context, member)),
    canCancel: isPending && member.id === context.actor.id,
  };
}
