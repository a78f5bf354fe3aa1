import accountRoutes from './accountRoutes.js';
import billingRoutes from './billingRoutes.js';
import dutyRoutes from './dutyRoutes.js';
import healthRoutes from './healthRoutes.js';
import mailRoutes from './mailRoutes.js';
import mediaRoutes from './mediaRoutes.js';
import { routeRecordRequest } from './recordRoutes.js';
import reportRoutes from './reportRoutes.js';
import spreadsheetRoutes from './spreadsheetRoutes.js';
import statementRoutes from './statementRoutes.js';

export const routers = [
  routeRecordRequest,
  mediaRoutes,
  reportRoutes,
  statementRoutes,
  mailRoutes,
  billingRoutes,
  accountRoutes,
  spreadsheetRoutes,
  dutyRoutes,
  healthRoutes,
];
