import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState.js';

/** The empty state of a list that a search or filter has emptied. */
export default function NoMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatches')}
      hint={t('common.noMatchesHint')}
    />
  );
}
