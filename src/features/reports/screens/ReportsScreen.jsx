import { useState } from 'react';

import { OfflineBanner, useUserOptions } from '../../../components';
import {
  ChipRow,
  createThemedStyles,
  Header,
  IconTile,
  Screen,
  ScrollingTabs,
} from '../../../design-system';
import { OptionChip, PeriodChip, useReportScope } from '../../sales';
import { ActivitiesView } from '../views/ActivitiesView';
import { CampaignsView } from '../views/CampaignsView';
import { EmployeesView } from '../views/EmployeesView';
import { FavoursView, JobChangesView, NewRelationsView } from '../views/monthlyViews';
import { QueryView } from '../views/QueryView';
import { SalesView } from '../views/SalesView';

const VIEWS = [
  { value: 'activities', label: 'Activities', Component: ActivitiesView },
  { value: 'sales', label: 'Sales', Component: SalesView },
  { value: 'newRelations', label: 'New relations', Component: NewRelationsView },
  {
    value: 'employees',
    label: 'Contacts per organization',
    Component: EmployeesView,
    ignoresPeriod: true,
  },
  { value: 'jobChanges', label: 'Job changes', Component: JobChangesView },
  { value: 'favours', label: 'Favours', Component: FavoursView },
  { value: 'campaigns', label: 'Campaigns', Component: CampaignsView },
  { value: 'queries', label: 'Queries', Component: QueryView, ignoresScope: true },
];

const TEAM_OPTION = {
  value: null,
  label: 'Team',
  leading: <IconTile icon="account-group-outline" shape="circle" />,
};

export function ReportsScreen() {
  const styles = useStyles();
  const [viewKey, setViewKey] = useState(VIEWS[0].value);
  const [ownerId, setOwnerId] = useState(null);
  const ownerOptions = [TEAM_OPTION, ...useUserOptions(ownerId)];
  const scope = useReportScope({
    storageKey: 'reports.period',
    defaultPeriod: 'lastTwelveMonths',
    ownerId,
  });
  const { Component, ignoresPeriod, ignoresScope } = VIEWS.find(({ value }) => value === viewKey);

  return (
    <Screen>
      <Header title="Reports" />
      <OfflineBanner style={styles.banner} />
      <ScrollingTabs options={VIEWS} value={viewKey} onChange={setViewKey} style={styles.tabs} />
      {ignoresScope ? null : (
        <ChipRow>
          {ignoresPeriod ? null : <PeriodChip scope={scope} />}
          <OptionChip
            title="Owner"
            options={ownerOptions}
            value={ownerId}
            selected={ownerId !== null}
            onChange={setOwnerId}
          />
        </ChipRow>
      )}
      {scope.isLoading ? null : <Component scope={scope} />}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.xs },
  tabs: { marginBottom: spacing.sm },
}));
