import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  getContactName,
  PagedList,
  UploadFallback,
  usePickFile,
  useUploadResult,
} from '../../../components';
import {
  Badge,
  Banner,
  Button,
  Card,
  Header,
  Icon,
  IconTile,
  Inline,
  Screen,
  Stack,
  Text,
} from '../../../design-system';
import { useRecordsByIds } from '../../../sync';
import {
  formatDateTime,
  formatDay,
  formatDuration,
  formatNumber,
  joinParts,
} from '../../../utils/format';
import { toActivityValues } from '../toActivityValues';

/** Shows the appointments of the route parameter `file`, an .ics file. */
export function CalendarFileScreen({ navigation, route }) {
  const { file } = route.params;
  const upload = useUploadResult('/calendar-files/read', file);
  const pickFile = usePickFile(['ics'], (nextFile) => navigation.setParams({ file: nextFile }));
  const { items, totalCount } = upload.data ?? {};

  return (
    <Screen>
      <Header title="Calendar file" subtitle={file.name} />
      {items ? (
        <PagedList
          query={{ data: items, refetch: upload.retry }}
          keyExtractor={(_event, index) => String(index)}
          grouped={false}
          header={
            totalCount > items.length ? (
              <Banner
                message={`Showing ${items.length} of ${formatNumber(totalCount)} appointments.`}
              />
            ) : null
          }
          renderRow={(event) => <EventCard event={event} isOnlyEvent={totalCount === 1} />}
        />
      ) : (
        <UploadFallback upload={upload} onChooseAnother={pickFile} />
      )}
    </Screen>
  );
}

function EventCard({ event, isOnlyEvent }) {
  const navigation = useNavigation();
  const contacts = useRecordsByIds('contacts', event.contactIds);
  const names = [...contacts.map(getContactName), ...event.unknownAttendees].join(', ');
  const openRoute = isOnlyEvent ? navigation.replace : navigation.navigate;
  const timeText = event.isAllDay
    ? joinParts(formatDay(event.startAt), 'All day')
    : joinParts(formatDateTime(event.startAt), formatDuration(event.durationMin));

  return (
    <Card>
      <Stack gap="md">
        <Inline gap="md">
          <IconTile icon="calendar-outline" tone={event.isCancelled ? 'danger' : 'primary'} />
          <Stack gap="xxs" style={styles.fill}>
            <Text variant="section" numberOfLines={3}>
              {event.subject}
            </Text>
            <Text variant="caption" color="textSecondary">
              {timeText}
            </Text>
          </Stack>
          {event.isCancelled ? <Badge label="Cancelled" tone="danger" /> : null}
        </Inline>
        <EventDetail icon="map-marker-outline" text={event.location} />
        <EventDetail icon="account-multiple-outline" text={names} />
        <EventDetail icon="text" text={event.notes} />
        {event.isRecurring ? (
          <Banner
            tone="warning"
            icon="repeat"
            message="This appointment repeats. Only its first date is added, so plan the others yourself."
          />
        ) : null}
        {event.existingActivityId ? (
          <Button
            title="Already in your planner"
            icon="check"
            variant="secondary"
            onPress={() => openRoute('ActivityDetail', { id: event.existingActivityId })}
          />
        ) : (
          <Button
            title="Add to planner"
            icon="calendar-plus"
            variant={isOnlyEvent && !event.isCancelled ? 'primary' : 'secondary'}
            onPress={() => openRoute('ActivityEditor', { initialValues: toActivityValues(event) })}
          />
        )}
      </Stack>
    </Card>
  );
}

function EventDetail({ icon, text }) {
  return text ? (
    <Inline gap="md" align="flex-start">
      <Icon name={icon} size={20} color="textTertiary" />
      <Text color="textSecondary" numberOfLines={4} style={styles.fill}>
        {text}
      </Text>
    </Inline>
  ) : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
