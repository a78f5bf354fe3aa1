import { getReportRoles, REPORTS } from '@estatecrew/domain/reports/catalog.js';
import { Router } from 'express';
import {
  exportReportRecords,
  listPortfolio,
  listReportRecords,
  showReport,
} from '../controllers/reportController.js';
import { authenticateRequest, requireMember } from '../middlewares/access.js';
import { runDueJobs } from '../middlewares/dueJobs.js';

const guards = [
  requireMember(Object.keys(REPORTS).flatMap(getReportRoles)),
  runDueJobs,
];

export default Router()
  .get('/portfolio', authenticateRequest, listPortfolio)
  .get('/reports/:report', guards, showReport)
  .get('/reports/:report/records', guards, listReportRecords)
  .get('/reports/:report/export', guards, exportReportRecords);
