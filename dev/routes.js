import { Router } from 'express';
import { DEMO_STAFF } from './demo/staff.js';

/** The routes behind the dev panel. */
export const createDevRouter = passcodeConsole =>
  Router()
    .get('/dev/passcodes', (_request, response) =>
      response.json({ data: passcodeConsole.listEntries() }),
    )
    .post('/dev/logins/:staffKey', async ({ services, params }, response) => {
      const [user] = await services.models.find('users', {
        filter: { email: DEMO_STAFF[params.staffKey].email },
      });
      response.json({
        accessToken: await services.tokens.issueToken(user.id),
        user,
      });
    });
