import { subDays } from 'date-fns';

import { usePreferences } from '../../sync';
import { parseDate } from '../../utils/format';

/** Returns `isOutOfTouch(contact)`, by the contact's own threshold or else the user's. */
export function useAttentionThreshold() {
  const { attentionThresholdDays } = usePreferences();

  return function isOutOfTouch(contact) {
    const thresholdDays = contact.attentionThresholdDays ?? attentionThresholdDays;
    return (
      !contact.lastActivityAt ||
      parseDate(contact.lastActivityAt) < subDays(new Date(), thresholdDays)
    );
  };
}
