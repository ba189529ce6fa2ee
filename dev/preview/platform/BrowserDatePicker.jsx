import { format, parse, set } from 'date-fns';
import { useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_LABELS = { date: 'Date', time: 'Time' };

function applyInput(value, mode, inputText) {
  const picked = parse(inputText, INPUT_FORMATS[mode], value);
  return mode === 'time'
    ? picked
    : set(value, { year: picked.getFullYear(), month: picked.getMonth(), date: picked.getDate() });
}

/** @param {import('../../../src/platform').DatePickerProps} props */
export function BrowserDatePicker({
  mode,
  value,
  title,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const dialogRef = useRef(null);
  useEffect(() => dialogRef.current.showModal(), []);

  const formatLimit = (date) =>
    date && mode === 'date' ? format(date, INPUT_FORMATS.date) : undefined;

  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(applyInput(value, mode, new FormData(event.currentTarget).get('value')));
  }

  return createPortal(
    <dialog ref={dialogRef} className="stand-in-dialog" aria-label={title} onClose={onCancel}>
      <h2>{title}</h2>
      <form onSubmit={handleSubmit}>
        <input
          name="value"
          type={mode}
          aria-label={INPUT_LABELS[mode]}
          defaultValue={format(value, INPUT_FORMATS[mode])}
          min={formatLimit(minimumDate)}
          max={formatLimit(maximumDate)}
          required
        />
        <div className="stand-in-actions">
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </div>
      </form>
    </dialog>,
    document.body,
  );
}
