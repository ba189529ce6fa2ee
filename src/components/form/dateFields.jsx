import { Keyboard, StyleSheet } from 'react-native';

import { Field, Inline, SelectField, useDisclosure } from '../../design-system';
import { usePlatform } from '../../platform';
import { formatDate, formatDay, formatTime, parseDate, toDateString } from '../../utils/format';
import { useFormField } from './useFormField';

/** A SelectField that shows `text` and opens the platform's picker on `date`, a Date or a string. */
function PickerField({ mode, label, text, date, minimumDate, maximumDate, onConfirm, ...props }) {
  const { DatePicker } = usePlatform();
  const picker = useDisclosure();

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  function confirmDate(pickedDate) {
    picker.close();
    onConfirm(pickedDate);
  }

  return (
    <>
      <SelectField
        label={label}
        value={text}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        showChevron={false}
        onPress={openPicker}
        {...props}
      />
      {picker.isOpen ? (
        <DatePicker
          mode={mode}
          title={label}
          value={date ? parseDate(date) : new Date()}
          minimumDate={parseDate(minimumDate)}
          maximumDate={parseDate(maximumDate)}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      ) : null}
    </>
  );
}

/** Holds a `YYYY-MM-DD` date or null, for use outside a form. */
export function DateField({ value, onChange, clearable = false, ...props }) {
  return (
    <PickerField
      mode="date"
      date={value}
      text={formatDate(value)}
      onConfirm={(date) => onChange(toDateString(date))}
      onClear={clearable ? () => onChange(null) : undefined}
      {...props}
    />
  );
}

/** Takes the props of DateField. */
export function FormDateField({ name, onValueChange, ...props }) {
  const { value, error, setValue } = useFormField(name, onValueChange);
  return <DateField value={value} error={error} onChange={setValue} {...props} />;
}

/** A start and an end date side by side, without icons so that each fits one line in large text. */
export function FormDateRangeField({
  startName = 'startDate',
  endName = 'endDate',
  startLabel = 'Start date',
  endLabel = 'End date',
  endPlaceholder,
  isEndClearable = false,
  hint,
}) {
  const end = useFormField(endName);
  const start = useFormField(startName, end.validate);

  return (
    <Field error={start.error ?? end.error} hint={hint}>
      <Inline align="flex-start">
        <DateField
          label={startLabel}
          value={start.value}
          invalid={Boolean(start.error)}
          icon={null}
          onChange={start.setValue}
          style={styles.half}
        />
        <DateField
          label={endLabel}
          value={end.value}
          invalid={Boolean(end.error)}
          placeholder={endPlaceholder}
          clearable={isEndClearable}
          icon={null}
          onChange={end.setValue}
          style={isEndClearable ? styles.wide : styles.half}
        />
      </Inline>
    </Field>
  );
}

/** A date and a time side by side that hold one RFC 3339 instant. */
export function FormDateTimeField({
  name,
  dateLabel = 'Date',
  timeLabel = 'Time',
  hint,
  minimumDate,
  onValueChange,
}) {
  const { value, error, setValue } = useFormField(name, onValueChange);
  const sharedProps = {
    date: value,
    invalid: Boolean(error),
    onConfirm: (date) => setValue(date.toISOString()),
  };

  return (
    <Field error={error} hint={hint}>
      <Inline align="flex-start">
        <PickerField
          mode="date"
          label={dateLabel}
          text={formatDay(value)}
          minimumDate={minimumDate}
          style={styles.wide}
          {...sharedProps}
        />
        <PickerField
          mode="time"
          label={timeLabel}
          text={formatTime(value)}
          style={styles.half}
          {...sharedProps}
        />
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  wide: { flex: 1.25 },
});
