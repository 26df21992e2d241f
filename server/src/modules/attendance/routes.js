import { attendanceQuerySchema } from '@hourwell/domain/attendance/schemas';
import { Router } from 'express';
import { getAttendanceBoard } from './board.js';

export const attendanceRouter = Router();

attendanceRouter.get('/attendance', async (req, res) => {
  res.json(await getAttendanceBoard(req.context, attendanceQuerySchema.parse(req.query)));
});
