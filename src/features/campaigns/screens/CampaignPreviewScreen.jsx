import { useState } from 'react';
import { View } from 'react-native';

import { HtmlView, QueryErrorState, showErrorToast } from '../../../components';
import {
  Banner,
  Button,
  createThemedStyles,
  Header,
  Screen,
  ScreenFooter,
  SelectField,
  showToast,
  SkeletonList,
  Text,
  useBottomInset,
  useDisclosure,
  useTheme,
} from '../../../design-system';
import { useApiClient, useCurrentUser, useIsOnline } from '../../../sync';
import { describeEmptyFields } from '../../templates';
import { MemberPicker } from '../components/MemberPicker';
import { useCanRunCampaigns } from '../hooks';
import { useMailPreview } from '../queries';

/** Route parameters: the campaign's `id`, and optionally a member's `contactId`. */
export function CampaignPreviewScreen({ route }) {
  const campaignId = route.params.id;
  const { spacing } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const canRun = useCanRunCampaigns();
  const picker = useDisclosure();
  const [contactId, setContactId] = useState(route.params.contactId);
  const query = useMailPreview({ campaignId, contactId });

  return (
    <Screen>
      <Header title="Preview" />
      <View style={[styles.content, { paddingBottom: spacing.lg + (canRun ? 0 : bottomInset) }]}>
        {query.data ? (
          <SelectField
            label="Preview for"
            icon="account-outline"
            value={query.data.name}
            onPress={picker.open}
          />
        ) : null}
        <MailContent query={query} />
      </View>
      {canRun && query.data ? (
        <TestMailButton campaignId={campaignId} contactId={query.data.contactId} />
      ) : null}
      <MemberPicker
        campaignId={campaignId}
        visible={picker.isOpen}
        onSelect={(member) => setContactId(member.contactId)}
        onClose={picker.close}
      />
    </Screen>
  );
}

function MailContent({ query }) {
  if (query.error) {
    return (
      <QueryErrorState
        query={query}
        title="No preview"
        offlineMessage="A preview needs a connection."
      />
    );
  }
  if (!query.data) {
    return <SkeletonList rowCount={3} />;
  }
  const { subject, html, emptyFields } = query.data;
  const warning = describeEmptyFields(emptyFields);
  return (
    <>
      {warning ? <Banner tone="warning" message={warning} /> : null}
      <Text variant="section">{subject}</Text>
      <HtmlView label="E-mail" html={html} />
    </>
  );
}

function TestMailButton({ campaignId, contactId }) {
  const apiClient = useApiClient();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [isSending, setIsSending] = useState(false);

  async function sendTestMail() {
    setIsSending(true);
    try {
      await apiClient.post(`/campaigns/${campaignId}/test-mail`, { contactId });
      showToast({ message: `Test sent to ${user.email}` });
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSending(false);
    }
  }

  return (
    <ScreenFooter>
      <Button
        title="Send me a test"
        icon="email-check-outline"
        variant="secondary"
        disabled={!isOnline}
        loading={isSending}
        onPress={sendTestMail}
      />
    </ScreenFooter>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
}));
