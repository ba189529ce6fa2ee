import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Section } from '../../../design-system';
import { useRecord } from '../../../sync';
import { createNode } from '../nodeTypes';
import { useIntroductions } from '../useIntroductions';
import { NodeAvatar } from './NodeAvatar';

const ROW_COUNT = 3;

/** The people whom both the team and the activity's contact know. */
export function BriefAcquaintancesSection({ activity }) {
  const navigation = useNavigation();
  const { data: contact } = useRecord('contacts', activity.contactId);
  const { currentData: paths } = useIntroductions(contact && createNode('contact', contact), 1);
  const sharedPaths = paths?.filter(({ steps }) => steps.length === 2) ?? [];

  return contact && sharedPaths.length > 0 ? (
    <Section
      title="People you both know"
      actionLabel="Network"
      onAction={() => navigation.push('Network', { type: 'contact', id: contact.id })}
    >
      <RowGroup>
        {sharedPaths.slice(0, ROW_COUNT).map(({ steps: [person, target] }) => (
          <ListRow
            key={person.id}
            leading={<NodeAvatar node={person} />}
            title={person.name}
            subtitle={`${target.sentence}. ${person.sentence}.`}
            subtitleLines={4}
            onPress={() => navigation.push('ContactDetail', { id: person.id })}
          />
        ))}
      </RowGroup>
    </Section>
  ) : null;
}
