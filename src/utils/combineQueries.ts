import type { QueryState } from '../components/common';

type LoadedData<Data> = { [Name in keyof Data]: NonNullable<Data[Name]> };

/** Joins named queries into one for `QueryView`. It has data once every query has. */
export function combineQueries<Data extends object>(queries: {
  [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<LoadedData<Data>> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const unloadedQueries = entries.map(([, query]) => query).filter(query => !query.currentData);
  const failedQuery = unloadedQueries.find(query => query.isError);
  const data = Object.fromEntries(entries.map(([name, query]) => [name, query.currentData]));
  return {
    currentData: unloadedQueries.length === 0 ? (data as LoadedData<Data>) : undefined,
    isError: failedQuery !== undefined,
    error: failedQuery?.error,
    refetch: () => Promise.all(entries.map(([, query]) => query.refetch())),
  };
}
