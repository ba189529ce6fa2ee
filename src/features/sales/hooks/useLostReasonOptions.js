import { useAllRecords } from '../../../sync';

/** Returns the workspace's reasons, `includedReason` if it has left the list, and a catch-all. */
export function useLostReasonOptions(includedReason) {
  const names = useAllRecords('lost-reasons').map((reason) => reason.name);
  return [
    ...[...new Set([...names, includedReason])]
      .filter(Boolean)
      .map((name) => ({ value: name, label: name })),
    { value: '', label: 'Other or unknown' },
  ];
}
