import { conflictQuerySchema, tapSchema } from '@hourwell/domain/punches/schemas';
import { memberRangeQuerySchema } from '@hourwell/domain/schemas';
import { Router } from 'express';
import { listConflicts } from './conflicts.js';
import { listPunches } from './lookup.js';
import { recordTap } from './recording.js';
import { getPunchState } from './state.js';

export const punchesRouter = Router();

punchesRouter.post('/punches', async (req, res) => {
  const { punch, isCreated } = await recordTap(req.context, tapSchema.parse(req.body));
  res.status(isCreated ? 201 : 200).json(punch);
});

punchesRouter.get('/punches', async (req, res) => {
  res.json(await listPunches(req.context, memberRangeQuerySchema.parse(req.query)));
});

punchesRouter.get('/punch-state', async (req, res) => {
  res.json(await getPunchState(req.context));
});

punchesRouter.get('/punch-conflicts', async (req, res) => {
  res.json(await listConflicts(req.context, conflictQuerySchema.parse(req.query)));
});
