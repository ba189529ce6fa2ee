import { useState } from 'react';

import { showToast } from '../../design-system';
import { usePlatform } from '../../platform';

/** `findPosition()` resolves to the coordinates, or to null after telling the user why not. */
export function useCurrentPosition() {
  const { location } = usePlatform();
  const [isLocating, setIsLocating] = useState(false);

  async function findPosition() {
    setIsLocating(true);
    try {
      const position = await location.getCurrentPosition();
      if (!position) {
        showToast({
          tone: 'warning',
          message: 'Allow Entente to use your location in your phone’s settings.',
        });
      }
      return position;
    } catch {
      showToast({ tone: 'danger', message: 'Your location can’t be found right now. Try again.' });
      return null;
    } finally {
      setIsLocating(false);
    }
  }

  return { isLocating, findPosition };
}
