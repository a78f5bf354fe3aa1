import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import LoadState from '../../../components/layout/LoadState.js';
import EmptyState from '../../../components/lists/EmptyState.js';
import HistoryFooter from '../../../components/lists/HistoryFooter.js';
import NoMatches from '../../../components/lists/NoMatches.js';
import { useContributions } from '../../../hooks/useContributions.js';
import { joinParts } from '../../../utils/text.js';

/** The empty, loading, error and offline states of the search. `history` comes from useOlderMatches. */
export default function SearchStatus({ search, hasResults, history }) {
  const { t } = useTranslation();
  const sources = useContributions('searchSources');
  const noResults = history.isLoading ? (
    <LoadState />
  ) : (
    <NoMatches hint={t('search.noMatchesHint')} />
  );
  return (
    <>
      {!hasResults && (
        <ScrollView role="status">
          {search ? (
            noResults
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('search.empty')}
              hint={joinParts(
                ...sources.map(({ entity }) => t(`search.groups.${entity}`)),
              )}
            />
          )}
        </ScrollView>
      )}
      <HistoryFooter history={history} />
    </>
  );
}
