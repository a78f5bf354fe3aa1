import {
  addManagedMember,
  editManagedMember,
} from '@estatecrew/domain/accounts/managedMembers.js';
import { MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { updateProject } from '@estatecrew/domain/projects/settings.js';
import { Router } from 'express';
import {
  deleteAccount,
  issuePasscode,
  listDeviceKeys,
  sendPasscode,
  showProfile,
  signOut,
  updateProfile,
  verifyPasscode,
} from '../controllers/accountController.js';
import {
  createProject,
  joinProject,
  listProjects,
} from '../controllers/projectController.js';
import { runCommand } from '../controllers/recordController.js';
import { authenticateRequest, requireMember } from '../middlewares/access.js';
import { limitAddress } from '../middlewares/rateLimit.js';
import { rotateInviteCode } from '../services/projects/invites.js';

// Ten requests for each of 100 staff behind one office router.
export const MAX_REQUESTS_PER_ADDRESS = 1000;

const limitRequests = action =>
  limitAddress({
    subject: `${action} requests from this address`,
    maxCount: MAX_REQUESTS_PER_ADDRESS,
    windowMs: 10 * MINUTE_MS,
  });

const requireManager = requireMember(['manager']);

const router = Router()
  .post('/auth/code', limitRequests('sendPasscode'), sendPasscode)
  .post('/auth/verify', limitRequests('verifyPasscode'), verifyPasscode)
  .get('/auth/device-key', authenticateRequest, listDeviceKeys)
  .post('/auth/sign-out', authenticateRequest, signOut)
  .get('/me', authenticateRequest, showProfile)
  .patch('/me', authenticateRequest, updateProfile)
  .delete('/me', authenticateRequest, deleteAccount)
  .get('/projects', authenticateRequest, listProjects)
  .post('/projects', authenticateRequest, createProject)
  .post(
    '/projects/join',
    limitRequests('joinProject'),
    authenticateRequest,
    joinProject,
  )
  .post('/members/:id/passcode', requireManager, issuePasscode);

// The app never queues these commands, so they are not in the registry.
for (const command of [
  addManagedMember,
  editManagedMember,
  updateProject,
  rotateInviteCode,
]) {
  router[command.method](
    command.path,
    requireMember(command.roles),
    runCommand(command),
  );
}

export default router;
