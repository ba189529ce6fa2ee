import { StyleSheet } from 'react-native';

import { Inline, StatCard } from '../../../design-system';
import { formatNumber } from '../../../utils/format';
import { useOwnedCounts } from '../queries';

const FIGURES = [
  { key: 'contactCount', label: 'Contacts', icon: 'account-outline', tone: 'primary' },
  { key: 'organizationCount', label: 'Organizations', icon: 'domain', tone: 'info' },
  { key: 'plannedCount', label: 'Planned', icon: 'calendar-check-outline', tone: 'success' },
];

export function OwnedCounts({ userId }) {
  const { data: counts } = useOwnedCounts(userId);

  return (
    <Inline gap="sm" align="stretch" wrap>
      {FIGURES.map(({ key, ...figure }) => (
        <StatCard
          key={key}
          {...figure}
          value={counts ? formatNumber(counts[key]) : '–'}
          style={styles.card}
        />
      ))}
    </Inline>
  );
}

// With large text the cards move to a second line, so that no label breaks.
const styles = StyleSheet.create({ card: { flexGrow: 1, flexShrink: 0, flexBasis: 'auto' } });
