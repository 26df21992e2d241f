import { dateRangeQuerySchema, memberIdParamsSchema } from '@hourwell/domain/schemas';
import { Router } from 'express';
import { getTimesheet } from './timesheet.js';

export const timesheetsRouter = Router();

timesheetsRouter.get('/timesheets/:memberId', async (req, res) => {
  const { memberId } = memberIdParamsSchema.parse(req.params);
  res.json(await getTimesheet(req.context, memberId, dateRangeQuerySchema.parse(req.query)));
});
