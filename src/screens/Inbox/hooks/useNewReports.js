import { residentReports } from '@estatecrew/domain/inbox/residentReports.js';
import { buildOverdueReportFilter } from '@estatecrew/domain/inbox/rules.js';
import { useRecords } from '../../../hooks/useRecords.js';

const NEW_QUERY = residentReports.buildListQuery({ status: 'new' });

export const useNewReports = () => useRecords('residentReports', NEW_QUERY);

export const useNewReportCount = () => useNewReports().length;

export const useOverdueReports = now =>
  useRecords('residentReports', {
    ...NEW_QUERY,
    filter: buildOverdueReportFilter(now),
  });
