import { useNavigation } from '@react-navigation/native';

import { Inline, ListRow, RowGroup, Stack, StatCard, Text } from '../../../design-system';
import { formatNumber } from '../../../utils/format';
import { getCounts, REASONS } from '../statuses';

/** Who a mailing will reach, and who it will skip and why. */
export function AudienceSummary({ campaign }) {
  const navigation = useNavigation();
  const counts = getCounts(campaign);
  const openMembers = (status) => navigation.push('CampaignMembers', { id: campaign.id, status });

  return (
    <Stack gap="sm">
      <Inline align="stretch">
        <StatCard
          icon="account-multiple-outline"
          value={formatNumber(counts.total)}
          label="Members"
          onPress={() => openMembers(null)}
        />
        {campaign.templateId ? (
          <>
            <StatCard
              icon="email-fast-outline"
              tone="success"
              value={formatNumber(counts.pending)}
              label="To e-mail"
              onPress={() => openMembers('pending')}
            />
            <StatCard
              icon="email-off-outline"
              tone="neutral"
              value={formatNumber(counts.skipped)}
              label="To skip"
              onPress={() => openMembers('skipped')}
            />
          </>
        ) : null}
      </Inline>
      {counts.skipped > 0 ? (
        <RowGroup>
          {Object.entries(campaign.skipCounts).map(([reason, count]) => (
            <ListRow
              key={reason}
              icon={REASONS[reason].icon}
              title={REASONS[reason].label}
              trailing={<Text variant="bodyStrong">{formatNumber(count)}</Text>}
              showChevron
              onPress={() => openMembers('skipped')}
            />
          ))}
        </RowGroup>
      ) : null}
    </Stack>
  );
}
