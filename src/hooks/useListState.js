import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * A list's tab, search, filters and sort, which are the screen's parameters and so part
 * of its URL. A value that `tabs` or the entity's `listSchema` refuses is ignored.
 * `parameters` holds the search and filters as the entity's list route takes them.
 */
export function useListState({
  entity,
  filterNames = [],
  tabs = [],
  defaultTab = tabs[0],
}) {
  const { setParams } = useNavigation();
  const { params = {} } = useRoute();
  const search = typeof params.search === 'string' ? params.search : '';
  const filterValues = Object.fromEntries(
    filterNames.map(name => {
      const field = entity.listSchema.fields[name];
      const isValid = params[name] && field.isValidSync(params[name]);
      return [name, isValid ? params[name] : undefined];
    }),
  );
  return {
    tab: tabs.includes(params.tab) ? params.tab : defaultTab,
    setTab: tab => setParams({ tab: tab === defaultTab ? undefined : tab }),
    search,
    setSearch: text => setParams({ search: text || undefined }),
    filterValues,
    setFilterValues: setParams,
    sort: params.sort,
    setSort: sort => setParams({ sort }),
    parameters: { ...filterValues, search: search.trim() || undefined },
  };
}
