import { ListRow, RowGroup, Section } from '../../../../design-system';
import { formatCount, formatDate } from '../../../../utils/format';
import { useNow } from '../../../activities';
import { listStagePeriods, STAGE_DETAILS } from '../../rules/stages';

function formatStay(dayCount, isCurrent) {
  if (dayCount === null) {
    return null;
  }
  const duration = dayCount === 0 ? 'Under a day' : formatCount(dayCount, 'day');
  return isCurrent ? `${duration} so far` : duration;
}

export function StageHistorySection({ sale }) {
  const periods = listStagePeriods(sale, useNow().toISOString()).reverse();

  return (
    <Section title="Stage history">
      <RowGroup>
        {periods.map(({ stage, enteredAt, dayCount }, index) => (
          <ListRow
            key={periods.length - index}
            icon={STAGE_DETAILS[stage].icon}
            tone={index === 0 ? STAGE_DETAILS[stage].tone : 'neutral'}
            title={STAGE_DETAILS[stage].label}
            subtitle={formatDate(enteredAt)}
            trailing={formatStay(dayCount, index === 0)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
