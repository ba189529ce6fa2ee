import { usePlatform } from '../../platform';
import { showErrorToast } from '../showErrorToast';

/** Returns `pickFile()`, which passes the chosen file to `onPick` and does nothing on cancel. */
export function usePickFile(extensions, onPick) {
  const { documentPicker } = usePlatform();

  return async function pickFile() {
    try {
      const file = await documentPicker.pickFile({ extensions });
      if (file) {
        await onPick(file);
      }
    } catch (error) {
      showErrorToast(error);
    }
  };
}

/** Tells whether an incoming share is a file with one of `extensions` or `mimeTypes`. */
export function isSharedFileOfType(share, extensions, mimeTypes) {
  return (
    share.type === 'file' &&
    (extensions.includes(share.file.name.split('.').at(-1).toLowerCase()) ||
      mimeTypes.includes(share.file.mimeType))
  );
}
