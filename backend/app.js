import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { rejectOutdatedApp } from './middlewares/appVersion.js';
import { receiveJson } from './middlewares/bodyLimits.js';
import { handleError, rejectUnknownRoute } from './middlewares/errors.js';
import { logRequests } from './middlewares/requestLog.js';
import { routers } from './routes/index.js';
import publicPages from './routes/publicPages.js';
import { createServices } from './services/index.js';

// The API sends no documents, so it omits the headers that configure one.
const API_SECURITY_HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xPoweredBy: false,
  xXssProtection: false,
};

/**
 * Builds the API from `{ models, mailer, passcodeConsole, mediaStore, clock, logger,
 * config }`. `webHandler` serves the browser app. Handlers find the services on
 * `request.services`, and entry points on `app.request.services`.
 */
export function createApp({ webHandler, ...dependencies }) {
  const app = express();
  app.request.services = createServices(dependencies);
  app
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', dependencies.config.trustProxy ?? false);
  if (dependencies.logger.isLevelEnabled('info')) {
    app.use(logRequests(dependencies.logger));
  }
  // A browser downloads the build once. Quality 6 makes it a tenth smaller than the default 4.
  app.use(
    '/app',
    compression({
      brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 6 } },
    }),
  );
  if (webHandler) {
    app.use(webHandler);
  }
  app.use(publicPages);
  app.use(helmet(API_SECURITY_HEADERS), (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(
    rejectOutdatedApp,
    receiveJson,
    routers,
    rejectUnknownRoute,
    handleError,
  );
  return app;
}
