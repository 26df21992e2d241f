import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@hourwell/domain/time';
import { eq } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { UnauthorizedError } from '../../errors.js';
import { disconnectSessions } from '../../realtime/events.js';
import { memberFields } from '../members/lookup.js';
import { members, teams, users } from '../members/tables.js';
import { orgs } from '../orgs/tables.js';
import { sessions } from './tables.js';

const TOKEN_BYTES = 32;
const IDLE_TIMEOUT_MS = 30 * DAY_MS;
// Limits the extension of a session to one write an hour.
const EXTENSION_INTERVAL_MS = HOUR_MS;

function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

function getExpiry({ clock }) {
  return new Date(clock.now().getTime() + IDLE_TIMEOUT_MS);
}

export async function createSession(context, email) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const [user] = await context.db
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  const [{ id }] = await context.db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt: getExpiry(context) })
    .returning();
  return { token, session: { id, userId: user.id, email } };
}

const queryIdentity = definePreparedQuery('identity', ({ db }, { tokenHash }) =>
  db
    .select({
      session: {
        id: sessions.id,
        userId: sessions.userId,
        expiresAt: sessions.expiresAt,
        email: users.email,
      },
      member: memberFields,
      org: orgs,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(members, eq(members.id, sessions.memberId))
    .leftJoin(teams, eq(teams.id, members.teamId))
    .leftJoin(orgs, eq(orgs.id, members.orgId))
    .where(eq(sessions.tokenHash, tokenHash)),
);

async function findIdentity(context, token) {
  const [identity] = await queryIdentity(context, { tokenHash: hashToken(token) });
  return identity;
}

/** Returns `{ session, actor, org }` for a valid token, and extends the session. */
export async function authenticateToken(context, token) {
  const identity = typeof token === 'string' ? await findIdentity(context, token) : undefined;
  const { session, member, org } = identity ?? {};
  if (!session || session.expiresAt <= context.clock.now() || member?.status === 'inactive') {
    throw new UnauthorizedError(
      'invalid_token',
      'The bearer token is missing, expired or revoked.',
    );
  }

  const expiresAt = getExpiry(context);
  if (expiresAt - session.expiresAt > EXTENSION_INTERVAL_MS) {
    await context.db.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.id));
  }
  return { session, actor: org ? member : null, org };
}

async function revokeSessions(context, filter) {
  const rows = await context.db.delete(sessions).where(filter).returning({ id: sessions.id });
  const sessionIds = rows.map(row => row.id);
  disconnectSessions(context, sessionIds);
}

export function revokeMemberSessions(context, memberId) {
  return revokeSessions(context, eq(sessions.memberId, memberId));
}

export function signOut(context, { allDevices }) {
  const { id, userId } = context.session;
  return revokeSessions(context, allDevices ? eq(sessions.userId, userId) : eq(sessions.id, id));
}
