import { View } from 'react-native';

import { OfflineBanner, PagedList } from '../../../components';
import {
  createThemedStyles,
  EmptyState,
  Header,
  RowGroup,
  Screen,
  Stack,
  Text,
} from '../../../design-system';
import { ThreadRow } from '../list/ThreadRow';
import { useReviewItems } from '../queries';
import { getCounterpartEmail } from './counterpart';
import { ReviewActions } from './ReviewActions';

function explainReview(item) {
  const email = getCounterpartEmail(item);
  if (!email) {
    return 'The file has no e-mail address.';
  }
  return item.userId ? `No contact had ${email}.` : `${email} wrote to the archive mailbox.`;
}

export function MailReviewScreen() {
  const styles = useStyles();
  const query = useReviewItems();

  function renderItem(item) {
    return (
      <RowGroup key={item.id}>
        <ThreadRow item={item} />
        <View style={styles.actions}>
          <Text variant="caption" color="textSecondary">
            {explainReview(item)}
          </Text>
          <ReviewActions item={item} />
        </View>
      </RowGroup>
    );
  }

  return (
    <Screen>
      <Header title="To review" />
      <Stack inset>
        <OfflineBanner />
      </Stack>
      <PagedList
        query={query}
        entity="correspondence"
        grouped={false}
        renderRow={renderItem}
        emptyState={
          <EmptyState
            icon="email-check-outline"
            tone="success"
            title="All filed"
            message="Mail that matches no contact waits here until you file or dismiss it."
          />
        }
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md },
}));
