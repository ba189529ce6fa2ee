import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { createThemedStyles, Divider, Field } from '../../design-system';
import { RichTextInput } from './RichTextInput';
import { RichTextToolbar } from './RichTextToolbar';

/** An HTML editor with its toolbar for the form field `name`. `editorRef` is optional. */
export function FormRichTextField({ name, label, hint, editorRef: outerRef, ...inputProps }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ name });
  const [activeFormats, setActiveFormats] = useState({});
  const ownRef = useRef(null);
  const editorRef = outerRef ?? ownRef;

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={[styles.box, fieldState.invalid && styles.invalid]}>
        <RichTextToolbar editorRef={editorRef} activeFormats={activeFormats} />
        <Divider />
        <RichTextInput
          editorRef={editorRef}
          label={label}
          value={field.value}
          onChange={field.onChange}
          onChangeFormats={setActiveFormats}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  box: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
}));
