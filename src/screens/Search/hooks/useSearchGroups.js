import { runQuery } from '@estatecrew/domain/core/query.js';
import { entities } from '@estatecrew/domain/registry.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useContributions } from '../../../hooks/useContributions.js';
import { useToday } from '../../../hooks/useToday.js';
import { useAppStore, useMember, useProject } from '../../../store/context.js';
import { openListedRecord, pushScreen } from '../../../utils/navigate.js';

export const MAX_GROUP_SIZE = 5;

const listMatches = ({ entity, findMatches }, context) =>
  findMatches?.(context) ??
  runQuery(
    context.records[entity].values(),
    entities[entity].buildListQuery({ search: context.search }, context),
  );

function buildGroup(source, context) {
  const { entity, icon, tone, listScreen, describeMatch } = source;
  const { search, screens, t } = context;
  const matches = listMatches(source, context);
  const results = matches.slice(0, MAX_GROUP_SIZE).map(record => ({
    key: `${entity}-${record.id}`,
    icon,
    tone,
    onOpen: () =>
      openListedRecord(entity, record.id, ({ name }) =>
        name === listScreen ? { search } : undefined,
      ),
    ...describeMatch(record, context),
  }));
  if (
    matches.length > MAX_GROUP_SIZE &&
    screens.some(({ name }) => name === listScreen)
  ) {
    results.push({
      key: entity,
      icon: 'arrow-forward',
      tone: 'grey',
      title: t('search.showAll', { list: t(`screens.${listScreen}`) }),
      onOpen: () => pushScreen(listScreen, { search }),
    });
  }
  return { title: t(`search.groups.${entity}`), results };
}

/** The local matches of `search`, as `{ title, results }` for each of the member's `searchSources` that has any. */
export function useSearchGroups(search) {
  const { t } = useTranslation();
  const sources = useContributions('searchSources');
  const screens = useContributions('screens');
  const records = useAppStore(state => state.records);
  const member = useMember();
  const project = useProject();
  const today = useToday();
  return useMemo(() => {
    const context = { search, records, member, project, today, screens, t };
    const getRank = source => (source.isIdentifier?.(search) ? 0 : 1);
    return (search ? [...sources] : [])
      .sort((first, second) => getRank(first) - getRank(second))
      .map(source => buildGroup(source, context))
      .filter(({ results }) => results.length > 0);
  }, [sources, search, records, member, project, today, screens, t]);
}
