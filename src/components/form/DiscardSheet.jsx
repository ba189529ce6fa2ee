import { ConfirmSheet } from '../../design-system';

/** Asks before a form with unsaved changes closes. It takes `visible`, `onConfirm` and `onClose`. */
export function DiscardSheet(props) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      {...props}
    />
  );
}
