import { approvalQuerySchema } from '@hourwell/domain/approvals/schemas';
import { Router } from 'express';
import { countApprovals, listApprovals } from './approvalList.js';

export const approvalsRouter = Router();

approvalsRouter.get('/approvals', async (req, res) => {
  res.json(await listApprovals(req.context, approvalQuerySchema.parse(req.query)));
});

approvalsRouter.get('/approvals/counts', async (req, res) => {
  res.json(await countApprovals(req.context));
});
