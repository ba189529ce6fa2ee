import { ChartLegend, DonutChart, HorizontalBarChart } from '../../../design-system/charts';
import { formatNumber, formatPercent, joinParts } from '../../../utils/format';
import { ChartCard, useUserNames } from '../../sales';
import { buildCountTable, rankCells, sumCounts } from '../cells';
import { ReportBody } from '../components/ReportBody';
import { useActivitySeries } from '../useActivitySeries';
import { useSubjectReport } from '../useSubjectReport';

const NOTHING_DONE = 'No activity was done in this period.';

export function ActivitiesView({ scope }) {
  const { query, openRecords } = useSubjectReport('activities', scope);
  const getSeries = useActivitySeries();

  return (
    <ReportBody query={query}>
      {({ cells }) => {
        const types = rankCells(cells, 'series').map((type) => ({
          ...type,
          ...getSeries(type.key),
        }));
        return (
          <>
            <UsersCard cells={cells} types={types} scope={scope} openRecords={openRecords} />
            {types.length > 0 ? (
              <TypesCard cells={cells} types={types} scope={scope} openRecords={openRecords} />
            ) : null}
          </>
        );
      }}
    </ReportBody>
  );
}

/** Custom types share one colour, so the legend names them together. */
function listLegendItems(types) {
  const tones = [...new Set(types.map(({ tone }) => tone))];
  return tones.map((tone) => {
    const sameTone = types.filter((type) => type.tone === tone);
    return { tone, label: sameTone.length > 1 ? 'Your own types' : sameTone[0].label };
  });
}

function UsersCard({ cells, types, scope, openRecords }) {
  const getUserName = useUserNames();
  const bars = rankCells(cells, 'group').map(({ key, count }) => ({
    key,
    label: getUserName(key),
    valueLabel: formatNumber(count),
    segments: types.map((type) => ({
      tone: type.tone,
      value: sumCounts(cells, { group: key, series: type.key }),
    })),
  }));
  const table = buildCountTable(
    ['User', ...types.map(({ label }) => label)],
    bars.map(({ label, segments }) => [label, ...segments.map(({ value }) => value)]),
  );

  return (
    <ChartCard
      title="Activities per user"
      subtitle={scope.description}
      table={table}
      emptyMessage={bars.length === 0 ? NOTHING_DONE : null}
    >
      <HorizontalBarChart
        bars={bars}
        onPressBar={({ key, label }) => openRecords(label, { group: key })}
      />
      <ChartLegend items={listLegendItems(types)} />
    </ChartCard>
  );
}

function TypesCard({ cells, types, scope, openRecords }) {
  const totalCount = sumCounts(cells);
  const slices = types.map((type) => ({
    ...type,
    value: type.count,
    valueLabel: joinParts(formatNumber(type.count), formatPercent(type.count / totalCount)),
  }));
  const table = buildCountTable(
    ['Type', 'Activities'],
    types.map(({ label, count }) => [label, count]),
  );

  return (
    <ChartCard title="Activities per type" subtitle={scope.description} table={table}>
      <DonutChart
        slices={slices}
        centerFigure={formatNumber(totalCount)}
        centerLabel="done"
        onPressSlice={({ key, label }) => openRecords(label, { series: key })}
      />
    </ChartCard>
  );
}
