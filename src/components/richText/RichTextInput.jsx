import { useEffect, useRef } from 'react';

import { createThemedStyles, useTheme } from '../../design-system';
import { usePlatform } from '../../platform';

/**
 * The platform's HTML editor in the theme's style, controlled by `value`.
 *
 * @param {object} props
 * @param {import('react').RefObject} props.editorRef Shared with a RichTextToolbar.
 */
export function RichTextInput({ editorRef, label, value, onChange, style, ...editorProps }) {
  const { RichTextEditor } = usePlatform();
  const { colors } = useTheme();
  const styles = useStyles();
  const editorHtml = useRef(value);

  // Only a change from outside is pushed into the editor, since that resets the cursor.
  useEffect(() => {
    if (value !== editorHtml.current) {
      editorHtml.current = value;
      editorRef.current.setHtml(value);
    }
  }, [editorRef, value]);

  function handleChange(html) {
    editorHtml.current = html;
    onChange(html);
  }

  return (
    <RichTextEditor
      ref={editorRef}
      accessibilityLabel={label}
      initialHtml={value}
      onChangeHtml={handleChange}
      placeholderTextColor={colors.textTertiary}
      linkColor={colors.primary}
      style={[styles.editor, style]}
      {...editorProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  editor: {
    minHeight: 160,
    padding: 14,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    lineHeight: typography.body.lineHeight,
  },
}));
