import { deviceTokenSchema } from '@hourwell/domain/deviceTokens/schemas';
import { Router } from 'express';
import { registerDeviceToken } from './registration.js';

export const deviceTokensRouter = Router();

deviceTokensRouter.post('/device-tokens', async (req, res) => {
  await registerDeviceToken(req.context, deviceTokenSchema.parse(req.body));
  res.sendStatus(204);
});
