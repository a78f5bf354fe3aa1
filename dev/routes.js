import { DomainError } from '@estatecrew/domain/core/errors.js';
import { getReportPath } from '@estatecrew/domain/inbox/rules.js';
import { getLabelText } from '@estatecrew/domain/patrol/labels.js';
import { Router } from 'express';
import { DEMO_STAFF } from './demo/staff.js';

/** The routes behind the dev panel. A test login first awaits `refreshDemo()`, if given. */
export const createDevRouter = (passcodeConsole, refreshDemo) =>
  Router()
    .get('/dev/passcodes', (_request, response) =>
      response.json({ data: passcodeConsole.listEntries() }),
    )
    .get('/dev/mail', (_request, response) =>
      response.json({
        data: passcodeConsole.mailer
          .listMessages()
          .map(({ html, ...summary }) => summary),
      }),
    )
    .get('/dev/mail/:id', ({ params }, response, next) => {
      const message = passcodeConsole.mailer
        .listMessages()
        .find(({ id }) => id === params.id);
      return message ? response.send(message.html) : next();
    })
    .get('/dev/poster', async ({ services }, response, next) => {
      const [link] = await services.models.find('reportLinks', {
        filter: { revokedAt: null, areaId: null, deviceId: null },
      });
      return link ? response.redirect(getReportPath(link)) : next();
    })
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
