import { ForbiddenError } from '../errors.js';
import { authenticateToken } from '../modules/auth/sessions.js';

/** Adds `session`, `actor` and `org` to the context. The last two are null without a membership. */
export async function requireSession(req, res, next) {
  const token = req.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  req.context = { ...req.context, ...(await authenticateToken(req.context, token)) };
  next();
}

export function requireMember(req, res, next) {
  if (!req.context.actor) {
    throw new ForbiddenError(
      'no_membership',
      'The token acts as no member. Call POST /orgs or POST /auth/membership first.',
    );
  }
  next();
}
