import { useServerQuery } from '../../../hooks/useServerData.js';

/** Resolves to the reports of `names` by name. `query` is the period, with an optional `include`. */
export async function fetchReports(api, names, query) {
  const responses = await Promise.all(
    names.map(name => api.get(`/reports/${name}`, query)),
  );
  return Object.fromEntries(
    names.map((name, index) => [name, responses[index].data]),
  );
}

export function useReports(names, query) {
  const { data, ...state } = useServerQuery(fetchReports, [names, query], {
    keepsDataOnError: true,
  });
  return { reports: data, ...state };
}
