// The sections that sales add to Home, the global search and the meeting brief.
import { useNavigation } from '@react-navigation/native';

import { Badge, ErrorState, ListRow, RowGroup, Section } from '../../../../design-system';
import { useRecordsByIds } from '../../../../sync';
import { describeSale } from '../../formatSale';
import { useSaleActions } from '../../hooks/useSaleActions';
import { useToday } from '../../hooks/useToday';
import { useDueSales } from '../../queries/monitor';
import { useSaleRow } from '../../queries/saleDetail';
import { useSalePages } from '../../queries/saleLists';
import { getUrgency, listBadges } from '../../rules/attention';
import { OPEN_STAGES } from '../../rules/stages';
import { SaleRow } from '../SaleRow';

const HOME_SALE_COUNT = 5;
const BRIEF_SALE_COUNT = 5;

export function HomeSalesSection({ ownerId }) {
  const navigation = useNavigation();
  const today = useToday();
  const { openSale } = useSaleActions();
  const query = useDueSales({ ownerId, today, limit: HOME_SALE_COUNT });
  const sales = query.currentData ?? [];

  if (sales.length === 0 && !query.error) {
    return null;
  }
  return (
    <Section
      title="Proposals to follow up"
      actionLabel="See all"
      actionAccessibilityLabel="See all proposals to follow up"
      onAction={() => navigation.navigate('Sales', { view: 'monitor', ownerId })}
    >
      <RowGroup>
        {query.error ? <ErrorState compact onRetry={query.refetch} /> : null}
        {sales.map((sale) => {
          const { icon, label, tone } = getUrgency(sale, today);
          return (
            <ListRow
              key={sale.id}
              icon={icon}
              tone={tone}
              title={sale.title}
              titleLines={2}
              subtitle={describeSale(sale)}
              trailing={<Badge label={label} tone={tone} />}
              onPress={() => openSale(sale)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function SaleSearchResults({ results }) {
  const sales = results.sales ?? [];
  const organizations = useRecordsByIds(
    'organizations',
    sales.map((sale) => sale.organizationId),
  );

  return sales.length === 0 ? null : (
    <Section title="Sales">
      <RowGroup>
        {sales.map((sale) => (
          <SaleRow
            key={sale.id}
            sale={sale}
            subtitle={organizations.find(({ id }) => id === sale.organizationId)?.name}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The activity's own sale, then the other open sales of its organization or contact. */
export function BriefSalesSection({ activity: { contactId, organizationId, saleId } }) {
  const today = useToday();
  const linkedSale = useSaleRow(saleId, { skip: !saleId }).data;
  const { items: openSales } = useSalePages(
    { stages: OPEN_STAGES, ...(organizationId ? { organizationId } : { contactId }) },
    { skip: !organizationId && !contactId },
  );
  const sales = [linkedSale, ...openSales.filter((sale) => sale.id !== saleId)]
    .filter(Boolean)
    .slice(0, BRIEF_SALE_COUNT);

  return sales.length === 0 ? null : (
    <Section title="Sales">
      <RowGroup>
        {sales.map((sale) => (
          <SaleRow key={sale.id} sale={sale} subtitle={listBadges(sale, today)[0]?.label} />
        ))}
      </RowGroup>
    </Section>
  );
}
