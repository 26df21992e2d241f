import { teamTimesheetQuerySchema } from '@hourwell/domain/hours/schemas';
import { dateRangeQuerySchema, memberIdParamsSchema } from '@hourwell/domain/schemas';
import { Router } from 'express';
import { sendCsv } from '../../http/csvResponse.js';
import { exportTeamTimesheets, listTeamTimesheets } from './teamTimesheets.js';
import { getTimesheet } from './timesheet.js';

export const timesheetsRouter = Router();

timesheetsRouter.get('/timesheets/:memberId', async (req, res) => {
  const { memberId } = memberIdParamsSchema.parse(req.params);
  res.json(await getTimesheet(req.context, memberId, dateRangeQuerySchema.parse(req.query)));
});

timesheetsRouter.get('/team-timesheets', async (req, res) => {
  res.json(await listTeamTimesheets(req.context, teamTimesheetQuerySchema.parse(req.query)));
});

timesheetsRouter.get('/team-timesheets/export', async (req, res) => {
  const query = teamTimesheetQuerySchema.parse(req.query);
  const { fileName, rows } = await exportTeamTimesheets(req.context, query);
  sendCsv(res, fileName, rows);
});
