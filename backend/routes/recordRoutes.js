import { commands, entities } from '@estatecrew/domain/registry.js';
import { Router } from 'express';
import {
  listRecords,
  runCommand,
  showRecord,
} from '../controllers/recordController.js';
import { syncRecords } from '../controllers/syncController.js';
import {
  authenticateRequest,
  requireMember,
  requireProjectRoute,
} from '../middlewares/access.js';
import { runDueJobs } from '../middlewares/dueJobs.js';

// The routes that the domain's entities and commands declare.
const router = Router().get('/sync', requireMember(), runDueJobs, syncRecords);

for (const command of Object.values(commands)) {
  router[command.method](
    command.path,
    authenticateRequest,
    requireProjectRoute,
    runCommand(command),
  );
}
for (const entity of Object.values(entities).filter(({ path }) => path)) {
  const guards = [requireMember(entity.readRoles), runDueJobs];
  router.get(entity.path, guards, listRecords(entity));
  router.get(`${entity.path}/:id`, guards, showRecord(entity));
}

export default router;
