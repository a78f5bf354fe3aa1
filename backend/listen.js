import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { createApp } from './app.js';
import { startCron } from './cron/index.js';
import { startLiveUpdates } from './services/liveUpdates.js';

/** Serves the app of `createApp(dependencies)` with its socket and cron. */
export async function startServer({ socketAdapter, ...dependencies }) {
  const { host, port, tls } = dependencies.config;
  const app = createApp(dependencies);
  const { services } = app.request;
  const httpServer = tls
    ? https.createServer(tls, app)
    : http.createServer(app);
  await once(httpServer.listen(port, host), 'listening');
  const liveUpdates = startLiveUpdates({ httpServer, services, socketAdapter });
  const cron = startCron(services);
  return {
    services,
    httpServer,
    url: `${tls ? 'https' : 'http'}://${host}:${httpServer.address().port}`,
    async close() {
      await cron.stop();
      await liveUpdates.close();
    },
  };
}
