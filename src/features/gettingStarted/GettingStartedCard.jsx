import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '../../components';
import { ListRow, RowGroup, Section } from '../../design-system';
import {
  useCurrentUser,
  useHasPulled,
  useIsReadOnly,
  useLocalValue,
  useWorkspace,
} from '../../sync';
import { useCompletedSteps } from './queries';

const STEPS = [
  {
    key: 'address',
    icon: 'office-building-cog-outline',
    title: 'Your address and logo',
    subtitle: 'Printed on proposals and letters',
    route: 'WorkspaceEditor',
    getParams: (workspace) => ({ id: workspace.id }),
    isForAdmins: true,
  },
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
  const workspace = useWorkspace();
  const isReadOnly = useIsReadOnly();
  const hasPulledActivities = useHasPulled('activities');
  const hasPulledContacts = useHasPulled('contacts');
  const { data: completedSteps } = useCompletedSteps();
  const hidden = useLocalValue('gettingStarted.isHidden', false);

  const steps = STEPS.filter((step) => isAdmin || !step.isForAdmins);
  const isReady =
    hasPulledActivities && hasPulledContacts && workspace && completedSteps && !hidden.isLoading;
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
        {steps.map(({ key, icon, title, subtitle, route, getParams }) =>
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
              onPress={() => navigation.navigate(route, getParams?.(workspace))}
            />
          ),
        )}
        {completedSteps.contact ? null : (
          <ListRow
            icon="tray-arrow-down"
            title="Already have a list?"
            subtitle="Bring it in from Excel or another CRM"
            showChevron
            onPress={() => navigation.navigate('Imports')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
