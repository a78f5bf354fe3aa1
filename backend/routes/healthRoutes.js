import { Router } from 'express';

export default Router().get('/health', async ({ services }, response) => {
  await services.models.readAccess({});
  response.json({
    data: { status: 'ok' },
    serverTime: services.clock.getNow(),
  });
});
