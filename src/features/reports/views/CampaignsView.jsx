import { useNavigation } from '@react-navigation/native';

import { Inline, StatCard } from '../../../design-system';
import { ChartLegend, HorizontalBarChart } from '../../../design-system/charts';
import { formatCount, formatNumber, formatPercent, joinParts } from '../../../utils/format';
import { calculateResponseRate, getCounts, MEMBER_STATUSES } from '../../campaigns';
import { ChartCard } from '../../sales';
import { buildCountTable } from '../cells';
import { ReportBody } from '../components/ReportBody';
import { useStartedCampaigns } from '../queries';

const STATUSES = Object.entries(MEMBER_STATUSES).map(([key, status]) => ({ key, ...status }));
const TOTALS = [
  { key: 'total', label: 'Members' },
  { key: 'responded', label: 'Responded', valueColor: 'success' },
  { key: 'unsubscribed', label: 'Opted out' },
];

export function CampaignsView({ scope }) {
  const query = useStartedCampaigns(scope.params);

  return (
    <ReportBody query={query}>
      {(campaigns) => (
        <>
          <Inline align="stretch">
            {TOTALS.map(({ key, ...cardProps }) => (
              <StatCard
                key={key}
                value={formatNumber(campaigns.reduce((sum, each) => sum + getCounts(each)[key], 0))}
                {...cardProps}
              />
            ))}
          </Inline>
          <ResultsCard campaigns={campaigns} scope={scope} />
        </>
      )}
    </ReportBody>
  );
}

function buildBar(campaign) {
  const counts = getCounts(campaign);
  return {
    key: campaign.id,
    label: campaign.name,
    valueLabel: `${formatPercent(calculateResponseRate(campaign))} responded`,
    caption: joinParts(
      formatCount(counts.total, 'member'),
      formatCount(counts.responded, 'response'),
    ),
    segments: STATUSES.map(({ key, tone }) => ({ tone, value: counts[key] })),
  };
}

function ResultsCard({ campaigns, scope }) {
  const navigation = useNavigation();
  const bars = campaigns.map(buildBar);
  const table = buildCountTable(
    ['Campaign', ...STATUSES.map(({ label }) => label)],
    bars.map(({ label, segments }) => [label, ...segments.map(({ value }) => value)]),
  );

  return (
    <ChartCard
      title="Campaign results"
      subtitle={scope.description}
      table={table}
      emptyMessage={bars.length === 0 ? 'No campaign started in this period.' : null}
    >
      <HorizontalBarChart
        bars={bars}
        hasSharedScale={false}
        onPressBar={({ key }) => navigation.push('CampaignDetail', { id: key })}
      />
      <ChartLegend items={STATUSES} />
    </ChartCard>
  );
}
