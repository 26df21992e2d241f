import { memberRangeQuerySchema } from '@hourwell/domain/schemas';
import { shiftCreationSchema, weekParamsSchema } from '@hourwell/domain/shifts/schemas';
import { Router } from 'express';
import { createShift } from './editing.js';
import { listShifts } from './lookup.js';
import { publishWeek } from './publishing.js';

export const shiftsRouter = Router();

shiftsRouter.get('/shifts', async (req, res) => {
  res.json(await listShifts(req.context, memberRangeQuerySchema.parse(req.query)));
});

shiftsRouter.post('/shifts', async (req, res) => {
  res.status(201).json(await createShift(req.context, shiftCreationSchema.parse(req.body)));
});

shiftsRouter.post('/weeks/:key/publish', async (req, res) => {
  const { key } = weekParamsSchema.parse(req.params);
  res.json(await publishWeek(req.context, key));
});
