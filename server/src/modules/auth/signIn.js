import { createHmac, randomInt } from 'node:crypto';
import { MINUTE_MS } from '@hourwell/domain/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { runTransaction } from '../../db/transaction.js';
import { UnauthorizedError, UnavailableError } from '../../errors.js';
import { consumeLimit } from './limiters.js';
import { listMemberships, selectMembership } from './memberships.js';
import { createSession } from './sessions.js';
import { signInCodes } from './tables.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

export async function sendSignInCode(context, { email }) {
  await consumeLimit(context.signInLimiters.codesPerEmail, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await saveCode(context, email, code);
  await mailCode(context, email, code);
}

export async function verifySignInCode(context, { email, code }) {
  // Counting the failure in advance keeps simultaneous guesses within the limit.
  await consumeLimit(context.signInLimiters.failuresPerEmail, email);
  if (!(await redeemCode(context, email, code))) {
    throw new UnauthorizedError('invalid_code', 'The code is wrong, expired or already used.');
  }
  await context.signInLimiters.failuresPerEmail.reward(email);

  const { token, session } = await createSession(context, email);
  const sessionContext = { ...context, session };
  const memberships = await listMemberships(sessionContext);
  const member =
    memberships.length === 1
      ? await selectMembership(sessionContext, memberships[0].memberId)
      : null;
  return { token, memberships, member };
}

function hashCode({ config }, email, code) {
  return createHmac('sha256', config.authSecret).update(`${email}:${code}`).digest('hex');
}

async function saveCode(context, email, code) {
  const fields = {
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(context.clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await context.db
    .insert(signInCodes)
    .values({ email, ...fields })
    .onConflictDoUpdate({ target: signInCodes.email, set: fields });
}

/** Sends directly, because the job queue would store the code and hide a mail outage. */
async function mailCode({ mailer, logger }, email, code) {
  try {
    await mailer.sendMail({
      to: email,
      subject: 'Your Hourwell sign-in code',
      text:
        `Your sign-in code is ${code}\n\nIt expires in ${CODE_LIFETIME_MINUTES} minutes. ` +
        'If you did not ask for it, you can ignore this e-mail.',
    });
  } catch (error) {
    logger.error({ error }, 'Sending a sign-in code failed');
    throw new UnavailableError('mail_unavailable', 'The mail server did not accept the message.');
  }
}

/** Counts one attempt, and deletes the code when it matches. Returns whether it matched. */
function redeemCode(context, email, code) {
  return runTransaction(context, async ({ db, clock }) => {
    const [storedCode] = await db
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          eq(signInCodes.email, email),
          gt(signInCodes.expiresAt, clock.now()),
          lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        ),
      )
      .returning();

    const isMatch = storedCode?.codeHash === hashCode(context, email, code);
    if (isMatch) {
      await db.delete(signInCodes).where(eq(signInCodes.email, email));
    }
    return isMatch;
  });
}
