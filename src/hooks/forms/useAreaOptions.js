import { useRecords } from '../useRecords.js';

/** Options for the project's areas. An archived area is listed only if it is `selectedId`. */
export const useAreaOptions = selectedId =>
  useRecords('areas', { sort: ['name', 'id'] })
    .filter(({ id, archivedAt }) => !archivedAt || id === selectedId)
    .map(({ id, name }) => ({ value: id, label: name }));
