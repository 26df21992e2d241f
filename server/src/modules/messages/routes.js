import { Router } from 'express';

export const messagesRouter = Router();
