import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { RichTextToolbar, showErrorToast, ToolbarButton } from '../../../components';
import {
  ActionSheet,
  ConfirmSheet,
  createThemedStyles,
  Header,
  IconButton,
  Screen,
  showToast,
  useBottomInset,
  useDisclosure,
  useHaptics,
} from '../../../design-system';
import { useIsOnline, useRecord } from '../../../sync';
import { TemplatePicker } from '../../templates';
import { ComposeFields } from './ComposeFields';
import { AttachSheet, DraftAttachments, useAttachmentUpload } from './DraftAttachments';
import { DraftNotices, QuotedMailRow } from './DraftNotices';
import { commitTypedText, validateDraft } from './draftRules';
import { SendButton } from './SendButton';
import { useDraftState } from './useDraftState';
import { useHandOff } from './useHandOff';
import { useSendMail } from './useSendMail';
import { useTemplateInsertion } from './useTemplateInsertion';

// Keeps the cursor above the toolbar, which rides on the keyboard.
const TOOLBAR_CLEARANCE = 84;

function getTitle({ parentId, isForward }) {
  if (!parentId) {
    return 'New e-mail';
  }
  return isForward ? 'Forward' : 'Reply';
}

export function Composer({ initialDraft }) {
  const navigation = useNavigation();
  const haptics = useHaptics();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const isOnline = useIsOnline();
  const editorRef = useRef(null);
  const [activeFormats, setActiveFormats] = useState({});
  const [errors, setErrors] = useState({});
  const menu = useDisclosure();
  const attachSheet = useDisclosure();
  const templatePicker = useDisclosure();

  const draftState = useDraftState(initialDraft);
  const { draft, changeDraft, saveDraft, removeDraft } = draftState;
  const sale = useRecord('sales', draft.saleId).data;
  const { sendDraft, isSending } = useSendMail(draftState, setErrors);
  const { handOff, confirmSent, keepDraft } = useHandOff(draftState);
  const { insertTemplate, mergeWarning } = useTemplateInsertion(draftState);
  const addAttachment = (attachment) =>
    changeDraft(({ attachments }) => ({
      attachments: [...attachments.filter(({ id }) => id !== attachment.id), attachment],
    }));
  const uploader = useAttachmentUpload(addAttachment);

  function editFields(changes) {
    changeDraft(changes);
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([name]) => !(name in changes))),
    );
  }

  /** Calls `proceed(draft)` if the draft is complete, and marks its fields otherwise. */
  function checkDraft(proceed) {
    const checkedDraft = commitTypedText(draft);
    const foundErrors = validateDraft(checkedDraft);
    changeDraft(checkedDraft);
    setErrors(foundErrors);
    if (Object.keys(foundErrors).length === 0) {
      proceed(checkedDraft);
    } else {
      haptics.trigger('error');
    }
  }

  function discardDraft() {
    removeDraft().catch(showErrorToast);
    navigation.goBack();
    showToast({ message: 'Draft discarded', onUndo: () => saveDraft({}).catch(showErrorToast) });
  }

  return (
    <Screen>
      <Header
        title={getTitle(draft)}
        subtitle={sale?.title}
        backIcon="close"
        backLabel="Close"
        actions={
          <>
            <IconButton
              icon="dots-horizontal"
              label="More actions"
              disabled={isSending}
              onPress={menu.open}
            />
            <SendButton
              isSending={isSending}
              disabled={!isOnline || uploader.upload !== null}
              onPress={() => checkDraft(sendDraft)}
            />
          </>
        }
      />
      <KeyboardAwareScrollView
        bottomOffset={TOOLBAR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={[styles.scrollView, isSending && styles.locked]}
        contentContainerStyle={styles.content}
      >
        <DraftNotices draft={draft} mergeWarning={mergeWarning} />
        <ComposeFields
          draft={draft}
          errors={errors}
          editorRef={editorRef}
          onChange={editFields}
          onChangeFormats={setActiveFormats}
        />
        <DraftAttachments
          attachments={draft.attachments}
          uploader={uploader}
          error={errors.attachments}
          onChange={(attachments) => editFields({ attachments })}
        />
        <QuotedMailRow draft={draft} />
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <RichTextToolbar editorRef={editorRef} activeFormats={activeFormats}>
            <ToolbarButton
              label="Attach a file"
              icon="paperclip"
              color="primary"
              onPress={attachSheet.open}
            />
            <ToolbarButton
              label="Use a template"
              icon="file-document-edit-outline"
              color="primary"
              onPress={templatePicker.open}
            />
          </RichTextToolbar>
        </View>
      </KeyboardStickyView>

      <AttachSheet
        visible={attachSheet.isOpen}
        draft={draft}
        uploader={uploader}
        onAttach={addAttachment}
        onClose={attachSheet.close}
      />
      <TemplatePicker
        visible={templatePicker.isOpen}
        kind="email"
        onSelect={insertTemplate}
        onClose={templatePicker.close}
      />
      <ActionSheet
        visible={menu.isOpen}
        title={getTitle(draft)}
        onClose={menu.close}
        actions={[
          {
            label: 'Open in my mail app',
            description: 'As plain text, without attachments',
            icon: 'open-in-new',
            onPress: () => checkDraft(handOff),
          },
          {
            label: 'Discard draft',
            icon: 'trash-can-outline',
            destructive: true,
            onPress: discardDraft,
          },
        ]}
      />
      <ConfirmSheet
        visible={draft.isHandedOff}
        title="Did you send it?"
        message="Entente can’t see what your mail app did. If you sent it, this text is archived."
        confirmLabel="Yes, archive it"
        cancelLabel="No, keep the draft"
        onConfirm={confirmSent}
        onClose={keepDraft}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, motion, spacing }) => ({
  scrollView: { flex: 1 },
  locked: { pointerEvents: 'none', opacity: motion.disabledOpacity },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
