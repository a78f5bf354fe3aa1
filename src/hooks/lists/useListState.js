import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** The `search` parameter as state. Typed text is drawn first, because a new parameter renders every navigator. */
function useSearchParameter(params, setParams) {
  const [typedText, setTypedText] = useState(null);
  useEffect(() => {
    if (typedText === null) {
      return undefined;
    }
    let timer = null;
    const frameId = requestAnimationFrame(() => {
      timer = setTimeout(() => {
        setParams({ search: typedText || undefined });
        setTypedText(text => (text === typedText ? null : text));
      });
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timer);
    };
  }, [typedText, setParams]);
  const storedText = typeof params.search === 'string' ? params.search : '';
  return [typedText ?? storedText, setTypedText];
}

/**
 * A list's tab, search, filters and sort, which are the screen's parameters and so part
 * of its URL. A value that `tabs` or the entity's `listSchema` rejects is ignored.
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
  const [search, setSearch] = useSearchParameter(params, setParams);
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
    setSearch,
    filterValues,
    setFilterValues: setParams,
    sort: params.sort,
    setSort: sort => setParams({ sort }),
    parameters: { ...filterValues, search: search.trim() || undefined },
  };
}
