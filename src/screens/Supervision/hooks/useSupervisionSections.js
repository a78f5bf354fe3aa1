import { useContributions } from '../../../hooks/useContributions.js';

/** The `supervisionSections`, each with its `items` at `now`. */
export const useSupervisionSections = now =>
  // A manager qualifies for every section, so these hooks run in a constant order.
  useContributions('supervisionSections').map(section => ({
    ...section,
    items: section.useItems(now),
  }));
