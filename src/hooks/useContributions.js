import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { createContext, useContext, useMemo } from 'react';
import { useMember } from '../store/context.js';

export const AreaContext = createContext([]);

/** What the areas (navigation/areas.js) list under `slot` for the member's roles, by `position`. */
export function useContributions(slot) {
  const areas = useContext(AreaContext);
  const roleText = useMember()?.roles.join() ?? '';
  return useMemo(
    () =>
      areas
        .flatMap(area => area[slot] ?? [])
        .filter(
          ({ roles }) =>
            !roles || hasAnyRole({ roles: roleText.split(',') }, roles),
        )
        .sort(
          (first, second) => (first.position ?? 0) - (second.position ?? 0),
        ),
    [areas, slot, roleText],
  );
}
