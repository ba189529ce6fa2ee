import { useState } from 'react';

import { OfflineBanner, OfflineState, showErrorToast } from '../../../components';
import {
  Badge,
  Banner,
  Button,
  Card,
  ConfirmSheet,
  ErrorState,
  Header,
  IconTile,
  Inline,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  SkeletonList,
  Stack,
  Text,
  useDisclosure,
} from '../../../design-system';
import { useApiClient, useIsOnline, useRecord } from '../../../sync';
import { formatRelativeTime } from '../../../utils/format';
import { LinkInstructions } from '../components/LinkInstructions';
import { LINK_KINDS } from '../linkKinds';
import { useLiveLinks } from '../queries';

/** The link to the route parameter `queryId`, or without it the user's calendar feed. */
export function LiveLinkScreen({ route }) {
  const queryId = route.params?.queryId ?? null;
  const kind = LINK_KINDS[queryId ? 'query' : 'calendar'];
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const savedQuery = useRecord('queries', queryId).data;
  const query = useLiveLinks();
  const revokeSheet = useDisclosure();
  const [isChanging, setIsChanging] = useState(false);
  const link = query.data?.items.find((item) => item.queryId === queryId);

  async function changeLink(sendRequest) {
    revokeSheet.close();
    setIsChanging(true);
    try {
      await sendRequest();
      await query.refetch();
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsChanging(false);
    }
  }
  const createLink = () =>
    changeLink(() => apiClient.post('/live-links', queryId ? { queryId } : {}));
  const revokeLink = () => changeLink(() => apiClient.delete(`/live-links/${link.id}`));

  function renderContent() {
    if (query.data) {
      return (
        <>
          <OfflineBanner />
          <LinkSummary kind={kind} link={link} />
          <Banner
            tone={link ? 'warning' : 'info'}
            icon="lock-outline"
            message={
              link
                ? kind.warning
                : 'You get a private address, and can turn it off again at any time.'
            }
          />
          {link ? <LinkInstructions url={link.url} programs={kind.programs} /> : null}
        </>
      );
    }
    if (!isOnline) {
      return <OfflineState />;
    }
    return query.error ? (
      <ErrorState message={query.error.message} onRetry={query.refetch} />
    ) : (
      <SkeletonList rowCount={3} />
    );
  }

  return (
    <Screen>
      <Header title={kind.title} subtitle={savedQuery?.name} />
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
      {query.data ? (
        <ScreenFooter>
          <Button
            title={link ? 'Turn off' : 'Turn on'}
            variant={link ? 'dangerSecondary' : 'primary'}
            loading={isChanging}
            disabled={!isOnline}
            onPress={link ? revokeSheet.open : createLink}
          />
        </ScreenFooter>
      ) : null}
      <ConfirmSheet
        visible={revokeSheet.isOpen}
        title="Turn this link off?"
        message="The address stops working for good. Turning the link on again gives a new one."
        confirmLabel="Turn off"
        destructive
        onConfirm={revokeLink}
        onClose={revokeSheet.close}
      />
    </Screen>
  );
}

function LinkSummary({ kind, link }) {
  const usageText = link?.lastUsedAt
    ? `Last fetched ${formatRelativeTime(link.lastUsedAt)}`
    : 'Not fetched yet';

  return (
    <Card>
      <Stack gap="sm">
        <Inline justify="space-between" align="flex-start">
          <IconTile icon={kind.icon} tone={kind.tone} size={52} />
          <Badge label={link ? 'On' : 'Off'} tone={link ? 'success' : 'neutral'} />
        </Inline>
        <Text role="heading" aria-level={2} variant="heading">
          {kind.headline}
        </Text>
        <Text color="textSecondary">{link ? usageText : kind.explanation}</Text>
      </Stack>
    </Card>
  );
}
