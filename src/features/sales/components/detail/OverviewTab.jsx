import { useNavigation } from '@react-navigation/native';

import { DetailScrollView } from '../../../../components';
import { Avatar, Banner, Card, ListRow, RowGroup, Section, Text } from '../../../../design-system';
import { formatDate } from '../../../../utils/format';
import { useSalesPermissions } from '../../hooks/useSalesPermissions';
import { useToday } from '../../hooks/useToday';
import { listFlags } from '../../rules/attention';
import { isOpenStage } from '../../rules/stages';
import { NextStepSection } from './NextStepSection';
import { PeopleSection } from './PeopleSection';
import { StageCard } from './StageCard';
import { StageHistorySection } from './StageHistorySection';

// The next step section already says when nothing is planned.
const isShownAsBanner = (flag) => flag.key !== 'noNextStep';
const FLAGS_FIXED_IN_EDITOR = ['contactDeparture', 'closeDatePassed'];

export function OverviewTab({ sale }) {
  const navigation = useNavigation();
  const today = useToday();
  const isEditable = useSalesPermissions().canEdit(sale);

  return (
    <DetailScrollView>
      <StageCard sale={sale} isEditable={isEditable} />
      {listFlags(sale, today)
        .filter(isShownAsBanner)
        .map(({ key, icon, message, tone }) => (
          <Banner
            key={key}
            icon={icon}
            tone={tone}
            message={message}
            actionLabel={isEditable && FLAGS_FIXED_IN_EDITOR.includes(key) ? 'Update' : undefined}
            onAction={() => navigation.navigate('SaleEditor', { id: sale.id })}
          />
        ))}
      {isOpenStage(sale.stage) ? (
        <NextStepSection sale={sale} today={today} isEditable={isEditable} />
      ) : null}
      <PeopleSection sale={sale} today={today} isEditable={isEditable} />
      <DetailsSection sale={sale} />
      {sale.notes ? (
        <Section title="Notes">
          <Card>
            <Text selectable>{sale.notes}</Text>
          </Card>
        </Section>
      ) : null}
      <StageHistorySection sale={sale} />
    </DetailScrollView>
  );
}

function DetailsSection({ sale }) {
  const navigation = useNavigation();

  return (
    <Section title="Details">
      <RowGroup>
        {sale.organizationName ? (
          <ListRow
            leading={
              <Avatar id={sale.organizationId} name={sale.organizationName} shape="square" />
            }
            title={sale.organizationName}
            subtitle="Organization"
            showChevron
            onPress={() => navigation.push('OrganizationDetail', { id: sale.organizationId })}
          />
        ) : null}
        <ListRow
          leading={<Avatar id={sale.ownerId} name={sale.ownerName} />}
          title={sale.ownerName}
          subtitle="Owner"
        />
        {isOpenStage(sale.stage) ? (
          <ListRow
            icon="flag-checkered"
            title={formatDate(sale.expectedClose)}
            subtitle="Expected close"
          />
        ) : null}
        {sale.proposalSentAt ? (
          <ListRow
            icon="send-outline"
            title={formatDate(sale.proposalSentAt)}
            subtitle={
              sale.validUntil
                ? `Proposal sent, valid until ${formatDate(sale.validUntil)}`
                : 'Proposal sent'
            }
            subtitleLines={2}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
