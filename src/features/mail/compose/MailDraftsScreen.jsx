import { convertHtmlToText, OfflineBanner, PagedList, showErrorToast } from '../../../components';
import {
  Badge,
  EmptyState,
  Header,
  IconButton,
  ListRow,
  Screen,
  showToast,
  Stack,
} from '../../../design-system';
import { useRecordWriter } from '../../../sync';
import { joinParts } from '../../../utils/format';
import { formatListDate, getSubject } from '../formatMail';
import { EMPTY_DRAFT, pickMailFields } from './draftRules';
import { useDraftList, useDraftStore } from './drafts';

export function MailDraftsScreen({ navigation }) {
  const { drafts, query } = useDraftList();
  const storeDraft = useDraftStore();
  const writer = useRecordWriter();

  /** Moves a mail that the server could not send into this phone's drafts, and returns the draft. */
  async function ensureLocalDraft(entry) {
    if (!entry.status) {
      return entry;
    }
    const draft = {
      ...EMPTY_DRAFT,
      ...pickMailFields(entry),
      id: entry.id,
      failureReason: entry.failureReason,
    };
    await storeDraft(draft.id, draft);
    await writer.deleteRecord('outgoing-mails', entry);
    return draft;
  }

  async function openDraft(entry) {
    const draft = await ensureLocalDraft(entry);
    navigation.navigate('MailCompose', { draftId: draft.id });
  }

  async function discardDraft(entry) {
    const draft = await ensureLocalDraft(entry);
    await storeDraft(draft.id, null);
    showToast({
      message: 'Draft discarded',
      onUndo: () => storeDraft(draft.id, draft).catch(showErrorToast),
    });
  }

  function renderRow(entry) {
    const title = getSubject(entry);
    const subtitle = entry.to.length > 0 ? `To ${entry.to.join(', ')}` : 'No recipient yet';
    if (entry.status === 'queued' || entry.status === 'sending') {
      return (
        <ListRow
          icon="send-clock-outline"
          tone="info"
          title={title}
          subtitle={subtitle}
          trailing={<Badge label="Sending" tone="info" />}
        />
      );
    }
    return (
      <ListRow
        icon={entry.failureReason ? 'email-alert-outline' : 'email-edit-outline'}
        tone={entry.failureReason ? 'danger' : 'primary'}
        title={title}
        subtitle={subtitle}
        detail={
          entry.failureReason ||
          joinParts(
            formatListDate(entry.savedAt),
            convertHtmlToText(entry.body).replace(/\s+/g, ' '),
          )
        }
        action={
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            label={`Discard ${title}`}
            onPress={() => discardDraft(entry).catch(showErrorToast)}
          />
        }
        onPress={() => openDraft(entry).catch(showErrorToast)}
      />
    );
  }

  return (
    <Screen>
      <Header title="Drafts" />
      <Stack inset>
        <OfflineBanner />
      </Stack>
      <PagedList
        query={query}
        items={drafts}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="email-edit-outline"
            title="No drafts"
            message="An e-mail that you close before sending is kept here."
            actionLabel="Write"
            actionIcon="pencil-outline"
            onAction={() => navigation.navigate('MailCompose')}
          />
        }
      />
    </Screen>
  );
}
