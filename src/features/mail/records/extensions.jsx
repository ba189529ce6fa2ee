import { useNavigation } from '@react-navigation/native';

import { RouteAction, RouteRow } from '../../../components';
import { Badge, QuickAction, RowGroup, Section } from '../../../design-system';
import { formatNumber } from '../../../utils/format';
import { ThreadRow } from '../list/ThreadRow';
import { useReviewCount, useThreads } from '../queries';

const BRIEF_THREAD_COUNT = 3;

export function EmailQuickAction({ contact, organization }) {
  const navigation = useNavigation();
  const links = contact ? { contactId: contact.id } : { organizationId: organization.id };

  return (
    <QuickAction
      icon="email-outline"
      label="E-mail"
      onPress={() => navigation.push('MailCompose', links)}
    />
  );
}

/** Writes a new e-mail, about `sale` if one is given. */
export function WriteMailAction({ sale, onClose }) {
  return (
    <RouteAction
      label="Write an e-mail"
      icon="email-outline"
      route="MailCompose"
      params={sale && { saleId: sale.id }}
      onClose={onClose}
    />
  );
}

export function MailRow() {
  const reviewCount = useReviewCount().data;

  return (
    <RouteRow
      icon="email-outline"
      tone="primary"
      title="Mail"
      subtitle="E-mail and letters"
      trailing={
        reviewCount ? (
          <Badge label={`${formatNumber(reviewCount)} to review`} tone="warning" />
        ) : null
      }
      route="Mail"
    />
  );
}

export function MailSettingsRow() {
  return (
    <RouteRow
      icon="email-sync-outline"
      tone="primary"
      title="Mail settings"
      subtitle="Signature, mailbox and archive address"
      route="MailSettings"
    />
  );
}

export function ArchiveMailboxRow() {
  return (
    <RouteRow
      icon="archive-outline"
      tone="info"
      title="Archive mailbox"
      subtitle="Collects replies, bounces and Bcc mail"
      route="MailboxEditor"
      params={{ kind: 'archive' }}
    />
  );
}

export function RecentMailSection({ activity: { contactId, organizationId } }) {
  const { items } = useThreads(contactId ? { contactId } : { organizationId }, {
    skip: !contactId && !organizationId,
  });

  return items.length > 0 ? (
    <Section title="Recent mail">
      <RowGroup>
        {items.slice(0, BRIEF_THREAD_COUNT).map((item) => (
          <ThreadRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </Section>
  ) : null;
}
