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
import { authenticate, requireMember } from '../middlewares/access.js';
import { rotateInviteCode } from '../services/invites.js';

const limitAddress = name => (request, response, next) =>
  request.services.addressLimits[name](request, response, next);

const requireManager = requireMember(['manager']);

const router = Router()
  .post('/auth/code', limitAddress('sendPasscode'), sendPasscode)
  .post('/auth/verify', limitAddress('verifyPasscode'), verifyPasscode)
  .get('/auth/device-key', authenticate, listDeviceKeys)
  .post('/auth/sign-out', authenticate, signOut)
  .get('/me', authenticate, showProfile)
  .patch('/me', authenticate, updateProfile)
  .delete('/me', authenticate, deleteAccount)
  .get('/projects', authenticate, listProjects)
  .post('/projects', authenticate, createProject)
  .post(
    '/projects/join',
    limitAddress('joinProject'),
    authenticate,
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
