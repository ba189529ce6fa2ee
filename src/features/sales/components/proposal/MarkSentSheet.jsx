import { useState } from 'react';

import { DateField } from '../../../../components';
import { Button, Sheet, Stack } from '../../../../design-system';
import { getToday } from '../../../../utils/format';
import { suggestSendDates } from '../../rules/proposals';

/** Calls `onConfirm` with `{validUntil, followUpDate}`. Open while mounted. */
export function MarkSentSheet({ draft, onConfirm, onClose }) {
  const today = getToday();
  const [dates, setDates] = useState(() => suggestSendDates(draft, today));

  return (
    <Sheet
      visible
      title="Mark as sent"
      subtitle="This version can’t change afterwards. Its PDF is kept with the sale."
      onClose={onClose}
      footer={<Button title="Mark as sent" icon="send-outline" onPress={() => onConfirm(dates)} />}
    >
      <Stack>
        <DateField
          label="Valid until"
          value={dates.validUntil}
          minimumDate={today}
          onChange={(validUntil) => setDates({ ...dates, validUntil })}
        />
        <DateField
          label="Follow up on"
          value={dates.followUpDate}
          minimumDate={today}
          onChange={(followUpDate) => setDates({ ...dates, followUpDate })}
        />
      </Stack>
    </Sheet>
  );
}
