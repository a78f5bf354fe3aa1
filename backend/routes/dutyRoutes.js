import { Router } from 'express';
import { listMembersOnDuty } from '../controllers/dutyController.js';
import { requireMember } from '../middlewares/access.js';

export default Router().get('/duty', requireMember(), listMembersOnDuty);
