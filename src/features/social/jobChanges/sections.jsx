import { useNavigation } from '@react-navigation/native';

import { Section, Stack } from '../../../design-system';
import { JobChangeCard } from './JobChangeCard';
import { useJobSuggestions } from './queries';

const CARD_COUNT = 2;

/** The latest open suggestions for the contacts that `ownerId` owns or knows; null is everyone. */
export function JobChangesSection({ ownerId }) {
  const navigation = useNavigation();
  const { items } = useJobSuggestions({ userId: ownerId });

  return items.length === 0 ? null : (
    <Section
      title="Job changes"
      actionLabel={items.length > CARD_COUNT ? 'See all' : undefined}
      actionAccessibilityLabel="See all job changes"
      onAction={() => navigation.navigate('JobChanges', { userId: ownerId })}
    >
      <Stack gap="sm">
        {items.slice(0, CARD_COUNT).map((suggestion) => (
          <JobChangeCard key={suggestion.id} suggestion={suggestion} />
        ))}
      </Stack>
    </Section>
  );
}

export function ContactJobChange({ contact }) {
  const { items } = useJobSuggestions({ contactId: contact.id });
  return items.length === 0 ? null : <JobChangeCard suggestion={items[0]} showsContact={false} />;
}

export function BriefJobChange({ activity: { contactId } }) {
  const { items } = useJobSuggestions({ contactId }, { skip: !contactId });

  return items.length === 0 ? null : (
    <Section title="Job change">
      <JobChangeCard suggestion={items[0]} />
    </Section>
  );
}
