import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { ApiError, serializeError } from '../../api/ApiError';
import { createEntityTags, injectEndpoint, serverApi } from '../queryApis';
import { readStoredResponse, removeStoredResponse, storeResponse } from '../storedResponses';
import { selectIsOnline } from '../syncSlice';
import { toPagedResult, toQueryResult } from './queryResults';

/**
 * Defines a read of the API and returns its hook, `useQuery(argument, {skip, pollingInterval})`.
 * The query runs again when one of `entities` changes on the server and after a reconnect.
 *
 * @param {string[] | ((argument: *) => string[])} [options.entities]
 * @param {(argument: *) => object} options.request Returns axios options, such as `{url, params}`.
 * @param {boolean} [options.isStored] Keeps the last response in SQLite and returns it offline. The
 *   hook's `storedAt` is then the time of that response, and null for a fresh one.
 */
export function defineServerQuery({ entities = [], request, isStored = false }) {
  const endpoint = injectEndpoint(serverApi, (build) =>
    build.query({
      queryFn: (argument, { extra, getState }) =>
        catchError(() => {
          const options = { method: 'get', ...request(argument) };
          const account = extra.getAccount();
          return isStored
            ? fetchStoredResponse(account, getState(), options)
            : fetchResponse(account, getState(), options).then((body) => ({ body }));
        }),
      providesTags: (_result, _error, argument) => createEntityTags(entities, argument),
    }),
  );

  return function useServerQuery(argument, { skip = false, pollingInterval } = {}) {
    const result = toQueryResult(
      endpoint.useQuery(skip ? skipToken : argument, { pollingInterval }),
    );
    return {
      ...result,
      data: result.data?.body,
      currentData: result.currentData?.body,
      storedAt: result.data?.storedAt ?? null,
    };
  };
}

/**
 * Defines a list that the API pages as `{items, nextCursor}`. `request(argument, cursor)` gets an
 * undefined cursor for the first page. The hook also returns the whole `firstPage`.
 */
export function defineServerPagedQuery({ entities = [], request }) {
  const endpoint = injectEndpoint(serverApi, (build) =>
    build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: ({ queryArg, pageParam }, { extra, getState }) =>
        catchError(() => {
          const options = { method: 'get', ...request(queryArg, pageParam ?? undefined) };
          return fetchResponse(extra.getAccount(), getState(), options);
        }),
      providesTags: (_result, _error, argument) => createEntityTags(entities, argument),
    }),
  );

  return function useServerPagedQuery(argument, { skip = false } = {}) {
    const result = endpoint.useInfiniteQuery(skip ? skipToken : argument);
    const items = useMemo(() => result.data?.pages.flatMap((page) => page.items), [result.data]);
    const pagedResult = toPagedResult(result, items);
    return { ...pagedResult, firstPage: pagedResult.data?.pages[0] };
  };
}

async function fetchResponse(account, state, options) {
  if (!selectIsOnline(state)) {
    throw new ApiError(null);
  }
  return account.apiClient.request({ ...options, idempotencyKey: null });
}

async function fetchStoredResponse(account, state, options) {
  try {
    const body = await fetchResponse(account, state, options);
    await storeResponse(account.database, options, body);
    return { body };
  } catch (error) {
    if (error.status === 403 || error.status === 404) {
      await removeStoredResponse(account.database, options);
    }
    const storedResponse = await readStoredResponse(account.database, options);
    if (!storedResponse) {
      throw error;
    }
    return storedResponse;
  }
}

async function catchError(fetchData) {
  try {
    return { data: await fetchData() };
  } catch (error) {
    return { error: serializeError(error) };
  }
}
