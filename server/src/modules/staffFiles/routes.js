import { Router } from 'express';

export const staffFilesRouter = Router();
