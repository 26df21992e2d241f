import { orgCreationSchema } from '@hourwell/domain/orgs/schemas';
import { Router } from 'express';
import { createOrg } from './creation.js';

export const orgCreationRouter = Router();

orgCreationRouter.post('/orgs', async (req, res) => {
  const input = orgCreationSchema.parse(req.body);
  res.status(201).json(await createOrg(req.context, input));
});

export const orgsRouter = Router();
