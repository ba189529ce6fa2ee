import { subDays } from 'date-fns';

import { useCurrentUser, usePreferences } from '../../sync';
import { getToday, parseDate } from '../../utils/format';
import { useIntroductionPaths } from './queries';

/** Being in touch ends where the attention monitor's "out of touch" begins. */
export function useIntroductions(target, maxStepCount) {
  const userId = useCurrentUser().id;
  const thresholdDays = usePreferences().attentionThresholdDays;
  const today = getToday();
  const inTouchSince = subDays(parseDate(today), thresholdDays).toISOString();

  return useIntroductionPaths(
    { target, userId, today, inTouchSince, maxStepCount },
    { skip: !target },
  );
}
