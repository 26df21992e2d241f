import {
  adjustmentSchema,
  balanceQuerySchema,
  leaveTypeCreationSchema,
} from '@hourwell/domain/leave/schemas';
import { Router } from 'express';
import { adjustBalance } from './adjustments.js';
import { listBalances } from './balances.js';
import { createLeaveType, listLeaveTypes } from './types.js';

export const leaveRouter = Router();

leaveRouter.get('/leave/types', async (req, res) => {
  res.json({ items: await listLeaveTypes(req.context), nextCursor: null });
});

leaveRouter.post('/leave/types', async (req, res) => {
  const input = leaveTypeCreationSchema.parse(req.body);
  res.status(201).json(await createLeaveType(req.context, input));
});

leaveRouter.get('/leave/balances', async (req, res) => {
  res.json(await listBalances(req.context, balanceQuerySchema.parse(req.query)));
});

leaveRouter.post('/leave/adjustments', async (req, res) => {
  res.status(201).json(await adjustBalance(req.context, adjustmentSchema.parse(req.body)));
});
