import { convertHtmlToText, QueryErrorState, RouteRow } from '../../../components';
import {
  Card,
  Header,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  SkeletonList,
} from '../../../design-system';
import { useCurrentUser, useRecord } from '../../../sync';
import { useMailboxSettings } from '../queries';
import { ArchiveAddressCard } from './ArchiveAddressCard';
import { MailboxCard } from './MailboxCard';

export function MailSettingsScreen() {
  const user = useCurrentUser();
  const signature = useRecord('mail-signatures', user.id).data;

  return (
    <Screen>
      <Header title="Mail settings" />
      <ScreenScrollView>
        <RowGroup>
          <RouteRow
            icon="signature-freehand"
            tone="primary"
            title="Signature"
            subtitle={convertHtmlToText(signature?.body ?? '').replace(/\s+/g, ' ') || 'None yet'}
            route="MailSignature"
          />
          <RouteRow
            icon="file-document-edit-outline"
            tone="primary"
            title="Templates"
            subtitle="Texts that you send often"
            route="Templates"
          />
        </RowGroup>
        <MailboxSections isAdmin={user.role === 'admin'} />
      </ScreenScrollView>
    </Screen>
  );
}

function MailboxSections({ isAdmin }) {
  const { data: settings, error, refetch } = useMailboxSettings();

  if (error) {
    return (
      <Card>
        <QueryErrorState
          compact
          query={{ error, refetch }}
          offlineMessage="Your mailbox settings load once you’re back online."
        />
      </Card>
    );
  }
  if (!settings) {
    return <SkeletonList rowCount={4} />;
  }
  return (
    <>
      <Section title="My archive address">
        <ArchiveAddressCard address={settings.archiveAddress} onChanged={refetch} />
      </Section>
      <Section title="My mailbox">
        <MailboxCard kind="personal" mailbox={settings.personal} onChanged={refetch} />
      </Section>
      {isAdmin ? (
        <Section title="Archive mailbox">
          <MailboxCard kind="archive" mailbox={settings.archive} onChanged={refetch} />
        </Section>
      ) : null}
    </>
  );
}
