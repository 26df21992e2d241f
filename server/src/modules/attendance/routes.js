import { Router } from 'express';

export const attendanceRouter = Router();
