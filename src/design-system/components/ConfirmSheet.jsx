import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before something that cannot be undone. The caller closes it from `onConfirm`. */
export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      subtitle={message}
      footer={
        <>
          <Button
            title={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button title={cancelLabel} variant="neutral" onPress={onClose} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
