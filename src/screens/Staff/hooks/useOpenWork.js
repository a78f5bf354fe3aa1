import { useTranslation } from 'react-i18next';
import { useContributions } from '../../../hooks/useContributions.js';
import { useAppStore } from '../../../store/context.js';

/** Lists `{ label, count }` for each kind of open work that the member `userId` holds. */
export function useOpenWork(userId) {
  const { t } = useTranslation();
  const records = useAppStore(state => state.records);
  return useContributions('openWork')
    .map(({ labelKey, countOpenWork }) => ({
      label: t(labelKey),
      count: countOpenWork(records, userId),
    }))
    .filter(({ count }) => count > 0);
}
