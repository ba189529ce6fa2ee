import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

const ANY_ENTITY_TAG = createEntityTag('*');

// RTK Query delays an invalidation until no query of the same API is running. With two APIs, a slow
// request never delays a screen that reads SQLite.
function createQueryApi(reducerPath, options) {
  return createApi({
    reducerPath,
    baseQuery: fakeBaseQuery(),
    tagTypes: ['Entity'],
    endpoints: () => ({}),
    ...options,
  });
}

export const localApi = createQueryApi('localQueries', { keepUnusedDataFor: 30 });
export const serverApi = createQueryApi('serverQueries', { refetchOnMountOrArgChange: true });

let endpointCount = 0;

/** Adds the endpoint that `buildEndpoint(build)` defines to `api`, and returns it. */
export function injectEndpoint(api, buildEndpoint) {
  endpointCount += 1;
  const name = `query${endpointCount}`;
  return api.injectEndpoints({ endpoints: (build) => ({ [name]: buildEndpoint(build) }) })
    .endpoints[name];
}

/** `entities` is a list of names, or a function from a query's `argument` to that list. */
export function createEntityTags(entities, argument) {
  const entityNames = typeof entities === 'function' ? entities(argument) : entities;
  return [ANY_ENTITY_TAG, ...entityNames.map(createEntityTag)];
}

function createEntityTag(entityName) {
  return { type: 'Entity', id: entityName };
}

export function invalidateLocalQueries(entityNames) {
  return localApi.util.invalidateTags(entityNames.map(createEntityTag));
}

/** Without `entityNames`, every server query is invalidated. */
export function invalidateServerQueries(entityNames) {
  return serverApi.util.invalidateTags(entityNames?.map(createEntityTag) ?? [ANY_ENTITY_TAG]);
}
