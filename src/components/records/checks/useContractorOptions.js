import { useRecords } from '../../../hooks/useRecords.js';

/** Options for the project's contractors. An archived one is listed only if it is `selectedId`. */
export const useContractorOptions = selectedId =>
  useRecords('contractors', { sort: ['name', 'id'] })
    .filter(({ id, archivedAt }) => !archivedAt || id === selectedId)
    .map(({ id, name, trade }) => ({ value: id, label: name, hint: trade }));
