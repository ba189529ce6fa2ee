import { Inline, StatCard } from '../../../design-system';
import { BarChart, ChartLegend } from '../../../design-system/charts';
import { formatMonth, formatMonthYear, formatNumber, joinParts } from '../../../utils/format';
import { ChartCard } from '../../sales';
import { buildCountTable, listMonths, sumCounts } from '../cells';
import { SERIES_BY_SUBJECT } from '../series';
import { useSubjectReport } from '../useSubjectReport';
import { ReportBody } from './ReportBody';

/**
 * A total per series of `subject`, and a stacked bar per month. `describeSeries(cells, key)` adds
 * to the label of a total.
 */
export function MonthlyReport({ subject, scope, title, emptyMessage, describeSeries }) {
  const { query, openRecords } = useSubjectReport(subject, scope);
  const seriesList = SERIES_BY_SUBJECT[subject];

  return (
    <ReportBody query={query}>
      {({ cells }) => (
        <>
          <Inline align="stretch">
            {seriesList.map(({ key, label, icon, tone }) => (
              <StatCard
                key={key}
                icon={icon}
                tone={tone}
                value={formatNumber(sumCounts(cells, { series: key }))}
                label={joinParts(label, describeSeries?.(cells, key))}
                onPress={() => openRecords(label, { series: key })}
              />
            ))}
          </Inline>
          <MonthsCard
            title={title}
            scope={scope}
            cells={cells}
            seriesList={seriesList}
            emptyMessage={cells.length === 0 ? emptyMessage : null}
            onPressBar={({ key, monthName }) => openRecords(monthName, { group: key })}
          />
        </>
      )}
    </ReportBody>
  );
}

function MonthsCard({ title, scope, cells, seriesList, emptyMessage, onPressBar }) {
  const bars = listMonths(scope.params).map((group) => {
    const monthName = formatMonthYear(`${group}-01`);
    const valueLabel = formatNumber(sumCounts(cells, { group }));
    return {
      key: group,
      monthName,
      label: formatMonth(`${group}-01`),
      valueLabel,
      accessibilityLabel: `${monthName}: ${valueLabel}`,
      segments: seriesList.map(({ key, tone }) => ({
        tone,
        value: sumCounts(cells, { group, series: key }),
      })),
    };
  });
  const table = buildCountTable(
    ['Month', ...seriesList.map(({ label }) => label)],
    bars.map(({ key, segments }) => [key, ...segments.map(({ value }) => value)]),
  );

  return (
    <ChartCard title={title} subtitle={scope.description} table={table} emptyMessage={emptyMessage}>
      <BarChart bars={bars} onPressBar={onPressBar} />
      <ChartLegend items={seriesList} />
    </ChartCard>
  );
}
