import {
  codeRequestSchema,
  codeVerificationSchema,
  logoutSchema,
  membershipSelectionSchema,
} from '@hourwell/domain/auth/schemas';
import { ownProfileSchema } from '@hourwell/domain/members/ownProfile';
import { Router } from 'express';
import { requireMember } from '../../http/authentication.js';
import { updateOwnProfile } from '../members/ownProfile.js';
import { consumeLimit } from './limiters.js';
import { listMemberships, selectMembership } from './memberships.js';
import { signOut } from './sessions.js';
import { sendSignInCode, verifySignInCode } from './signIn.js';

async function limitCallsPerIp(req, res, next) {
  await consumeLimit(req.context.signInLimiters.callsPerIp, req.ip);
  next();
}

export const signInRouter = Router();

signInRouter.post('/auth/code', limitCallsPerIp, async (req, res) => {
  await sendSignInCode(req.context, codeRequestSchema.parse(req.body));
  res.sendStatus(204);
});

signInRouter.post('/auth/verify', limitCallsPerIp, async (req, res) => {
  res.json(await verifySignInCode(req.context, codeVerificationSchema.parse(req.body)));
});

export const sessionRouter = Router();

sessionRouter.get('/me', (req, res) => {
  res.json({ member: req.context.actor, org: req.context.org });
});

sessionRouter.patch('/me', requireMember, async (req, res) => {
  const member = await updateOwnProfile(req.context, ownProfileSchema.parse(req.body));
  res.json({ member, org: req.context.org });
});

sessionRouter.get('/auth/memberships', async (req, res) => {
  res.json({ items: await listMemberships(req.context), nextCursor: null });
});

sessionRouter.post('/auth/membership', async (req, res) => {
  const { memberId } = membershipSelectionSchema.parse(req.body);
  res.json({ member: await selectMembership(req.context, memberId) });
});

sessionRouter.post('/auth/logout', async (req, res) => {
  await signOut(req.context, logoutSchema.parse(req.body));
  res.sendStatus(204);
});
