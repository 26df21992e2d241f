import { importOptionsSchema } from '@hourwell/domain/staffFiles/schemas';
import { Router } from 'express';
import { sendCsv } from '../../http/csvResponse.js';
import { requireUpload } from '../../http/upload.js';
import { getToday } from '../orgs/calendar.js';
import { exportStaff } from './staffExport.js';
import { importStaff } from './staffImport.js';

export const staffFilesRouter = Router();

staffFilesRouter.post('/members/import', requireUpload, async (req, res) => {
  const options = importOptionsSchema.parse(req.body);
  res.json(await importStaff(req.context, req.file.buffer, options));
});

staffFilesRouter.get('/members/export', async (req, res) => {
  sendCsv(res, `staff-${getToday(req.context)}.csv`, await exportStaff(req.context));
});
