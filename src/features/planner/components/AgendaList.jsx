import { PagedList } from '../../../components';
import { EmptyState } from '../../../design-system';
import { formatDay, formatDayMonth } from '../../../utils/format';
import { ActivityRow } from '../../activities';
import { shiftDay } from '../days';
import { AGENDA_DAY_COUNT, useAgenda } from '../queries';

export function AgendaList({ firstDay, ownerIds, onPlan }) {
  const query = useAgenda({ firstDay, ownerIds });
  const lastDay = shiftDay(firstDay, AGENDA_DAY_COUNT - 1);

  return (
    <PagedList
      entity="activities"
      resetKey={firstDay}
      query={query}
      hasFloatingButton
      getSectionTitle={(activity) => formatDay(activity.startAt)}
      renderRow={(activity) => <ActivityRow activity={activity} showsDate={false} />}
      emptyState={
        <EmptyState
          icon="calendar-blank-outline"
          title="Nothing planned"
          message={`There are no activities from ${formatDayMonth(firstDay)} to ${formatDayMonth(lastDay)}.`}
          actionLabel="Plan something"
          actionIcon="plus"
          onAction={onPlan}
        />
      }
    />
  );
}
