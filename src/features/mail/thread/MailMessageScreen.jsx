import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { HtmlView, QueryErrorState } from '../../../components';
import {
  Banner,
  Card,
  createThemedStyles,
  Header,
  IconButton,
  Screen,
  SkeletonList,
  useBottomInset,
  useTheme,
} from '../../../design-system';
import { getSubject } from '../formatMail';
import { useMailContent } from '../queries';
import { LinkedText } from './LinkedText';
import { useShareMail } from './useShareMail';

/** Shows the item `id` in its own formatting, or its attached message `attachmentId`. */
export function MailMessageScreen({ route }) {
  const { id, attachmentId } = route.params;
  const { spacing } = useTheme();
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.lg;
  const query = useMailContent({ id, attachmentId, isEditable: false });
  const shareMail = useShareMail();
  const content = query.currentData;

  return (
    <Screen>
      <Header
        title={content ? getSubject(content) : 'Message'}
        subtitle={content?.from}
        actions={
          content && !attachmentId ? (
            <IconButton
              icon="share-variant-outline"
              label="Share as .eml"
              onPress={() => shareMail({ id, subject: content.subject })}
            />
          ) : null
        }
      />
      <View style={[styles.content, { paddingBottom }]}>
        {content ? <FullContent content={content} /> : <MissingContent query={query} />}
      </View>
    </Screen>
  );
}

function MissingContent({ query }) {
  return query.error ? <QueryErrorState query={query} /> : <SkeletonList rowCount={4} />;
}

function FullContent({ content }) {
  const [allowsRemoteImages, setAllowsRemoteImages] = useState(false);

  if (!content.html) {
    return (
      <ScrollView>
        <Card>
          <LinkedText text={`${content.text}\n\n${content.quotedText}`.trim() || 'No text'} />
        </Card>
      </ScrollView>
    );
  }
  return (
    <>
      {content.hasRemoteImages && !allowsRemoteImages ? (
        <Banner
          icon="image-off-outline"
          message="Pictures are blocked, so the sender can’t see that you read this."
          actionLabel="Show"
          onAction={() => setAllowsRemoteImages(true)}
        />
      ) : null}
      <HtmlView label="Message" html={content.html} allowsRemoteImages={allowsRemoteImages} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
}));
