import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../../build/web', import.meta.url));

export const desktopClientRouter = Router();

desktopClientRouter.get('/', (req, res) => res.redirect('/app/'));

// Asset file names contain a content hash.
desktopClientRouter.use(
  '/app/assets',
  express.static(`${BUILD_DIRECTORY}/assets`, {
    immutable: true,
    maxAge: '1y',
    fallthrough: false,
  }),
);

desktopClientRouter.get('/app{/*screenPath}', (req, res) => {
  res.sendFile('index.html', { root: BUILD_DIRECTORY });
});
