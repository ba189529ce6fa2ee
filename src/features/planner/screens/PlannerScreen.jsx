import { useEffect, useEffectEvent, useState } from 'react';

import { OfflineBanner } from '../../../components';
import {
  FloatingButton,
  IconButton,
  LargeHeader,
  Screen,
  SegmentedControl,
  Stack,
  useDisclosure,
} from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useAllRecords, useIsReadOnly, useSession } from '../../../sync';
import { parseDate, toDateString } from '../../../utils/format';
import { combineDayAndMinute, getDefaultStart, useNow } from '../../activities';
import { AgendaList } from '../components/AgendaList';
import { Calendar } from '../components/Calendar';
import { describePeople, PeopleSheet } from '../components/PeopleSheet';
import { WeekStrip } from '../components/WeekStrip';
import { listWeekDays, shiftDay } from '../days';
import { formatMonthTitle } from '../formatCalendar';
import { usePlannerSettings } from '../usePlannerSettings';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'list', label: 'List' },
];
const START_OF_WORK_MINUTE = 9 * 60;

/** The route takes `{day, showsTeam}`, to open on a date for the user or for everyone. */
export function PlannerScreen({ navigation, route }) {
  const { DatePicker } = usePlatform();
  const { user } = useSession();
  const users = useAllRecords('users');
  const isReadOnly = useIsReadOnly();
  const today = toDateString(useNow());
  const { view, ownerIds, setView, setOwnerIds, isLoading } = usePlannerSettings();
  // Null follows today, also when the app stays open past midnight.
  const [chosenDay, setChosenDay] = useState(null);
  const peopleSheet = useDisclosure();
  const datePicker = useDisclosure();
  const day = chosenDay ?? today;
  const selectDay = (nextDay) => setChosenDay(nextDay === today ? null : nextDay);

  const applyRouteParams = useEffectEvent((params) => {
    selectDay(params.day);
    setOwnerIds(params.showsTeam ? null : [user.id]);
  });
  useEffect(() => {
    if (route.params && !isLoading) {
      applyRouteParams(route.params);
    }
  }, [route.params, isLoading]);

  function planActivity(start) {
    navigation.navigate('ActivityEditor', { initialValues: { startAt: start.toISOString() } });
  }

  function planOnSelectedDay() {
    planActivity(
      day === today ? getDefaultStart() : combineDayAndMinute(day, START_OF_WORK_MINUTE),
    );
  }

  function openDay(nextDay, nextView) {
    selectDay(nextDay);
    setView(nextView);
  }

  return (
    <Screen>
      <LargeHeader
        eyebrow={describePeople(ownerIds, users, user.id)}
        title={formatMonthTitle(day, today)}
        actions={
          <>
            {day === today ? null : (
              <IconButton
                icon="calendar-today-outline"
                label="Go to today"
                onPress={() => selectDay(today)}
              />
            )}
            <IconButton
              icon="account-multiple-outline"
              label="Choose people"
              onPress={peopleSheet.open}
            />
            <IconButton
              icon="calendar-month-outline"
              label="Go to a date"
              onPress={datePicker.open}
            />
          </>
        }
      />
      <Stack inset gap="sm">
        <OfflineBanner />
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      </Stack>
      <WeekStrip
        day={day}
        today={today}
        ownerIds={ownerIds}
        isColumnHeader={view === 'week'}
        onSelectDay={view === 'week' ? (nextDay) => openDay(nextDay, 'day') : selectDay}
        onTurnPage={(direction) => selectDay(shiftDay(day, direction * 7))}
      />
      {view === 'list' ? (
        <AgendaList firstDay={day} ownerIds={ownerIds} onPlan={planOnSelectedDay} />
      ) : (
        <Calendar
          days={view === 'week' ? listWeekDays(day) : [day]}
          ownerIds={ownerIds}
          onTurnPage={(direction) =>
            selectDay(shiftDay(day, direction * (view === 'week' ? 7 : 1)))
          }
          onPlan={planActivity}
          onShowMore={(nextDay) => openDay(nextDay, view === 'week' ? 'day' : 'list')}
        />
      )}
      {isReadOnly ? null : <FloatingButton label="Plan an activity" onPress={planOnSelectedDay} />}
      <PeopleSheet
        visible={peopleSheet.isOpen}
        onClose={peopleSheet.close}
        users={users}
        ownerIds={ownerIds}
        onChange={setOwnerIds}
      />
      {datePicker.isOpen ? (
        <DatePicker
          mode="date"
          title="Go to a date"
          value={parseDate(day)}
          onCancel={datePicker.close}
          onConfirm={(date) => {
            datePicker.close();
            selectDay(toDateString(date));
          }}
        />
      ) : null}
    </Screen>
  );
}
