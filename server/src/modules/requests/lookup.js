import { groupBy } from '@hourwell/domain/collections';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { selectPage } from '../../db/pagination.js';
import { requireRecord } from '../../errors.js';
import { buildListFilter, getPermittedMember } from '../members/access.js';
import { hasDecisionPermission, listApprovers } from '../members/approvers.js';
import { members } from '../members/tables.js';
import { handlerByKind } from './kinds/index.js';
import { requests } from './tables.js';

const deciders = alias(members, 'deciders');

function selectRequests({ db }) {
  return db
    .select({
      ...getTableColumns(requests),
      fullName: members.fullName,
      deciderName: deciders.fullName,
    })
    .from(requests)
    .innerJoin(members, eq(members.id, requests.memberId))
    .leftJoin(deciders, eq(deciders.id, requests.deciderId));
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

export async function listRequests(context, query) {
  const page = await selectPage(selectRequests(context), {
    where: and(
      eq(requests.orgId, context.org.id),
      await buildListFilter(context, 'records.read', query),
      query.kind ? eq(requests.kind, query.kind) : undefined,
      query.state ? eq(requests.state, query.state) : undefined,
    ),
    sortKey: { createdAt: requests.createdAt, id: requests.id },
    descending: true,
    page: query,
  });
  return { ...page, items: await addDetails(context, page.items) };
}

export async function getRequestDetail(context, requestId) {
  const [request] = await loadRequests(context, eq(requests.id, requestId));
  const { memberId, state } = requireRecord(request, 'Request', requestId);
  const member = await getPermittedMember(context, 'records.read', memberId);
  const isPending = state === 'pending';

  return {
    ...request,
    approvers: isPending ? await listApprovers(context, member) : [],
    canDecide: isPending && (await hasDecisionPermission(context, member)),
    canCancel: isPending && memberId === context.actor.id,
  };
}
