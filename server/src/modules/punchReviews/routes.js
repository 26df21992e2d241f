import { Router } from 'express';

export const punchReviewsRouter = Router();
