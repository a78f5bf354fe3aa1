import {
  MAX_FILE_MEGABYTES,
  MEGABYTE,
} from '@estatecrew/domain/imports/rules.js';
import { entities } from '@estatecrew/domain/registry.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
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

const router = Router();
const receiveSheet = receiveFile(MAX_FILE_MEGABYTES * MEGABYTE);

for (const [name, sheet] of Object.entries(entitySheets)) {
  const { path } = entities[name];
  const requireRole = requireMember(sheet.roles);
  if (sheet.importer) {
    router
      .post(`/imports${path}`, requireRole, receiveSheet, importRecords(name))
      .post(
        `/imports${path}/preview`,
        requireRole,
        receiveSheet,
        previewImport(name),
      )
      .get(`/imports${path}/template`, requireRole, sendTemplate(name));
  }
  if (sheet.exportColumns) {
    router.get(
      `/exports${path}`,
      requireRole,
      runDueJobs,
      exportRecords(entities[name]),
    );
  }
}

export default router;
