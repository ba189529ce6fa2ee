import { StyleSheet } from 'react-native';

import {
  canDeleteRecord,
  OfflineBanner,
  RecordFallback,
  useDeleteRecord,
} from '../../../components';
import {
  ActionSheet,
  Button,
  Header,
  IconButton,
  Inline,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  useDisclosure,
} from '../../../design-system';
import { Extensions } from '../../../extensions';
import { useCurrentUser, useIsReadOnly, useRecordsByIds } from '../../../sync';
import { ActivityLinks } from '../components/ActivityLinks';
import { ActivitySummary } from '../components/ActivitySummary';
import { MeetingBrief } from '../components/MeetingBrief';
import { RescheduleSheet } from '../components/RescheduleSheet';
import { useActivity } from '../queries';
import { pickLinks, useActivityActions } from '../useActivityActions';

export function ActivityDetailScreen({ navigation, route }) {
  const query = useActivity(route.params.id);

  return query.data ? (
    <ActivityDetail activity={query.data} navigation={navigation} />
  ) : (
    <RecordFallback entity="activities" query={query} title="Activity" noun="activity" />
  );
}

function ActivityDetail({ activity, navigation }) {
  const isReadOnly = useIsReadOnly();
  const contactIds = [activity.contactId, ...activity.attendeeIds].filter(Boolean);
  const contacts = useRecordsByIds('contacts', contactIds);
  const menu = useDisclosure();
  const openEditor = () => navigation.navigate('ActivityEditor', { id: activity.id });

  return (
    <Screen>
      <Header
        title="Activity"
        actions={
          isReadOnly ? null : (
            <>
              <IconButton icon="pencil-outline" label="Edit" onPress={openEditor} />
              <IconButton icon="dots-horizontal" label="More actions" onPress={menu.open} />
            </>
          )
        }
      />
      <ScreenScrollView>
        <OfflineBanner />
        <ActivitySummary activity={activity} />
        {activity.done ? null : <MeetingBrief activity={activity} contacts={contacts} />}
        <ActivityLinks activity={activity} contacts={activity.done ? contacts : []} />
      </ScreenScrollView>
      {isReadOnly ? null : <ActivityFooter activity={activity} navigation={navigation} />}
      <ActivityMenu activity={activity} navigation={navigation} menu={menu} />
    </Screen>
  );
}

function planFollowUp(navigation, activity) {
  navigation.navigate('ActivityEditor', {
    initialValues: { ...pickLinks(activity), attendeeIds: activity.attendeeIds },
  });
}

function ActivityFooter({ activity, navigation }) {
  const { toggleDone } = useActivityActions();
  const rescheduleSheet = useDisclosure();

  return (
    <ScreenFooter>
      <Inline>
        <Button
          title={activity.done ? 'Reopen' : 'Reschedule'}
          variant="secondary"
          style={styles.button}
          onPress={activity.done ? () => toggleDone(activity) : rescheduleSheet.open}
        />
        <Button
          title={activity.done ? 'Follow up' : 'Mark done'}
          icon={activity.done ? 'plus' : 'check'}
          style={styles.button}
          onPress={() =>
            activity.done ? planFollowUp(navigation, activity) : toggleDone(activity)
          }
        />
      </Inline>
      <RescheduleSheet
        activity={activity}
        visible={rescheduleSheet.isOpen}
        onClose={rescheduleSheet.close}
      />
    </ScreenFooter>
  );
}

function ActivityMenu({ activity, navigation, menu }) {
  const user = useCurrentUser();
  const deleteWithUndo = useDeleteRecord('activities');

  function deleteActivity() {
    navigation.goBack();
    deleteWithUndo(activity, 'Activity deleted');
  }

  return (
    <ActionSheet
      visible={menu.isOpen}
      onClose={menu.close}
      title={activity.subject}
      actions={[
        {
          label: 'Plan a follow-up',
          icon: 'calendar-plus-outline',
          onPress: () => planFollowUp(navigation, activity),
        },
        canDeleteRecord(user, activity) && {
          label: 'Delete',
          icon: 'trash-can-outline',
          destructive: true,
          onPress: deleteActivity,
        },
      ]}
    >
      <Extensions name="activityMenuActions" activity={activity} onClose={menu.close} />
    </ActionSheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
