import { FEE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { Router } from 'express';
import { showStatement } from '../controllers/statementController.js';
import { requireMember } from '../middlewares/access.js';

export default Router().get(
  '/residents/:id/statement',
  requireMember(FEE_ROLES),
  showStatement,
);
