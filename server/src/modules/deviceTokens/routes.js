import { Router } from 'express';

export const deviceTokensRouter = Router();
