import { TABS } from '../constants/screens.js';
import { useContributions } from '../hooks/useContributions.js';

/** The member's tab screens, each with its icon. */
export function useTabs() {
  const screens = useContributions('screens');
  return TABS.flatMap(tab =>
    screens
      .filter(({ name }) => name === tab.name)
      .map(screen => ({ ...screen, ...tab })),
  );
}
