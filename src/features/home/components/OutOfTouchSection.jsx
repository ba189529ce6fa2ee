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

  return (
    <Section
      title="Out of touch"
      actionLabel={query.data?.count > 0 ? 'See all' : undefined}
      actionAccessibilityLabel="See all contacts who are out of touch"
      onAction={() => navigation.navigate('OutOfTouchContacts', { ownerId })}
    >
      <SectionRows
        query={query}
        hasPulled={useHasPulled('contacts')}
        renderRow={(contact) => <OutOfTouchRow key={contact.id} contact={contact} />}
        emptyRow={
          hasContacts ? (
            <ListRow
              icon="account-check-outline"
              tone="success"
              title="No one is out of touch"
              subtitle={`Contacts appear here after ${scope.thresholdDays} days without contact`}
              subtitleLines={2}
            />
          ) : (
            <ListRow
              icon="account-plus-outline"
              tone="primary"
              title="Add your first contact"
              subtitle="Entente tells you when it’s time to get in touch again"
              subtitleLines={2}
              showChevron
              onPress={() => navigation.navigate('ContactEditor')}
            />
          )
        }
      />
    </Section>
  );
}
