import { useNavigation } from '@react-navigation/native';

import { DetailList } from '../../../../components';
import { Button, Inline, Stack, StatCard } from '../../../../design-system';
import { formatDate, formatNumber } from '../../../../utils/format';
import { formatCompactMoney } from '../../../../utils/moneyFormat';
import { useEmployerId } from '../../../activities';
import { formatAmounts } from '../../formatSale';
import { useSalesPermissions } from '../../hooks/useSalesPermissions';
import { useSalePages, useSaleTotals } from '../../queries/saleLists';
import { isOpenStage, OPEN_STAGES } from '../../rules/stages';
import { NoSalesState } from '../NoSalesState';
import { SaleRow } from '../SaleRow';

export function OrganizationSalesTab({ organization }) {
  const filter = { organizationId: organization.id };

  return (
    <SalesTab
      filter={filter}
      initialValues={filter}
      getSubtitle={(sale) => sale.contactName || `Added ${formatDate(sale.openedAt)}`}
    />
  );
}

export function ContactSalesTab({ contact }) {
  const organizationId = useEmployerId(contact.id).data ?? undefined;

  return (
    <SalesTab
      filter={{ contactId: contact.id }}
      initialValues={{ contactId: contact.id, organizationId }}
      getSubtitle={(sale) => sale.organizationName}
    />
  );
}

function SalesTab({ filter, initialValues, getSubtitle }) {
  const query = useSalePages({ ...filter, sort: 'openFirst' });

  return (
    <DetailList
      query={query}
      entity="sales"
      header={
        query.items.length > 0 ? <TabHeader filter={filter} initialValues={initialValues} /> : null
      }
      getSectionTitle={(sale) => (isOpenStage(sale.stage) ? 'Open' : 'Closed')}
      renderRow={(sale) => <SaleRow sale={sale} subtitle={getSubtitle(sale)} />}
      emptyState={<NoSalesState compact initialValues={initialValues} />}
    />
  );
}

function TabHeader({ filter, initialValues }) {
  const navigation = useNavigation();
  const { canCreate } = useSalesPermissions();

  return (
    <Stack gap="sm">
      <Inline align="stretch">
        <TotalCard label="Open" filter={{ ...filter, stages: OPEN_STAGES }} />
        <TotalCard label="Won" filter={{ ...filter, stages: ['won'] }} valueColor="success" />
      </Inline>
      {canCreate ? (
        <Button
          title="Add a sale"
          icon="plus"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('SaleEditor', { initialValues })}
        />
      ) : null}
    </Stack>
  );
}

function TotalCard({ label, filter, valueColor }) {
  const { data: totals } = useSaleTotals(filter);

  return (
    <StatCard
      value={totals ? formatAmounts(totals.amounts, formatCompactMoney) : ' '}
      valueColor={valueColor}
      label={totals ? `${label} · ${formatNumber(totals.count)}` : label}
    />
  );
}
