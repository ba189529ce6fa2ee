import { OfflineNotice } from '../../../components';
import { Banner, ListRow, RowGroup } from '../../../design-system';
import { useRecord } from '../../../sync';
import { formatDateTime } from '../../../utils/format';
import { getSenderName } from '../formatMail';
import { useBounces } from '../queries';

/** What the user should know before sending: no connection, a failed attempt, a dead address. */
export function DraftNotices({ draft, mergeWarning }) {
  const bounces = useBounces([...draft.to, ...draft.cc, ...draft.bcc]).data ?? [];

  return (
    <>
      <OfflineNotice message="You’re offline. Sending has to wait, and your draft is kept." />
      {draft.failureReason ? <Banner tone="danger" message={draft.failureReason} /> : null}
      {mergeWarning ? <Banner tone="warning" message={mergeWarning} /> : null}
      {bounces.map(({ id, email }) => (
        <Banner
          key={id}
          tone="warning"
          icon="email-alert-outline"
          message={`Earlier mail to ${email} bounced.`}
        />
      ))}
    </>
  );
}

/** Names the mail that the server will quote below the user's text. */
export function QuotedMailRow({ draft }) {
  const parent = useRecord('correspondence', draft.parentId).data;

  return parent ? (
    <RowGroup>
      <ListRow
        icon="format-quote-close"
        title={`${draft.isForward ? 'Forwarding' : 'Quoting'} ${getSenderName(parent)}`}
        subtitle={formatDateTime(parent.sentAt)}
        detail={parent.snippet}
      />
    </RowGroup>
  ) : null;
}
