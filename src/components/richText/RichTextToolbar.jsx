import { useState } from 'react';
import { ScrollView } from 'react-native';

import {
  Button,
  createThemedStyles,
  Icon,
  PressableScale,
  Sheet,
  Stack,
  TextField,
  useDisclosure,
} from '../../design-system';

const FORMATS = [
  { format: 'bold', label: 'Bold', icon: 'format-bold' },
  { format: 'italic', label: 'Italic', icon: 'format-italic' },
  { format: 'underline', label: 'Underline', icon: 'format-underline' },
  { format: 'unorderedList', label: 'Bulleted list', icon: 'format-list-bulleted' },
  { format: 'orderedList', label: 'Numbered list', icon: 'format-list-numbered' },
];
const WEB_ADDRESS_PATTERN = /^(https?:\/\/)?[^\s/:.]+\.[^\s]+$/i;

/** The format buttons of a RichTextInput. `children` are ToolbarButtons that come first. */
export function RichTextToolbar({ editorRef, activeFormats, children }) {
  const styles = useStyles();
  const linkSheet = useDisclosure();

  function insertLink(link) {
    linkSheet.close();
    editorRef.current.insertLink(link);
  }

  return (
    <>
      <ScrollView
        horizontal
        role="toolbar"
        aria-label="Formatting"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.toolbar}
        contentContainerStyle={styles.buttons}
      >
        {children}
        {FORMATS.map(({ format, ...button }) => (
          <ToolbarButton
            key={format}
            {...button}
            isActive={Boolean(activeFormats[format])}
            onPress={() => editorRef.current.toggleFormat(format)}
          />
        ))}
        <ToolbarButton label="Insert a link" icon="link-variant" onPress={linkSheet.open} />
      </ScrollView>
      <Sheet visible={linkSheet.isOpen} title="Insert a link" onClose={linkSheet.close}>
        <LinkForm onSubmit={insertLink} />
      </Sheet>
    </>
  );
}

export function ToolbarButton({ label, icon, isActive, color = 'textSecondary', onPress }) {
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.button, isActive && styles.activeButton]}
    >
      <Icon name={icon} size={22} color={isActive ? 'primary' : color} />
    </PressableScale>
  );
}

function LinkForm({ onSubmit }) {
  const [address, setAddress] = useState('');
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  function submitLink() {
    const match = WEB_ADDRESS_PATTERN.exec(address.trim());
    if (!match) {
      setError('Enter a web address like example.com/offer.');
      return;
    }
    onSubmit({ url: match[1] ? match[0] : `https://${match[0]}`, text: text.trim() || match[0] });
  }

  return (
    <Stack gap="md">
      <TextField
        label="Web address"
        value={address}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setAddress}
      />
      <TextField label="Text to show" value={text} onChangeText={setText} />
      <Button title="Insert" onPress={submitLink} />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  toolbar: { flexGrow: 0 },
  buttons: { padding: spacing.xs },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  activeButton: { backgroundColor: colors.primaryContainer },
}));
