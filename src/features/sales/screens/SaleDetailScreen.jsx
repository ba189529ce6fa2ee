import { useNavigation } from '@react-navigation/native';

import { DetailLayout, RecordFallback, UnsyncedMarker, useDeleteRecord } from '../../../components';
import {
  ActionSheet,
  Badge,
  IconButton,
  IconTile,
  QuickAction,
  useDisclosure,
} from '../../../design-system';
import { Extensions, useExtensions } from '../../../extensions';
import { useIsReadOnly } from '../../../sync';
import { joinParts } from '../../../utils/format';
import { FollowUpSheet } from '../components/FollowUpSheet';
import { ReassignSheet } from '../components/ReassignSheet';
import { useSaleActions } from '../hooks/useSaleActions';
import { useSalesPermissions } from '../hooks/useSalesPermissions';
import { useToday } from '../hooks/useToday';
import { useSaleRow } from '../queries/saleDetail';
import { getUrgency } from '../rules/attention';
import { isOpenStage, STAGE_DETAILS } from '../rules/stages';

export function SaleDetailScreen({ route }) {
  const query = useSaleRow(route.params.id);

  return query.currentData ? (
    <SaleDetail sale={query.currentData} />
  ) : (
    <RecordFallback entity="sales" query={query} title="Sale" noun="sale" />
  );
}

function SaleDetail({ sale }) {
  const tabs = useExtensions('saleTabs');
  const urgency = getUrgency(sale, useToday());
  const { icon, label, tone } = STAGE_DETAILS[sale.stage];

  return (
    <DetailLayout
      title={sale.title}
      subtitle={joinParts(sale.organizationName, sale.contactName)}
      avatar={<IconTile icon={icon} tone={tone} size={72} />}
      badges={
        <>
          <Badge label={label} tone={tone} />
          {urgency ? <Badge label={urgency.label} tone={urgency.tone} /> : null}
          <UnsyncedMarker id={sale.id} />
        </>
      }
      quickActions={<SaleQuickActions sale={sale} />}
      actions={<SaleHeaderActions sale={sale} />}
      tabs={tabs}
      tabProps={{ sale }}
    />
  );
}

function SaleQuickActions({ sale }) {
  const isReadOnly = useIsReadOnly();
  const followUpSheet = useDisclosure();
  const { callContact, logActivity, planActivity } = useSaleActions();
  const canFollowUp = useSalesPermissions().canEdit(sale) && isOpenStage(sale.stage);

  return (
    <>
      {sale.phoneNumber ? (
        <QuickAction icon="phone-outline" label="Call" onPress={() => callContact(sale)} />
      ) : null}
      {isReadOnly ? null : (
        <>
          <QuickAction
            icon="calendar-plus-outline"
            label="Plan"
            onPress={() => planActivity(sale)}
          />
          <QuickAction icon="note-edit-outline" label="Log" onPress={() => logActivity(sale)} />
        </>
      )}
      {canFollowUp ? (
        <QuickAction icon="calendar-arrow-right" label="Follow up" onPress={followUpSheet.open} />
      ) : null}
      {followUpSheet.isOpen ? <FollowUpSheet sale={sale} onClose={followUpSheet.close} /> : null}
    </>
  );
}

function SaleHeaderActions({ sale }) {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const reassignSheet = useDisclosure();
  const deleteWithUndo = useDeleteRecord('sales');
  const { canCreate, canDelete, canEdit } = useSalesPermissions();
  const { title, organizationId, contactId, amount, currency } = sale;

  async function deleteSale() {
    if (await deleteWithUndo(sale, 'Sale deleted')) {
      navigation.goBack();
    }
  }

  return (
    <>
      {canEdit(sale) ? (
        <IconButton
          icon="pencil-outline"
          label="Edit"
          onPress={() => navigation.navigate('SaleEditor', { id: sale.id })}
        />
      ) : null}
      <IconButton icon="dots-horizontal" label="More actions" onPress={menu.open} />
      <ActionSheet
        title={title}
        visible={menu.isOpen}
        onClose={menu.close}
        actions={[
          {
            label: 'Open organization',
            icon: 'domain',
            onPress: () => navigation.push('OrganizationDetail', { id: organizationId }),
          },
          canEdit(sale) && {
            label: 'Hand over',
            icon: 'account-switch-outline',
            onPress: reassignSheet.open,
          },
          canCreate && {
            label: 'Copy to a new sale',
            icon: 'content-copy',
            onPress: () =>
              navigation.navigate('SaleEditor', {
                initialValues: { title, organizationId, contactId, amount, currency },
              }),
          },
          canDelete(sale) && {
            label: 'Delete',
            icon: 'trash-can-outline',
            destructive: true,
            onPress: deleteSale,
          },
        ]}
      >
        <Extensions name="saleMenuActions" sale={sale} onClose={menu.close} />
      </ActionSheet>
      <ReassignSheet visible={reassignSheet.isOpen} sales={[sale]} onClose={reassignSheet.close} />
    </>
  );
}
