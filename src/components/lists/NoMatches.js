import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState.js';

/** The EmptyState of a list that a search or filter has emptied. */
export default function NoMatches(props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatches')}
      hint={t('common.noMatchesHint')}
      {...props}
    />
  );
}
