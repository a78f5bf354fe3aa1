import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';

/** A list's EmptyState, which blames the search or filters while `isFiltered`. */
export default function EmptyList({ isFiltered, ...props }) {
  const { t } = useTranslation();
  return isFiltered ? (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatches')}
      hint={t('common.noMatchesHint')}
    />
  ) : (
    <EmptyState {...props} />
  );
}
