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

/** The routes that the domain's entities and commands declare, in one router for each first path segment. */
export const recordRouters = new Map();

const getFirstSegment = path => path.split('/', 2)[1]?.toLowerCase();

function addRoute(method, path, ...handlers) {
  const segment = getFirstSegment(path);
  const router = recordRouters.get(segment) ?? Router();
  recordRouters.set(segment, router[method](path, ...handlers));
}

addRoute('get', '/sync', requireMember(), runDueJobs, syncRecords);
for (const command of Object.values(commands)) {
  addRoute(
    command.method,
    command.path,
    authenticateRequest,
    requireProjectRoute,
    runCommand(command),
  );
}
for (const entity of Object.values(entities).filter(({ path }) => path)) {
  const guards = [requireMember(entity.readRoles), runDueJobs];
  addRoute('get', entity.path, guards, listRecords(entity));
  addRoute('get', `${entity.path}/:id`, guards, showRecord(entity));
}

/** A router tests its routes in turn, and these are over 200. */
export function routeRecordRequest(request, response, next) {
  const router = recordRouters.get(getFirstSegment(request.path));
  return router ? router(request, response, next) : next();
}
