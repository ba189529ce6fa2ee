import { skipToken } from '@reduxjs/toolkit/query';
import { useContext, useMemo } from 'react';

import { serializeError } from '../../api/ApiError';
import { createEntityTags, injectEndpoint, localApi } from '../queryApis';
import { toPagedResult, toQueryResult } from './queryResults';
import { ScreenIdContext } from './ScreenQueryScope';

const IGNORE_RELOADS = {
  /** Leaves out the state that changes with every run, such as its status and time. */
  selectFromResult(result) {
    const { data, currentData, error, hasNextPage, hasPreviousPage } = result;
    const isFetching = currentData === undefined && (result.isFetching || result.isUninitialized);
    const isLoading = isFetching && data === undefined;
    return { data, currentData, error, hasNextPage, hasPreviousPage, isFetching, isLoading };
  },
};

/**
 * Defines a read of SQLite and returns its hook, `useQuery(argument, {skip, tracksReload})`. The
 * query runs again when a record of one of `entities` changes, or else when its screen is back in
 * view. The component renders again only for a different result, so `isFetching` is false during
 * such a reload unless the hook is given `tracksReload`.
 *
 * @param {string[] | ((argument: *) => string[])} options.entities
 * @param {(database: object, argument: *) => Promise<*>} options.run Resolves to JSON data.
 * @param {boolean} [options.isShared] All screens use one result, which is always kept current.
 *   For cheap reads that many screens make.
 * @returns {(argument?: *, options?: {skip?: boolean, tracksReload?: boolean}) =>
 *   import('./queryResults').QueryResult}
 */
export function defineLocalQuery({ entities, run, isShared = false }) {
  const endpoint = injectEndpoint(localApi, (build) =>
    build.query({
      queryFn: ({ argument }, { extra }) => runQuery(extra, (database) => run(database, argument)),
      providesTags: (_result, _error, { argument, screenId }) =>
        createEntityTags(entities, argument, screenId),
    }),
  );

  return function useLocalQuery(argument, { skip = false, tracksReload = false } = {}) {
    const screenId = useContext(ScreenIdContext);
    const key = skip ? skipToken : { argument, screenId: isShared ? null : screenId };
    const options = skip || tracksReload ? undefined : IGNORE_RELOADS;
    return toQueryResult(endpoint.useQuery(key, options));
  };
}

/**
 * Defines a list that is read from SQLite one page at a time. `run(database, argument, cursor)`
 * resolves to `{items, nextCursor, previousCursor}`; `cursor` is null for the first page.
 *
 * @returns {(argument?: *, options?: {skip?: boolean}) => import('./queryResults').PagedResult}
 */
export function defineLocalPagedQuery({ entities, run }) {
  const endpoint = injectEndpoint(localApi, (build) =>
    build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        getPreviousPageParam: (page) => page.previousCursor,
      },
      queryFn: ({ queryArg, pageParam }, { extra }) =>
        runQuery(extra, (database) => run(database, queryArg.argument, pageParam)),
      providesTags: (_result, _error, { argument, screenId }) =>
        createEntityTags(entities, argument, screenId),
    }),
  );

  return function useLocalPagedQuery(argument, { skip = false } = {}) {
    const screenId = useContext(ScreenIdContext);
    const key = skip ? skipToken : { argument, screenId };
    const result = endpoint.useInfiniteQuery(key, skip ? undefined : IGNORE_RELOADS);
    const items = useMemo(() => result.data?.pages.flatMap((page) => page.items), [result.data]);
    return toPagedResult(result, items);
  };
}

async function runQuery({ getAccount }, read) {
  const account = getAccount();
  try {
    return { data: (await read(account.database)) ?? null };
  } catch (error) {
    // A sign-out closes the database under queries that are still running.
    if (account?.isOpen()) {
      console.error('local query failed', error);
    }
    return { error: serializeError(error) };
  }
}
