export { defineLocalPagedQuery, defineLocalQuery } from './hooks/defineLocalQuery';
export { defineServerPagedQuery, defineServerQuery } from './hooks/defineServerQuery';
export { useDraft, useLocalValue } from './hooks/localValueHooks';
export {
  useAllRecords,
  useCurrentUser,
  usePreferences,
  useRecord,
  useRecordsByIds,
  useWorkspace,
} from './hooks/recordHooks';
export { ScreenQueryScope } from './hooks/ScreenQueryScope';
export {
  useAccount,
  useApiClient,
  useRecordWriter,
  useSessionActions,
} from './hooks/SessionContext';
export {
  useFirstPullProgress,
  useHasPulled,
  useIsOnline,
  useIsReadOnly,
  useOutbox,
  usePullError,
  useRecordSyncStatus,
  useSession,
} from './hooks/stateHooks';
export { useRefresh } from './hooks/useRefresh';
export { canDiscardMutation } from './outbox/createOutboxResolver';
export { listBlockedMutations } from './outbox/replayOrder';
export { describeConflict } from './outbox/resolutions';
export { invalidateServerQueries } from './queryApis';
