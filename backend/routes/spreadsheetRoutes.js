import {
  IMPORT_ENTITIES,
  MAX_FILE_MEGABYTES,
  MEGABYTE,
} from '@estatecrew/domain/imports/rules.js';
import { entities } from '@estatecrew/domain/registry.js';
import { Router } from 'express';
import {
  exportRecords,
  importRecords,
  previewImport,
  sendTemplate,
} from '../controllers/spreadsheetController.js';
import { requireMember } from '../middlewares/access.js';
import { runDueJobs } from '../middlewares/dueJobs.js';
import { receiveFile } from '../middlewares/upload.js';
import { EXPORT_COLUMNS } from '../services/spreadsheets/columns.js';

const router = Router();
const requireManager = requireMember(['manager']);
const uploadGuards = [
  requireManager,
  receiveFile(MAX_FILE_MEGABYTES * MEGABYTE),
];

for (const name of IMPORT_ENTITIES) {
  router
    .post(`/imports/${name}`, uploadGuards, importRecords(name))
    .post(`/imports/${name}/preview`, uploadGuards, previewImport(name))
    .get(`/imports/${name}/template`, requireManager, sendTemplate(name));
}
for (const entity of Object.keys(EXPORT_COLUMNS).map(name => entities[name])) {
  router.get(
    `/exports${entity.path}`,
    requireManager,
    runDueJobs,
    exportRecords(entity),
  );
}

export default router;
