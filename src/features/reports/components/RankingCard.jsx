import { useState } from 'react';

import { Button, Text } from '../../../design-system';
import { HorizontalBarChart } from '../../../design-system/charts';
import { formatNumber } from '../../../utils/format';
import { ChartCard } from '../../sales';
import { buildCountTable } from '../cells';

const INITIAL_BAR_COUNT = 10;
const MAX_BAR_COUNT = 50;

function describeLimit(barCount, exportedCount, groupCount) {
  const exported =
    exportedCount < groupCount ? `the largest ${formatNumber(exportedCount)}` : 'all';
  return `Showing ${formatNumber(barCount)} of ${formatNumber(groupCount)}. The Excel file has ${exported}.`;
}

/**
 * A bar per group. The spreadsheet has all `groups`, also those beyond the last bar.
 *
 * @param {object} props
 * @param {{key: string, label: string, count: number}[]} props.groups In display order.
 * @param {number} props.groupCount Includes the groups that the server left out.
 * @param {[string, string]} props.headers The two column headers of the spreadsheet.
 */
export function RankingCard({ groups, groupCount, headers, onPressGroup, ...cardProps }) {
  const [barCount, setBarCount] = useState(INITIAL_BAR_COUNT);
  const bars = groups.slice(0, barCount).map((group) => ({
    ...group,
    valueLabel: formatNumber(group.count),
    segments: [{ value: group.count, tone: group.key === '' ? 'neutral' : 'primary' }],
  }));
  const table = buildCountTable(
    headers,
    groups.map(({ label, count }) => [label, count]),
  );

  return (
    <>
      <ChartCard {...cardProps} table={table}>
        <HorizontalBarChart bars={bars} onPressBar={onPressGroup} />
        {groupCount > bars.length ? (
          <Text variant="caption" color="textTertiary">
            {describeLimit(bars.length, groups.length, groupCount)}
          </Text>
        ) : null}
      </ChartCard>
      {groups.length > barCount && barCount < MAX_BAR_COUNT ? (
        <Button title="Show more" variant="text" onPress={() => setBarCount(MAX_BAR_COUNT)} />
      ) : null}
    </>
  );
}
