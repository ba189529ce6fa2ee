import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, createThemedStyles, Text, useTheme } from '../../design-system';

function AndroidDatePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const confirmValue = useEffectEvent((event, date) => onConfirm(date));
  const cancelPicker = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: confirmValue,
      onDismiss: cancelPicker,
      onError: cancelPicker,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function IosDatePicker({ mode, value, title, minimumDate, maximumDate, onConfirm, onCancel }) {
  const [selectedValue, setSelectedValue] = useState(value);
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable style={styles.backdrop} role="button" aria-label="Cancel" onPress={onCancel} />
      <View style={[styles.sheet, { paddingBottom: insets.bottom + theme.spacing.lg }]}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <DateTimePicker
          style={styles.picker}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accentColor={theme.colors.primary}
          themeVariant={theme.isDark ? 'dark' : 'light'}
          onValueChange={(event, date) => setSelectedValue(date)}
        />
        <Button title="Done" onPress={() => onConfirm(selectedValue)} />
      </View>
    </Modal>
  );
}

/** Android's picker is a system dialog; on iOS it is a view, which needs a sheet around it. */
export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, marginBottom: -radii.sheet, backgroundColor: colors.scrim, opacity: 0.45 },
  sheet: {
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  picker: { alignSelf: 'center' },
}));
