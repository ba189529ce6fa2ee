import { Banner, ErrorState, Stack } from '../../../design-system';
import { formatCount } from '../../../utils/format';
import { layOutDay } from '../layout';
import { MAXIMUM_ACTIVITIES_PER_DAY, useActivitiesByDay } from '../queries';
import { TimeGrid } from './TimeGrid';

const DAY_VIEW_COLUMN_COUNT = 4;
const WEEK_VIEW_COLUMN_COUNT = 2;

/** Loads the activities of one day or one week, and lays them out on the grid. */
export function Calendar({ days, ownerIds, ...gridProps }) {
  const { data: activitiesByDay = {}, error, refetch } = useActivitiesByDay({ days, ownerIds });
  const columnCount = days.length === 1 ? DAY_VIEW_COLUMN_COUNT : WEEK_VIEW_COLUMN_COUNT;
  const dayLayouts = days.map((day) => ({
    day,
    ...layOutDay(activitiesByDay[day] ?? [], day, columnCount),
  }));
  const isTruncated = days.some(
    (day) => activitiesByDay[day]?.length === MAXIMUM_ACTIVITIES_PER_DAY,
  );

  if (error) {
    return <ErrorState onRetry={refetch} />;
  }
  return (
    <>
      {isTruncated ? (
        <Stack inset>
          <Banner
            message={`Showing the first ${formatCount(MAXIMUM_ACTIVITIES_PER_DAY, 'activity', 'activities')} of a day. The list has them all.`}
          />
        </Stack>
      ) : null}
      <TimeGrid dayLayouts={dayLayouts} {...gridProps} />
    </>
  );
}
