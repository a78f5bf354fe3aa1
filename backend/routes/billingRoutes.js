import { FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { Router } from 'express';
import { previewBilling } from '../controllers/billingController.js';
import { requireMember } from '../middlewares/access.js';

export default Router().get(
  '/billing-preview',
  requireMember(FINANCE_ROLES),
  previewBilling,
);
