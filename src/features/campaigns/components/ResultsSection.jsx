import { useNavigation } from '@react-navigation/native';

import { Banner, Card, Inline, Section, Stack, StatCard } from '../../../design-system';
import { DonutChart } from '../../../design-system/charts';
import { formatCount, formatNumber, formatPercent } from '../../../utils/format';
import { useCampaignAction, useCanRunCampaigns, useIsCampaignSynced } from '../hooks';
import { calculateResponseRate, getCounts, MEMBER_STATUSES } from '../statuses';

function buildSlices(counts) {
  return Object.entries(MEMBER_STATUSES)
    .filter(([status]) => counts[status] > 0)
    .map(([status, { label, tone }]) => ({
      key: status,
      label: status === 'sent' ? 'Sent, no answer yet' : label,
      value: counts[status],
      valueLabel: formatNumber(counts[status]),
      tone,
    }));
}

export function ResultsSection({ campaign }) {
  const navigation = useNavigation();
  const canRun = useCanRunCampaigns();
  const isSynced = useIsCampaignSynced(campaign.id);
  const { runAction, runningPath } = useCampaignAction(campaign.id);
  const counts = getCounts(campaign);
  const canRetry = canRun && isSynced && campaign.status === 'active' && runningPath === null;
  const openMembers = (status) => navigation.push('CampaignMembers', { id: campaign.id, status });
  const retryFailedMembers = () =>
    runAction({ path: 'retry', body: {} }, { message: 'Queued again' });

  return (
    <Section title="Results" actionLabel="All members" onAction={() => openMembers(null)}>
      <Stack gap="sm">
        {counts.failed > 0 ? (
          <Banner
            tone="danger"
            message={`${formatCount(counts.failed, 'e-mail')} failed.`}
            actionLabel="Retry"
            onAction={canRetry ? retryFailedMembers : undefined}
          />
        ) : null}
        {campaign.launchedAt ? (
          <Inline align="stretch">
            <StatCard value={formatNumber(counts.mailed)} label="E-mailed" />
            <StatCard
              value={formatPercent(calculateResponseRate(campaign))}
              valueColor="success"
              label="Response"
              onPress={() => openMembers('responded')}
            />
            <StatCard value={formatNumber(counts.unsubscribed)} label="New opt-outs" />
          </Inline>
        ) : null}
        <Card>
          <DonutChart
            slices={buildSlices(counts)}
            centerFigure={formatNumber(counts.total)}
            centerLabel={counts.total === 1 ? 'member' : 'members'}
            onPressSlice={(slice) => openMembers(slice.key)}
          />
        </Card>
      </Stack>
    </Section>
  );
}
