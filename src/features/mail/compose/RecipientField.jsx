import { useRef, useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { attachPositions, ContactRow, getContactName, isEmailAddress } from '../../../components';
import { createWordQuery, selectRecords } from '../../../database';
import { Chip, Divider, FieldError, Text, useTheme } from '../../../design-system';
import { defineLocalQuery } from '../../../sync';
import { joinParts } from '../../../utils/format';
import { useContactsByEmails } from '../queries';
import { parseRecipients } from './draftRules';
import { useLineStyles } from './lineStyles';

const SUGGESTION_COUNT = 5;

/** Suggests contacts who match `text`, or without text the people at `organizationId`. */
const useSuggestions = defineLocalQuery({
  entities: ['contacts'],
  async run(database, { text, organizationId }) {
    const wordQuery = createWordQuery(text);
    const condition = wordQuery
      ? 'row_id IN (SELECT rowid FROM contact_words WHERE contact_words MATCH ?)'
      : `id IN (SELECT contact_id FROM employments
          WHERE organization_id = ? AND (end_date IS NULL OR end_date > date('now')))`;
    const contacts = await selectRecords(
      database,
      `SELECT data FROM contacts WHERE ${condition} AND +email_key IS NOT NULL
       ORDER BY +last_activity_at DESC LIMIT ${SUGGESTION_COUNT}`,
      [wordQuery ?? organizationId],
    );
    return attachPositions(database, contacts);
  },
});

/**
 * One line of recipients as chips, with contact suggestions. `onChange(emails, typedText)` reports
 * the chips and what is typed after them.
 */
export function RecipientField({
  label,
  emails,
  typedText,
  error,
  organizationId,
  trailing,
  onChange,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useLineStyles();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const isCollapsed = !isFocused && typedText === '' && emails.length > 0;
  const contacts = useContactsByEmails(emails).data ?? [];
  const isSuggesting = typedText.trim() !== '' || Boolean(organizationId && emails.length === 0);
  const { data: matches } = useSuggestions(
    { text: typedText, organizationId },
    { skip: !isSuggesting },
  );
  const suggestions = isSuggesting
    ? (matches ?? []).filter(({ email }) => !emails.includes(email))
    : [];

  const addEmails = (addedEmails) => onChange([...new Set([...emails, ...addedEmails])], '');

  function isComplete(text) {
    const typedEmails = parseRecipients(text);
    return typedEmails.length > 0 && typedEmails.every(isEmailAddress);
  }

  function changeText(text) {
    if (/[\s,;>]$/.test(text) && isComplete(text)) {
      addEmails(parseRecipients(text));
    } else {
      onChange(emails, text);
    }
  }

  function submitText() {
    addEmails(
      isComplete(typedText) || !suggestions[0]
        ? parseRecipients(typedText)
        : [suggestions[0].email],
    );
  }

  function finishEditing() {
    setIsFocused(false);
    if (isComplete(typedText)) {
      addEmails(parseRecipients(typedText));
    }
  }

  function removeLastOnBackspace({ nativeEvent }) {
    if (nativeEvent.key === 'Backspace' && typedText === '') {
      onChange(emails.slice(0, -1), '');
    }
  }

  function renderChip(email) {
    const contact = contacts.find((candidate) => candidate.email === email);
    const name = contact ? getContactName(contact) : email;
    return (
      <Chip
        key={email}
        label={name}
        aria-label={`Remove ${name}`}
        selected={isEmailAddress(email)}
        icon={isEmailAddress(email) ? undefined : 'alert-circle-outline'}
        trailingIcon="close"
        onPress={() =>
          onChange(
            emails.filter((other) => other !== email),
            typedText,
          )
        }
      />
    );
  }

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={styles.line}
      >
        <View aria-hidden style={styles.label}>
          <Text color="textTertiary">{label}</Text>
        </View>
        <View style={styles.chips}>
          {emails.map(renderChip)}
          <TextInput
            ref={inputRef}
            aria-label={label}
            value={typedText}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            submitBehavior="submit"
            cursorColor={colors.primary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            onChangeText={changeText}
            onSubmitEditing={submitText}
            onKeyPress={removeLastOnBackspace}
            onFocus={() => setIsFocused(true)}
            onBlur={finishEditing}
            style={[styles.input, isCollapsed && styles.collapsedInput]}
            {...inputProps}
          />
        </View>
        {trailing}
      </Pressable>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
      {suggestions.map((contact) => (
        <ContactRow
          key={contact.id}
          contact={contact}
          subtitle={joinParts(contact.email, contact.position?.organizationName)}
          onPress={() => addEmails([contact.email])}
        />
      ))}
      <Divider />
    </View>
  );
}
