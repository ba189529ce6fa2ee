import { useNavigation } from '@react-navigation/native';

import { RouteAction } from '../../../components';
import { QuickAction } from '../../../design-system';
import { useIsReadOnly } from '../../../sync';
import { useActivityActions } from '../useActivityActions';
import { CallAction } from './CallAction';

function getLinks({ contact, organization }) {
  return contact ? { contactId: contact.id } : { organizationId: organization.id };
}

export function CallQuickAction(props) {
  const { startCall } = useActivityActions();
  return (
    <CallAction
      relation={props.contact ?? props.organization}
      onCall={(phoneNumber) => startCall({ phoneNumber, ...getLinks(props) })}
    />
  );
}

export function PlanQuickAction(props) {
  const navigation = useNavigation();
  const openEditor = () =>
    navigation.navigate('ActivityEditor', { initialValues: getLinks(props) });

  return useIsReadOnly() ? null : (
    <QuickAction icon="calendar-plus-outline" label="Plan" onPress={openEditor} />
  );
}

export function LogQuickAction(props) {
  const navigation = useNavigation();
  const openEditor = () =>
    navigation.navigate('ActivityEditor', { initialValues: { ...getLinks(props), done: true } });

  return useIsReadOnly() ? null : (
    <QuickAction icon="note-edit-outline" label="Log" onPress={openEditor} />
  );
}

/** The two rows that activities add to Home's add menu. */
export function ActivityCreateActions({ onClose }) {
  return (
    <>
      <RouteAction
        icon="calendar-plus-outline"
        label="Plan an activity"
        description="A call, meeting or task"
        route="ActivityEditor"
        params={{ initialValues: {} }}
        onClose={onClose}
      />
      <RouteAction
        icon="note-edit-outline"
        label="Log an activity"
        description="Something that has already happened"
        route="ActivityEditor"
        params={{ initialValues: { done: true } }}
        onClose={onClose}
      />
    </>
  );
}
