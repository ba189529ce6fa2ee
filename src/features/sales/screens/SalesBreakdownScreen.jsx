import { OfflineBanner, PagedList } from '../../../components';
import { Card, EmptyState, Header, Screen, Stack, Text } from '../../../design-system';
import { useIsOnline, useRecord } from '../../../sync';
import { joinParts } from '../../../utils/format';
import { formatMoney } from '../../../utils/moneyFormat';
import { SaleRow } from '../components/SaleRow';
import { formatAmounts, formatSaleCount } from '../formatSale';
import { useToday } from '../hooks/useToday';
import { isLocalFigure, useLocalBreakdown } from '../queries/localBreakdown';
import { useSalesBreakdown } from '../queries/reports';
import { formatRange } from '../rules/periods';

const FIGURES_WITHOUT_PERIOD = ['pipeline', 'overdue'];

const EXPLANATIONS = {
  forecast: 'Each sale counts for its amount times its probability.',
  projected: 'Won sales count in full, open ones for their amount times their probability.',
  opening: 'Each sale counts for its amount at the start of the period.',
  new: 'Each sale counts for the amount that it was added with.',
  changed: 'Each sale counts for the rise or fall of its amount.',
  closing: 'Each sale counts for its amount at the end of the period.',
};

/** The sales behind a figure. The route parameter `query` is that of GET /reports/sales-breakdown. */
export function SalesBreakdownScreen({ route }) {
  const { title, query: parameters } = route.params;
  const isLocal = !useIsOnline() && isLocalFigure(parameters.figure);
  const serverQuery = useSalesBreakdown(parameters, { skip: isLocal });
  const localQuery = useLocalBreakdown({ ...parameters, today: useToday() }, { skip: !isLocal });
  const query = isLocal ? localQuery : serverQuery;
  const owner = useRecord('users', parameters.ownerId).data;
  const hasPeriod = parameters.from && !FIGURES_WITHOUT_PERIOD.includes(parameters.figure);

  return (
    <Screen>
      <Header
        title={title}
        subtitle={joinParts(hasPeriod && formatRange(parameters), owner?.name)}
      />
      <PagedList
        query={query}
        keyExtractor={(item) => item.sale.id}
        header={
          <Stack>
            <OfflineBanner />
            {query.items.length > 0 ? (
              <TotalCard totals={query.data.pages[0].totals} figure={parameters.figure} />
            ) : null}
          </Stack>
        }
        renderRow={(item) => <BreakdownRow item={item} />}
        emptyState={
          <EmptyState
            icon="chart-timeline-variant"
            tone="neutral"
            title="No sales here"
            message="No sale counts towards this figure. Try another period or owner."
          />
        }
      />
    </Screen>
  );
}

function TotalCard({ totals, figure }) {
  const saleCount = totals.reduce((sum, total) => sum + total.count, 0);

  return (
    <Card>
      <Text variant="caption" color="textSecondary">
        {formatSaleCount(saleCount)}
      </Text>
      <Text variant="title">{formatAmounts(totals)}</Text>
      {EXPLANATIONS[figure] ? (
        <Text variant="caption" color="textSecondary">
          {EXPLANATIONS[figure]}
        </Text>
      ) : null}
    </Card>
  );
}

function BreakdownRow({ item: { sale, organizationName, value, currency } }) {
  const figure = formatMoney(value, currency);
  const ownAmount = formatMoney(sale.amount, sale.currency);

  return (
    <SaleRow
      sale={sale}
      figure={figure}
      subtitle={organizationName}
      detail={ownAmount === figure ? null : `Full amount ${ownAmount}`}
    />
  );
}
