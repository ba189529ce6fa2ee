import { Badge, ListRow, RowGroup, Section, useDisclosure } from '../../../../design-system';
import { useIsReadOnly } from '../../../../sync';
import { formatDay } from '../../../../utils/format';
import { ActivityRow } from '../../../activities';
import { useSaleActions } from '../../hooks/useSaleActions';
import { useNextActivities } from '../../queries/saleDetail';
import { getUrgency } from '../../rules/attention';
import { FollowUpSheet } from '../FollowUpSheet';

export function NextStepSection({ sale, today, isEditable }) {
  const isReadOnly = useIsReadOnly();
  const followUpSheet = useDisclosure();
  const { planActivity } = useSaleActions();
  const activities = useNextActivities(sale.id).data ?? [];
  const urgency = getUrgency(sale, today);
  const onChangeFollowUp = isEditable ? followUpSheet.open : undefined;

  return (
    <Section
      title="Next step"
      actionLabel={isReadOnly ? undefined : 'Plan'}
      actionAccessibilityLabel="Plan a next step"
      onAction={() => planActivity(sale)}
    >
      <RowGroup>
        {sale.followUpDate ? (
          <ListRow
            icon="calendar-arrow-right"
            tone={urgency?.key === 'overdue' ? 'danger' : 'primary'}
            title="Follow up"
            subtitle={formatDay(sale.followUpDate)}
            trailing={
              urgency?.key === 'overdue' ? <Badge tone="danger" label={urgency.label} /> : null
            }
            showChevron={isEditable}
            onPress={onChangeFollowUp}
          />
        ) : null}
        {activities.map((activity) => (
          <ActivityRow key={activity.id} activity={activity} showsRelation={false} />
        ))}
        {sale.followUpDate || sale.nextActivityAt ? null : (
          <ListRow
            icon="help-circle-outline"
            tone="warning"
            title="Nothing is planned"
            subtitle={isEditable ? 'Choose when to follow up' : undefined}
            showChevron={isEditable}
            onPress={onChangeFollowUp}
          />
        )}
      </RowGroup>
      {followUpSheet.isOpen ? <FollowUpSheet sale={sale} onClose={followUpSheet.close} /> : null}
    </Section>
  );
}
