import { useImperativeHandle, useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

/** Confirms with `fireEvent(screen.getByLabelText(`${title} picker`), 'confirm', date)`. */
export function FakeDatePicker({ title, onConfirm, onCancel }) {
  return (
    <View accessibilityLabel={`${title} picker`} onConfirm={onConfirm}>
      <Pressable accessibilityRole="button" accessibilityLabel="Cancel" onPress={onCancel} />
    </View>
  );
}

/** A text input whose value is the HTML. */
export function FakeRichTextEditor({
  ref,
  initialHtml,
  onChangeHtml,
  onChangeFormats,
  accessibilityLabel,
  placeholder,
}) {
  const [html, setHtml] = useState(initialHtml);
  const [formats, setFormats] = useState({});

  function changeHtml(nextHtml) {
    setHtml(nextHtml);
    onChangeHtml(nextHtml);
  }

  useImperativeHandle(ref, () => ({
    focus() {},
    setHtml: changeHtml,
    insertText: (text) => changeHtml(html + text),
    insertLink: ({ text, url }) => changeHtml(`${html}<a href="${url}">${text}</a>`),
    toggleFormat(format) {
      const nextFormats = { ...formats, [format]: !formats[format] };
      setFormats(nextFormats);
      onChangeFormats?.(nextFormats);
    },
  }));

  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      placeholder={placeholder}
      value={html}
      onChangeText={changeHtml}
    />
  );
}

/** Renders its source as text, and accepts the events `openLink`, `loadEnd` and `error`. */
export function FakeWebView({ url, html, ...props }) {
  return <Text {...props}>{html ?? url}</Text>;
}

/** Renders each marker as a button, and accepts the events `press` and `regionChange`. */
export function FakeMap({ ref, markers, onRegionChange, onPress, accessibilityLabel }) {
  useImperativeHandle(ref, () => ({ moveTo: (region) => onRegionChange?.(region) }));

  return (
    <View accessibilityLabel={accessibilityLabel} onPress={onPress} onRegionChange={onRegionChange}>
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.label}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
