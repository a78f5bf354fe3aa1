import { DomainError } from '@estatecrew/domain/core/errors.js';
import { getLabelText } from '@estatecrew/domain/patrol/labels.js';
import { Router } from 'express';
import { DEMO_STAFF } from './demo/staff.js';

/** The routes behind the dev panel. A test login first awaits `refreshDemo()`, if given. */
export const createDevRouter = (passcodeConsole, refreshDemo) =>
  Router()
    .get('/dev/passcodes', (_request, response) =>
      response.json({ data: passcodeConsole.listEntries() }),
    )
    .post('/dev/logins/:staffKey', async ({ services, params }, response) => {
      const [user] = await services.models.find('users', {
        filter: { email: DEMO_STAFF[params.staffKey]?.email ?? '' },
      });
      if (!user) {
        throw new DomainError(
          'not_found',
          `staffKey ${params.staffKey} has no demo account`,
        );
      }
      await refreshDemo?.();
      response.json({
        accessToken: await services.tokens.issueToken(user.id),
        user,
      });
    })
    .get('/dev/labels/:routeId', async ({ services, params }, response) => {
      const routes = await services.models.find('routes', {
        filter: { id: params.routeId },
      });
      response.json({
        data: routes
          .flatMap(({ checkpoints }) => checkpoints)
          .filter(({ qrToken }) => qrToken)
          .map(({ name, qrToken }) => ({ name, text: getLabelText(qrToken) })),
      });
    });
