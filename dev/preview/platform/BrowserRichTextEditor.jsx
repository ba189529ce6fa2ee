import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createElement } from './overlays';

const COMMANDS_BY_FORMAT = {
  bold: 'bold',
  italic: 'italic',
  underline: 'underline',
  unorderedList: 'insertUnorderedList',
  orderedList: 'insertOrderedList',
};

function readFormats() {
  return Object.fromEntries(
    Object.entries(COMMANDS_BY_FORMAT).map(([format, command]) => [
      format,
      document.queryCommandState(command),
    ]),
  );
}

/** @param {import('../../../src/platform').RichTextEditorProps} props */
export function BrowserRichTextEditor({
  ref,
  initialHtml,
  onChangeHtml,
  onChangeFormats,
  onFocus,
  onBlur,
  accessibilityLabel,
  placeholder,
  placeholderTextColor,
  linkColor,
  style,
}) {
  const editorRef = useRef(null);
  // A toolbar button takes the focus, so commands restore the last selection in the editor.
  const rangeRef = useRef(null);
  const [initialContent] = useState({ __html: initialHtml });
  const { color, fontFamily, fontSize, lineHeight, ...boxStyle } = StyleSheet.flatten(style) ?? {};

  useEffect(() => {
    function handleSelectionChange() {
      const selection = document.getSelection();
      if (editorRef.current.contains(selection.anchorNode)) {
        rangeRef.current = selection.getRangeAt(0).cloneRange();
        onChangeFormats?.(readFormats());
      }
    }
    document.addEventListener('selectionchange', handleSelectionChange);
    return () => document.removeEventListener('selectionchange', handleSelectionChange);
  }, [onChangeFormats]);

  function runCommand(command, argument) {
    const range = rangeRef.current;
    editorRef.current.focus();
    if (range) {
      document.getSelection().removeAllRanges();
      document.getSelection().addRange(range);
    }
    document.execCommand(command, false, argument);
    onChangeFormats?.(readFormats());
  }

  useImperativeHandle(ref, () => ({
    focus: () => editorRef.current.focus(),
    setHtml(html) {
      editorRef.current.innerHTML = html;
      rangeRef.current = null;
      onChangeHtml(html);
    },
    toggleFormat: (format) => runCommand(COMMANDS_BY_FORMAT[format]),
    insertText: (text) => runCommand('insertText', text),
    insertLink: ({ text, url }) =>
      runCommand('insertHTML', createElement('a', { href: url }, text).outerHTML),
  }));

  function handleFocus() {
    document.execCommand('defaultParagraphSeparator', false, 'p');
    onFocus?.();
  }

  return (
    <View style={boxStyle}>
      <div
        ref={editorRef}
        className="stand-in-editor"
        contentEditable
        role="textbox"
        aria-multiline="true"
        aria-label={accessibilityLabel}
        aria-placeholder={placeholder}
        style={{
          color,
          fontFamily,
          fontSize,
          lineHeight: lineHeight && `${lineHeight}px`,
          '--placeholder-color': placeholderTextColor,
          '--link-color': linkColor,
        }}
        dangerouslySetInnerHTML={initialContent}
        onInput={(event) => onChangeHtml(event.currentTarget.innerHTML)}
        onFocus={handleFocus}
        onBlur={() => onBlur?.()}
      />
    </View>
  );
}
