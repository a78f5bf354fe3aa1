import { useRecords } from '../../../hooks/useRecords.js';

export const useContractorDevices = id =>
  useRecords('devices', {
    filter: { contractorId: { in: id ? [id] : [] } },
    sort: ['codeKey'],
  });
