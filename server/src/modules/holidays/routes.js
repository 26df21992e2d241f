import { Router } from 'express';

export const holidaysRouter = Router();
