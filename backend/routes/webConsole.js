import { hash } from 'node:crypto';
import path from 'node:path';
import express from 'express';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";
const EMPTY_CONTENT = `'sha256-${hash('sha256', '', 'base64')}'`;

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: NONE,
    scriptSrc: SELF,
    connectSrc: SELF,
    fontSrc: SELF,
    manifestSrc: SELF,
    // Photos are fetched with the bearer token, and shown from memory.
    imgSrc: [SELF, 'data:', 'blob:'],
    // react-native-web adds an empty style element, and fills it through the CSSOM.
    styleSrc: [SELF, EMPTY_CONTENT],
    baseUri: NONE,
    formAction: NONE,
    frameAncestors: NONE,
  },
};

const ASSET_CACHING = { immutable: true, maxAge: '1y' };
const BROTLI_HEADERS = {
  'Content-Encoding': 'br',
  'Content-Type': 'text/javascript; charset=utf-8',
  Vary: 'Accept-Encoding',
};

const requireRevalidation = response =>
  response.setHeader('Cache-Control', 'no-cache');

/** Serves the browser build in `buildDirectory` under /app/, with its page for every screen's URL. */
export function createWebConsole(buildDirectory) {
  const assetDirectory = path.join(buildDirectory, 'assets');

  function sendPage(_request, response, next) {
    requireRevalidation(response);
    response.sendFile('index.html', { root: buildDirectory }, error => {
      if (error?.code === 'ENOENT') {
        response
          .status(404)
          .type('text')
          .send('The console is not built: run `npm run build:web`.');
      } else if (error && error.code !== 'ECONNABORTED') {
        next(error);
      }
    });
  }

  /** Sends the script's `.br` file if the build has one, and the client accepts it. */
  function sendPrecompressed(request, response, next) {
    if (!request.acceptsEncodings('br')) {
      next();
      return;
    }
    response.sendFile(
      `${request.params.name}.js.br`,
      { ...ASSET_CACHING, root: assetDirectory, headers: BROTLI_HEADERS },
      error => {
        if (error && error.code !== 'ECONNABORTED') {
          next([403, 404].includes(error.status) ? undefined : error);
        }
      },
    );
  }

  const appRouter = express
    .Router()
    .use(helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }))
    .get('/assets/:name.js', sendPrecompressed)
    // An asset's name holds the hash of its content. A missing one is a 404, not the page.
    .use(
      '/assets',
      express.static(assetDirectory, ASSET_CACHING),
      (_request, _response, next) => next('router'),
    )
    .use(express.static(buildDirectory, { setHeaders: requireRevalidation }))
    .get('/{*screen}', sendPage);

  return express
    .Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', appRouter);
}
