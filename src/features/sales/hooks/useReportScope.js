import { useNavigation } from '@react-navigation/native';

import { useLocalValue, useRecord } from '../../../sync';
import { joinParts } from '../../../utils/format';
import { formatRange, resolvePeriod } from '../rules/periods';
import { useToday } from './useToday';

/**
 * Holds the period of a report, which the phone remembers under `storageKey`.
 * `openBreakdown(title, query)` shows the sales behind a figure, within the same period and owner
 * unless `query` says otherwise.
 */
export function useReportScope({ storageKey, defaultPeriod, ownerId, concernId }) {
  const navigation = useNavigation();
  const storedPeriod = useLocalValue(storageKey, defaultPeriod);
  const { from, to, label } = resolvePeriod(storedPeriod.value, useToday());
  const ownerName = useRecord('users', ownerId).data?.name ?? 'Team';
  const concernName = useRecord('organizations', concernId).data?.name;
  const subject = joinParts(ownerName, concernName);
  const params = { from, to, ownerId: ownerId ?? undefined, concernId: concernId ?? undefined };

  return {
    period: storedPeriod.value,
    setPeriod: storedPeriod.setValue,
    periodLabel: label,
    isLoading: storedPeriod.isLoading,
    params,
    subject,
    description: joinParts(formatRange(params), subject),
    openBreakdown: (title, query) =>
      navigation.push('SalesBreakdown', { title, query: { ...params, ...query } }),
  };
}
