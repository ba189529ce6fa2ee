import { useState } from 'react';

import { OfflineBanner, PagedList } from '../../../components';
import { EmptyState, Header, Screen, Stack } from '../../../design-system';
import { JobChangeCard } from '../jobChanges/JobChangeCard';
import { useJobSuggestions } from '../jobChanges/queries';
import { ScopeChips } from '../ScopeChips';

/** Route parameter: `userId`, the scope to start with. */
export function JobChangesScreen({ navigation, route }) {
  const [userId, setUserId] = useState(route.params?.userId ?? null);
  const query = useJobSuggestions({ userId });

  return (
    <Screen>
      <Header title="Job changes" />
      <Stack gap="xs" inset>
        <OfflineBanner />
        <ScopeChips userId={userId} onChange={setUserId} />
      </Stack>
      <PagedList
        query={query}
        entity="job-suggestions"
        grouped={false}
        resetKey={String(userId)}
        renderRow={(suggestion) => <JobChangeCard key={suggestion.id} suggestion={suggestion} />}
        emptyState={
          <EmptyState
            icon="briefcase-check-outline"
            tone="success"
            title="No open job changes"
            message="Import a fresh LinkedIn export now and then to see who has moved."
            actionLabel="Import from LinkedIn"
            actionIcon="linkedin"
            onAction={() => navigation.navigate('LinkedInImport')}
          />
        }
      />
    </Screen>
  );
}
