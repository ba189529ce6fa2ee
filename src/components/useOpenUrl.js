import { showToast } from '../design-system';
import { usePlatform } from '../platform';

/** Returns `openUrl(url)`, which tells the user when no app on the phone handles the URL. */
export function useOpenUrl() {
  const platform = usePlatform();

  return async function openUrl(url) {
    try {
      await platform.openUrl(url);
    } catch {
      showToast({ message: 'No app on this phone can open that.', tone: 'danger' });
    }
  };
}
