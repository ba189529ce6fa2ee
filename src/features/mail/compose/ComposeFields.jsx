import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { RichTextInput } from '../../../components';
import { Button, createThemedStyles, Divider, FieldError, useTheme } from '../../../design-system';
import { useLineStyles } from './lineStyles';
import { RecipientField } from './RecipientField';

/** The recipients, subject and body of a draft, as one card. */
export function ComposeFields({ draft, errors, editorRef, onChange, onChangeFormats }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const lineStyles = useLineStyles();
  const [showsCopies, setShowsCopies] = useState(draft.cc.length + draft.bcc.length > 0);

  const getRecipientProps = (name) => ({
    emails: draft[name],
    typedText: draft.typedText[name] ?? '',
    error: errors[name],
    onChange: (emails, text) =>
      onChange({ [name]: emails, typedText: { ...draft.typedText, [name]: text } }),
  });
  const renderError = (message) =>
    message ? (
      <View style={lineStyles.error}>
        <FieldError message={message} />
      </View>
    ) : null;

  return (
    <View style={styles.card}>
      <RecipientField
        label="To"
        organizationId={draft.organizationId}
        autoFocus={draft.to.length === 0}
        trailing={
          showsCopies ? null : (
            <Button
              title="Cc/Bcc"
              variant="text"
              size="small"
              onPress={() => setShowsCopies(true)}
            />
          )
        }
        {...getRecipientProps('to')}
      />
      {showsCopies ? (
        <>
          <RecipientField label="Cc" {...getRecipientProps('cc')} />
          <RecipientField label="Bcc" {...getRecipientProps('bcc')} />
        </>
      ) : null}
      <View style={lineStyles.line}>
        <TextInput
          aria-label="Subject"
          placeholder="Subject"
          value={draft.subject}
          maxLength={500}
          enterKeyHint="next"
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onChangeText={(subject) => onChange({ subject })}
          onSubmitEditing={() => editorRef.current.focus()}
          style={[lineStyles.input, draft.subject !== '' && lineStyles.subject]}
        />
      </View>
      {renderError(errors.subject)}
      <Divider />
      <RichTextInput
        editorRef={editorRef}
        label="Message"
        placeholder="Write your message"
        value={draft.body}
        onChange={(body) => onChange({ body })}
        onChangeFormats={onChangeFormats}
        style={styles.body}
      />
      {renderError(errors.body)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  body: { flexGrow: 1 },
}));
