/**
 * @typedef {object} QueryResult
 * @property {*} data The result for the previous argument stays until the new one has loaded.
 * @property {*} currentData The result for the current argument only.
 * @property {boolean} isLoading There is nothing to show yet.
 * @property {boolean} isFetching
 * @property {{message: string, status: ?number, code: ?string, isNetworkError: boolean}} [error]
 * @property {() => void} refetch
 */

/**
 * @typedef {QueryResult & {items: object[], hasNextPage: boolean, fetchNextPage: () => void,
 *   hasPreviousPage: boolean, fetchPreviousPage: () => void}} PagedResult
 */

const NO_ITEMS = [];

/** @returns {QueryResult} */
export function toQueryResult({
  data,
  currentData,
  isLoading,
  isFetching,
  error,
  refetch,
  isUninitialized,
}) {
  return {
    // RTK Query keeps the last result of a query that is skipped or that failed for a new argument.
    data: isUninitialized || error ? currentData : data,
    currentData,
    isLoading,
    isFetching,
    error,
    refetch,
  };
}

/** @returns {PagedResult} */
export function toPagedResult(result, items) {
  const queryResult = toQueryResult(result);
  return {
    ...queryResult,
    items: queryResult.data ? items : NO_ITEMS,
    hasNextPage: result.hasNextPage,
    hasPreviousPage: result.hasPreviousPage,
    fetchNextPage: result.fetchNextPage,
    fetchPreviousPage: result.fetchPreviousPage,
  };
}
