import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIPv6 } from 'node:net';
import { createApp } from './app.js';
import { SettingError } from './config/settings.js';
import { startCron } from './cron/index.js';
import { startMailWorker } from './services/mail/mailWorker.js';
import { startLiveUpdates } from './services/sync/liveUpdates.js';

const HTTP_OPTIONS = {
  // Longer than a proxy's usual 60 s, so that a proxy never reuses a closing connection.
  keepAliveTimeout: 65_000,
  // Longer than the app's upload timeout.
  requestTimeout: 150_000,
};
const DRAIN_TIMEOUT_MS = 15_000;
const DRAIN_INTERVAL_MS = 50;

/** Closes each connection once its response is sent, and the rest after DRAIN_TIMEOUT_MS. */
function drainConnections(httpServer) {
  httpServer.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const timers = [
    setInterval(() => httpServer.closeIdleConnections(), DRAIN_INTERVAL_MS),
    setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS),
  ];
  httpServer.once('close', () => timers.forEach(clearTimeout));
}

/** Serves the app of `createApp(dependencies)` with its socket, cron and mail worker. */
export async function startServer({ socketAdapter, ...dependencies }) {
  const { host, port, tls } = dependencies.config;
  const app = createApp(dependencies);
  const { services } = app.request;
  const httpServer = (tls ? https : http).createServer(
    { ...HTTP_OPTIONS, ...tls },
    app,
  );
  await once(httpServer.listen(port, host), 'listening').catch(({ code }) => {
    throw new SettingError(
      `HOST ${host} and PORT ${port} must name a free local address (${code})`,
    );
  });
  const liveUpdates = startLiveUpdates({ httpServer, services, socketAdapter });
  const cron = startCron(services);
  const hostname = isIPv6(host) ? `[${host}]` : host;
  const url = `${tls ? 'https' : 'http'}://${hostname}:${httpServer.address().port}`;
  services.publicUrl = dependencies.config.publicUrl ?? url;
  const mailWorker = startMailWorker(services);
  return {
    services,
    httpServer,
    mailWorker,
    url,
    /** Stops listening, and resolves once the requests, cron work and mail in progress have ended. */
    async close() {
      drainConnections(httpServer);
      await Promise.all([cron.stop(), mailWorker.stop(), liveUpdates.close()]);
    },
  };
}
