import { addListener } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

const ANY_ENTITY_TAG = createEntityTag('*');

function createQueryApi(reducerPath, options) {
  return createApi({
    reducerPath,
    baseQuery: fakeBaseQuery(),
    tagTypes: ['Entity', 'ScreenEntity'],
    endpoints: () => ({}),
    ...options,
  });
}

export const localApi = createQueryApi('localQueries', {
  keepUnusedDataFor: 30,
  // By default an invalidation waits until no query is running, on any screen.
  invalidationBehavior: 'immediately',
});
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
export function createEntityTags(entities, argument, screenId = null) {
  const entityNames = typeof entities === 'function' ? entities(argument) : entities;
  return screenId
    ? createScreenTags(screenId, entityNames)
    : [ANY_ENTITY_TAG, ...entityNames.map(createEntityTag)];
}

function createEntityTag(entityName) {
  return { type: 'Entity', id: entityName };
}

function createScreenTags(screenId, entityNames) {
  return entityNames.map((entityName) => ({ type: 'ScreenEntity', id: screenId + entityName }));
}

/** Reloads the shared queries. Each ScreenQueryScope passes it on to its screen's own queries. */
export function invalidateLocalQueries(entityNames) {
  return localApi.util.invalidateTags(entityNames.map(createEntityTag));
}

export function invalidateScreenQueries(screenId, entityNames) {
  return localApi.util.invalidateTags(createScreenTags(screenId, entityNames));
}

/** Returns the action that calls `listener(entityNames)` after each invalidateLocalQueries. */
export function addInvalidationListener(listener) {
  return addListener({
    predicate: (action) =>
      localApi.util.invalidateTags.match(action) && action.payload[0]?.type === 'Entity',
    effect: (action) => listener(action.payload.map((tag) => tag.id)),
  });
}

/** Without `entityNames`, every server query is invalidated. */
export function invalidateServerQueries(entityNames) {
  return serverApi.util.invalidateTags(entityNames?.map(createEntityTag) ?? [ANY_ENTITY_TAG]);
}
