import { Router } from 'express';
import {
  listProjects,
  sendPasscode,
  signOut,
  verifyPasscode,
} from '../controllers/accountController.js';
import { authenticate } from '../middlewares/access.js';

export default Router()
  .post('/auth/code', sendPasscode)
  .post('/auth/verify', verifyPasscode)
  .post('/auth/sign-out', authenticate, signOut)
  .get('/projects', authenticate, listProjects);
