import { pageQuerySchema } from '@hourwell/domain/schemas';
import { Router } from 'express';
import { listApprovals } from './approvalList.js';

export const approvalsRouter = Router();

approvalsRouter.get('/approvals', async (req, res) => {
  res.json(await listApprovals(req.context, pageQuerySchema.parse(req.query)));
});
