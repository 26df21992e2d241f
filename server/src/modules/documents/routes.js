import { Router } from 'express';

export const documentsRouter = Router();
