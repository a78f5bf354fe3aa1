import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { useShallow } from 'zustand/react/shallow';
import { useAppStore, useMember } from '../store/context.js';
import { useContributions } from './useContributions.js';

/** The member's screens that are tabs of a sidebar entry, by `page.position`. */
export function usePages() {
  const member = useMember();
  const pages = useContributions('screens')
    .filter(
      ({ page }) =>
        page && (!page.roles || (member && hasAnyRole(member, page.roles))),
    )
    .sort((first, second) => first.page.position - second.page.position);
  return useAppStore(
    useShallow(({ projects, records }) =>
      pages.filter(
        ({ page }) =>
          page.isShown?.({ projects: projects ?? [], records, member }) ?? true,
      ),
    ),
  );
}

/** The sum of the badge counts of `pages`. Each has a hook, so the caller needs a new key when `pages` changes. */
export const useBadgeTotal = pages =>
  pages.reduce((sum, page) => sum + (page.useBadgeCount?.() ?? 0), 0);
