import { FEE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { Router } from 'express';
import { showPrintout } from '../controllers/mailController.js';
import { requireMember } from '../middlewares/access.js';

export default Router().get(
  '/mailings/:id/printout',
  requireMember(FEE_ROLES),
  showPrintout,
);
