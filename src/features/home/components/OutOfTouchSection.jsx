import { useNavigation } from '@react-navigation/native';

import { ListRow, Section } from '../../../design-system';
import { useHasPulled } from '../../../sync';
import { useHasContacts, useOutOfTouchSummary } from '../queries';
import { useContactScope } from '../useScope';
import { OutOfTouchRow } from './OutOfTouchRow';
import { SectionRows } from './SectionRows';

export function OutOfTouchSection({ ownerId }) {
  const navigation = useNavigation();
  const scope = useContactScope(ownerId);
  const query = useOutOfTouchSummary(scope);
  const { data: hasContacts = true } = useHasContacts();
  const hasPulled = useHasPulled('contacts');

  if (hasPulled && !hasContacts) {
    return null;
  }
  return (
    <Section
      title="Out of touch"
      actionLabel={query.data?.count > 0 ? 'See all' : undefined}
      actionAccessibilityLabel="See all contacts who are out of touch"
      onAction={() => navigation.navigate('OutOfTouchContacts', { ownerId })}
    >
      <SectionRows
        query={query}
        hasPulled={hasPulled}
        renderRow={(contact) => <OutOfTouchRow key={contact.id} contact={contact} />}
        emptyRow={
          <ListRow
            icon="account-check-outline"
            tone="success"
            title="No one is out of touch"
            subtitle={`Contacts appear here after ${scope.thresholdDays} days without contact`}
            subtitleLines={2}
          />
        }
      />
    </Section>
  );
}
