import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '../../components';
import { ListRow, RowGroup, Section } from '../../design-system';
import { useCurrentUser, useHasPulled, useIsReadOnly, useLocalValue } from '../../sync';
import { useCompletedSteps } from './queries';

const STEPS = [
  {
    key: 'organization',
    icon: 'domain',
    title: 'Your first organization',
    subtitle: 'A customer, prospect or partner',
    route: 'OrganizationEditor',
  },
  {
    key: 'contact',
    icon: 'account-plus-outline',
    title: 'Your first contact',
    subtitle: 'A person, and where they work',
    route: 'ContactEditor',
  },
  {
    key: 'activity',
    icon: 'calendar-plus-outline',
    title: 'Your first activity',
    subtitle: 'A call, meeting or task',
    route: 'ActivityEditor',
  },
  {
    key: 'colleague',
    icon: 'account-multiple-plus-outline',
    title: 'Your colleagues',
    subtitle: 'Work together on the same relations',
    route: 'InviteUser',
    isForAdmins: true,
  },
];

/** The first steps in a new workspace, until all are done or the user hides them. */
export function GettingStartedCard() {
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const isReadOnly = useIsReadOnly();
  const hasPulledActivities = useHasPulled('activities');
  const hasPulledContacts = useHasPulled('contacts');
  const { data: completedSteps } = useCompletedSteps();
  const hidden = useLocalValue('gettingStarted.isHidden', false);

  const steps = STEPS.filter((step) => isAdmin || !step.isForAdmins);
  const isReady = hasPulledActivities && hasPulledContacts && completedSteps && !hidden.isLoading;
  if (!isReady || isReadOnly || hidden.value || steps.every(({ key }) => completedSteps[key])) {
    return null;
  }

  return (
    <Section
      title="Get started"
      actionLabel="Hide"
      actionAccessibilityLabel="Hide Get started"
      onAction={() => hidden.setValue(true).catch(showErrorToast)}
    >
      <RowGroup>
        {steps.map(({ key, icon, title, subtitle, route }) =>
          completedSteps[key] ? (
            <ListRow key={key} icon="check" tone="success" title={title} trailing="Added" muted />
          ) : (
            <ListRow
              key={key}
              icon={icon}
              tone="primary"
              title={title}
              subtitle={subtitle}
              showChevron
              onPress={() => navigation.navigate(route)}
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
