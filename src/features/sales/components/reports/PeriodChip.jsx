import { useState } from 'react';

import { DateField } from '../../../../components';
import {
  Button,
  Chip,
  ChipGroup,
  createThemedStyles,
  Field,
  Inline,
  Sheet,
  Stack,
  useDisclosure,
} from '../../../../design-system';
import { countDays } from '../../rules/dates';
import { PERIODS } from '../../rules/periods';

// A bar chart of more months than this no longer reads on a phone.
const MAX_RANGE_DAYS = 3 * 366;

/** Shows and changes the period of a `useReportScope`. */
export function PeriodChip({ scope }) {
  const sheet = useDisclosure();

  function choosePeriod(period) {
    sheet.close();
    scope.setPeriod(period);
  }

  return (
    <>
      <Chip
        selected
        label={scope.periodLabel}
        aria-label={`Period: ${scope.periodLabel}`}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <Sheet visible={sheet.isOpen} title="Period" onClose={sheet.close}>
        <PeriodChoices scope={scope} onChoose={choosePeriod} />
      </Sheet>
    </>
  );
}

function findRangeError({ from, to }) {
  if (to < from) {
    return 'The end date can’t be before the start date.';
  }
  return countDays(from, to) > MAX_RANGE_DAYS ? 'Choose three years or less.' : undefined;
}

function PeriodChoices({ scope, onChoose }) {
  const styles = useStyles();
  const [range, setRange] = useState({ from: scope.params.from, to: scope.params.to });
  const error = findRangeError(range);

  return (
    <Stack>
      <ChipGroup role="radiogroup" aria-label="Period">
        {Object.entries(PERIODS).map(([key, { label }]) => (
          <Chip
            key={key}
            role="radio"
            label={label}
            selected={key === scope.period}
            onPress={() => onChoose(key)}
          />
        ))}
      </ChipGroup>
      <Field error={error}>
        <Inline align="flex-start">
          <DateField
            label="From"
            icon={null}
            value={range.from}
            onChange={(from) => setRange({ ...range, from })}
            style={styles.half}
          />
          <DateField
            label="To"
            icon={null}
            value={range.to}
            invalid={Boolean(error)}
            onChange={(to) => setRange({ ...range, to })}
            style={styles.half}
          />
        </Inline>
      </Field>
      <Button title="Show these dates" disabled={Boolean(error)} onPress={() => onChoose(range)} />
    </Stack>
  );
}

const useStyles = createThemedStyles(() => ({ half: { flex: 1 } }));
