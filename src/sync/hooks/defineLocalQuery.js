import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { serializeError } from '../../api/ApiError';
import { createEntityTags, injectEndpoint, localApi } from '../queryApis';
import { toPagedResult, toQueryResult } from './queryResults';

/**
 * Defines a read of SQLite and returns its hook, `useQuery(argument, {skip})`. The query runs again
 * whenever a record of one of `entities` changes.
 *
 * @param {string[] | ((argument: *) => string[])} options.entities
 * @param {(database: object, argument: *) => Promise<*>} options.run Resolves to JSON data.
 * @returns {(argument?: *, options?: {skip?: boolean}) => import('./queryResults').QueryResult}
 */
export function defineLocalQuery({ entities, run }) {
  const endpoint = injectEndpoint(localApi, (build) =>
    build.query({
      queryFn: (argument, { extra }) => runQuery(extra, (database) => run(database, argument)),
      providesTags: (_result, _error, argument) => createEntityTags(entities, argument),
    }),
  );

  return function useLocalQuery(argument, { skip = false } = {}) {
    return toQueryResult(endpoint.useQuery(skip ? skipToken : argument));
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
        runQuery(extra, (database) => run(database, queryArg, pageParam)),
      providesTags: (_result, _error, argument) => createEntityTags(entities, argument),
    }),
  );

  return function useLocalPagedQuery(argument, { skip = false } = {}) {
    const result = endpoint.useInfiniteQuery(skip ? skipToken : argument);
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
