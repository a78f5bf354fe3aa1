import { useContributions } from '../../../hooks/useContributions.js';

/** The `supervisionSections` that have `rows` at `now`. A row is `{ id, section, item }`. */
export const useSupervisionSections = now =>
  // A manager qualifies for every section, so these hooks run in a constant order.
  useContributions('supervisionSections')
    .map(section => ({
      ...section,
      rows: section
        .useItems(now)
        .map(item => ({ id: `${section.name}:${item.id}`, section, item })),
    }))
    .filter(({ rows }) => rows.length > 0);

/** The sections that Home lists and the sidebar counts. */
export const usePendingSections = now =>
  useSupervisionSections(now).filter(section => !section.isInformational);

export const countRows = sections =>
  sections.reduce((sum, { rows }) => sum + rows.length, 0);
