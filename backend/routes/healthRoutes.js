import { DomainError } from '@estatecrew/domain/core/errors.js';
import { Router } from 'express';

// The response must reach a monitor within 5 s.
const HEALTH_TIMEOUT_MS = 4500;

function probeDatabase(models) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      const message = `the database did not respond in ${HEALTH_TIMEOUT_MS} ms`;
      reject(new DomainError('unavailable', message));
    }, HEALTH_TIMEOUT_MS);
    models.readAccess({}).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

export default Router().get('/health', async ({ services }, response) => {
  await probeDatabase(services.models);
  response.json({
    data: { status: 'ok' },
    serverTime: services.clock.getNow(),
  });
});
