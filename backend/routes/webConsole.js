import express from 'express';

/** Serves the browser build in `buildDirectory` under /app/, with its page for every screen's URL. */
export function createWebConsole(buildDirectory) {
  return express
    .Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', express.static(buildDirectory))
    .get('/app/*screen', (_request, response) =>
      response.sendFile('index.html', { root: buildDirectory }),
    );
}
