import { useState } from 'react';

import { NoResults, OfflineBanner, PagedList } from '../../../components';
import {
  Chip,
  ChipRow,
  EmptyState,
  FloatingButton,
  Header,
  Screen,
  Stack,
} from '../../../design-system';
import { CampaignCard } from '../components/CampaignCard';
import { useCanRunCampaigns } from '../hooks';
import { useCampaigns } from '../queries';
import { CAMPAIGN_ICON, CAMPAIGN_STATUSES } from '../statuses';

export function CampaignsScreen({ navigation }) {
  const canRun = useCanRunCampaigns();
  const [status, setStatus] = useState(null);
  const query = useCampaigns({ status });
  const isEmpty = status === null && query.currentData?.length === 0;
  const addCampaign = canRun ? () => navigation.navigate('CampaignEditor') : undefined;

  return (
    <Screen>
      <Header title="Campaigns" />
      <Stack inset>
        <OfflineBanner />
      </Stack>
      {isEmpty ? null : (
        <ChipRow>
          <Chip label="All" selected={status === null} onPress={() => setStatus(null)} />
          {Object.entries(CAMPAIGN_STATUSES).map(([value, { label }]) => (
            <Chip
              key={value}
              label={label}
              selected={status === value}
              onPress={() => setStatus(value)}
            />
          ))}
        </ChipRow>
      )}
      <PagedList
        query={query}
        entity="campaigns"
        resetKey={status}
        grouped={false}
        hasFloatingButton={canRun}
        renderRow={(campaign) => <CampaignCard campaign={campaign} />}
        emptyState={
          status ? (
            <NoResults onClear={() => setStatus(null)} />
          ) : (
            <EmptyState
              icon={CAMPAIGN_ICON}
              title="No campaigns yet"
              message={
                canRun
                  ? 'Write to a group of contacts at once, and follow who responds.'
                  : 'Campaigns from marketing appear here, with who responded.'
              }
              actionLabel={addCampaign && 'New campaign'}
              actionIcon="plus"
              onAction={addCampaign}
            />
          )
        }
      />
      {addCampaign && !isEmpty ? (
        <FloatingButton label="New campaign" onPress={addCampaign} />
      ) : null}
    </Screen>
  );
}
