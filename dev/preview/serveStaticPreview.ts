import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { STATIC_PREVIEW_PORT } from '@/dev/preview/staticPreviewPort';

const app = new Hono();
app.use(serveStatic({ root: 'dev/dist' }));
app.use(serveStatic({ path: 'dev/dist/index.html' }));

serve({ fetch: app.fetch, hostname: '127.0.0.1', port: STATIC_PREVIEW_PORT });
