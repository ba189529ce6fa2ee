import { useNavigation } from '@react-navigation/native';

import {
  Banner,
  Chip,
  ChipGroup,
  Skeleton,
  Stack,
  Text,
  useDisclosure,
} from '../../../design-system';
import { describeDeliveryStatus } from '../formatMail';
import { LinkedText } from './LinkedText';
import { useItemContent } from './useItemContent';

const MAX_TEXT_LENGTH = 6000;
const STATUS_TONES = { failed: 'danger', delayed: 'warning' };

/** The text of an item. Its HTML opens on a screen of its own, where it can be zoomed. */
export function MessageBody({ item }) {
  return (
    <Stack gap="sm">
      {item.deliveryStatuses.map((status) => (
        <Banner
          key={status.recipient}
          tone={STATUS_TONES[status.action] ?? 'success'}
          message={describeDeliveryStatus(status)}
        />
      ))}
      <MessageText item={item} />
    </Stack>
  );
}

function MessageText({ item }) {
  const navigation = useNavigation();
  const { data: content, error, refetch } = useItemContent(item);
  const quote = useDisclosure();

  if (error && !content) {
    return (
      <>
        {item.snippet ? <Text color="textSecondary">{`${item.snippet}…`}</Text> : null}
        {error.isNetworkError ? (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message="The rest loads when you’re back online."
          />
        ) : (
          <Banner tone="danger" message={error.message} actionLabel="Retry" onAction={refetch} />
        )}
      </>
    );
  }
  if (!content) {
    return (
      <Stack gap="sm" accessible role="progressbar" aria-label="Loading">
        {['92%', '100%', '60%'].map((width) => (
          <Skeleton key={width} width={width} height={14} />
        ))}
      </Stack>
    );
  }
  const isShortened = content.text.length > MAX_TEXT_LENGTH;
  const hasFullView = isShortened || content.html !== '';
  return (
    <>
      {content.text ? (
        <LinkedText
          text={isShortened ? `${content.text.slice(0, MAX_TEXT_LENGTH)}…` : content.text}
        />
      ) : (
        <Text color="textTertiary">No text</Text>
      )}
      {quote.isOpen ? (
        <LinkedText text={content.quotedText.slice(0, MAX_TEXT_LENGTH)} color="textSecondary" />
      ) : null}
      {hasFullView || content.quotedText ? (
        <ChipGroup>
          {content.quotedText ? (
            <Chip
              label="Quoted text"
              icon="format-quote-close"
              selected={quote.isOpen}
              onPress={quote.isOpen ? quote.close : quote.open}
            />
          ) : null}
          {hasFullView ? (
            <Chip
              label={isShortened ? 'Read all' : 'Full view'}
              icon="arrow-expand"
              onPress={() => navigation.navigate('MailMessage', { id: item.id })}
            />
          ) : null}
        </ChipGroup>
      ) : null}
    </>
  );
}
