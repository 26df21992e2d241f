import { Router } from 'express';

export const requestsRouter = Router();
