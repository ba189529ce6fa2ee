import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EnrichedTextInput } from 'react-native-enriched-html';

const METHODS_BY_FORMAT = {
  bold: 'toggleBold',
  italic: 'toggleItalic',
  underline: 'toggleUnderline',
  unorderedList: 'toggleUnorderedList',
  orderedList: 'toggleOrderedList',
};
const NO_MENTION_INDICATORS = [];

// The library returns its content inside an html element.
const unwrapHtml = (html) => html.replace(/^\s*<html>\s*|\s*<\/html>\s*$/g, '');

/** @param {import('../index').RichTextEditorProps} props */
export function NativeRichTextEditor({
  ref,
  initialHtml,
  onChangeHtml,
  onChangeFormats,
  linkColor,
  style,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const selectionRef = useRef({ start: 0, end: 0 });
  const [defaultValue] = useState(initialHtml);
  const flatStyle = StyleSheet.flatten(style) ?? {};
  const htmlStyle = useMemo(
    () => ({
      a: { color: linkColor },
      ol: { markerColor: flatStyle.color },
      ul: { bulletColor: flatStyle.color },
    }),
    [linkColor, flatStyle.color],
  );

  function insertLink({ text, url }) {
    const { start, end } = selectionRef.current;
    inputRef.current.setLink(start, end, text, url);
  }

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current.focus(),
    setHtml(html) {
      inputRef.current.setValue(html);
      onChangeHtml(html);
    },
    toggleFormat: (format) => inputRef.current[METHODS_BY_FORMAT[format]](),
    insertLink,
    // setLink is the library's only command that inserts text.
    insertText(text) {
      const { start } = selectionRef.current;
      insertLink({ text, url: 'about:blank' });
      inputRef.current.removeLink(start, start + text.length);
    },
  }));

  function handleStateChange({ nativeEvent }) {
    const formats = Object.keys(METHODS_BY_FORMAT);
    onChangeFormats?.(
      Object.fromEntries(formats.map((format) => [format, nativeEvent[format].isActive])),
    );
  }

  return (
    <EnrichedTextInput
      {...inputProps}
      ref={inputRef}
      defaultValue={defaultValue}
      style={flatStyle}
      htmlStyle={htmlStyle}
      mentionIndicators={NO_MENTION_INDICATORS}
      scrollEnabled={false}
      useHtmlNormalizer
      onChangeHtml={({ nativeEvent }) => onChangeHtml(unwrapHtml(nativeEvent.value))}
      onChangeState={handleStateChange}
      onChangeSelection={({ nativeEvent: { start, end } }) => {
        selectionRef.current = { start, end };
      }}
    />
  );
}
