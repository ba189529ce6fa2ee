import { useNavigation } from '@react-navigation/native';

import { getContactName } from '../../../components';
import {
  ActionRow,
  ActionSheet,
  Avatar,
  Badge,
  ListRow,
  RowGroup,
  Section,
  useDisclosure,
} from '../../../design-system';
import { useCurrentUser } from '../../../sync';
import { formatCount, formatMonthYear, joinParts } from '../../../utils/format';
import { useColleaguesWithContacts } from './queries';

export function TeamSection({ organization }) {
  const { data: colleagues = [] } = useColleaguesWithContacts(organization.id);

  return colleagues.length === 0 ? null : (
    <Section title="Who knows someone here">
      <RowGroup>
        {colleagues.map((colleague) => (
          <ColleagueRow key={colleague.id} colleague={colleague} organization={organization} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ColleagueRow({ colleague, organization }) {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const isCurrentUser = colleague.id === useCurrentUser().id;

  return (
    <>
      <ListRow
        leading={<Avatar id={colleague.id} name={colleague.name} />}
        title={isCurrentUser ? 'You' : colleague.name}
        subtitle={colleague.contacts.map(getContactName).join(', ')}
        trailing={
          <Badge
            tone="primary"
            label={formatCount(colleague.contacts.length, 'person', 'people')}
          />
        }
        onPress={sheet.open}
      />
      <ActionSheet
        visible={sheet.isOpen}
        title={isCurrentUser ? 'You know' : `${colleague.name} knows`}
        subtitle={`At ${organization.name}`}
        onClose={sheet.close}
      >
        {colleague.contacts.map((contact) => (
          <ActionRow
            key={contact.id}
            leading={<Avatar id={contact.id} name={getContactName(contact)} />}
            label={getContactName(contact)}
            description={joinParts(
              contact.roleTitle,
              contact.since && `Since ${formatMonthYear(contact.since)}`,
            )}
            onPress={() => {
              sheet.close();
              navigation.push('ContactDetail', { id: contact.id });
            }}
          />
        ))}
      </ActionSheet>
    </>
  );
}
