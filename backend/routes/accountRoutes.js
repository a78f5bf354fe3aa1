import {
  addManagedMember,
  editManagedMember,
} from '@estatecrew/domain/accounts/managedMembers.js';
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
import { rotateInviteCode } from '../services/projects/invites.js';

const limitAddress = name => (request, response, next) =>
  request.services.addressLimits[name](request, response, next);

const requireManager = requireMember(['manager']);

const router = Router()
  .post('/auth/code', limitAddress('sendPasscode'), sendPasscode)
  .post('/auth/verify', limitAddress('verifyPasscode'), verifyPasscode)
  .get('/auth/device-key', authenticateRequest, listDeviceKeys)
  .post('/auth/sign-out', authenticateRequest, signOut)
  .get('/me', authenticateRequest, showProfile)
  .patch('/me', authenticateRequest, updateProfile)
  .delete('/me', authenticateRequest, deleteAccount)
  .get('/projects', authenticateRequest, listProjects)
  .post('/projects', authenticateRequest, createProject)
  .post(
    '/projects/join',
    limitAddress('joinProject'),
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
  router[command.method](command.path, requireManager, runCommand(command));
}

export default router;
