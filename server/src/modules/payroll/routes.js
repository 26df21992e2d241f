import { Router } from 'express';

export const payrollRouter = Router();
