import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContributions } from '../../../hooks/useContributions.js';
import {
  useAppStore,
  useProject,
  useWorkspace,
} from '../../../store/context.js';

/** The results of the entries' `fetchCount` by `labelKey`: null after a failure, and absent until then. */
function useFetchedCounts(entries, userId) {
  const { api } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const [counts, setCounts] = useState({});
  useEffect(() => {
    let isCurrent = true;
    for (const { labelKey, fetchCount } of entries) {
      fetchCount?.(api, userId)
        .catch(() => null)
        .then(
          count =>
            isCurrent &&
            setCounts(current => ({ ...current, [labelKey]: count })),
        );
    }
    return () => {
      isCurrent = false;
    };
  }, [entries, api, userId, isOnline]);
  return counts;
}

/** Lists `{ label, hint, countText, isTransferable }` for each kind of open work that the member `userId` holds. */
export function useOpenWork(userId) {
  const { t } = useTranslation();
  const project = useProject();
  const records = useAppStore(state => state.records);
  const entries = useContributions('openWork');
  const fetchedCounts = useFetchedCounts(entries, userId);
  return entries.flatMap(entry => {
    const { labelKey, hintKey, formatCount = String } = entry;
    const count =
      entry.countOpenWork?.(records, userId) ?? fetchedCounts[labelKey];
    return count > 0
      ? {
          label: t(labelKey),
          hint: hintKey && t(hintKey),
          countText: formatCount(count, project),
          isTransferable: entry.isTransferable ?? true,
        }
      : [];
  });
}
