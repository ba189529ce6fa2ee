import { useRef, useState } from 'react';

import { OfflineBanner } from '../../../components';
import {
  ActionSheet,
  createThemedStyles,
  FloatingButton,
  IconButton,
  LargeHeader,
  Screen,
  ScreenScrollView,
  SegmentedControl,
  useDisclosure,
} from '../../../design-system';
import { Extensions } from '../../../extensions';
import { useHasPulled, useRefresh } from '../../../sync';
import { useExport } from '../../exports';
import { ListView } from '../components/list/ListView';
import { MonitorView } from '../components/list/MonitorView';
import { NoSalesState } from '../components/NoSalesState';
import { PipelineView } from '../components/pipeline/PipelineView';
import { CockpitView } from '../components/reports/CockpitView';
import { useSalesPermissions } from '../hooks/useSalesPermissions';
import { useHasSales } from '../queries/saleLists';

const VIEW_OPTIONS = [
  { value: 'cockpit', label: 'Cockpit' },
  { value: 'pipeline', label: 'Pipeline' },
  { value: 'monitor', label: 'Monitor' },
  { value: 'list', label: 'List' },
];

/** The route parameters `view` and `ownerId` hold the selected view and the owner filter. */
export function SalesScreen({ navigation, route }) {
  const styles = useStyles();
  const { view = 'cockpit', ownerId = null, focusesSearch = false } = route.params ?? {};
  const { canCreate } = useSalesPermissions();
  const refresh = useRefresh();
  const menu = useDisclosure();
  const searchRef = useRef(null);
  const [isDragging, setIsDragging] = useState(false);
  const hasPulled = useHasPulled('sales');
  const isEmpty = useHasSales().data === false && hasPulled;

  const showView = (nextView) => navigation.setParams({ view: nextView, focusesSearch: false });

  function startSearch() {
    navigation.setParams({ view: 'list', focusesSearch: true });
    searchRef.current?.focus();
  }

  function renderView() {
    if (isEmpty) {
      return (
        <ScreenScrollView {...refresh}>
          <NoSalesState>
            {canCreate ? <Extensions name="emptyListActions" entity="sales" /> : null}
          </NoSalesState>
        </ScreenScrollView>
      );
    }
    const ownerProps = { ownerId, onOwnerChange: (id) => navigation.setParams({ ownerId: id }) };
    switch (view) {
      case 'pipeline':
        return <PipelineView {...ownerProps} onDraggingChange={setIsDragging} />;
      case 'monitor':
        return <MonitorView {...ownerProps} />;
      case 'list':
        return <ListView {...ownerProps} searchRef={searchRef} focusesSearch={focusesSearch} />;
      default:
        return <CockpitView {...ownerProps} />;
    }
  }

  return (
    <Screen>
      <LargeHeader
        title="Sales"
        actions={
          <>
            {isEmpty ? null : <IconButton icon="magnify" label="Search" onPress={startSearch} />}
            <IconButton icon="dots-horizontal" label="Reports and lists" onPress={menu.open} />
          </>
        }
      />
      <SegmentedControl
        label="Sales views"
        options={VIEW_OPTIONS}
        value={view}
        onChange={showView}
        style={styles.inset}
      />
      <OfflineBanner style={[styles.inset, styles.banner]} />
      {renderView()}
      {canCreate && view !== 'cockpit' && !isEmpty && !isDragging ? (
        <FloatingButton label="Add a sale" onPress={() => navigation.navigate('SaleEditor')} />
      ) : null}
      <SalesMenu menu={menu} ownerId={ownerId} navigation={navigation} />
    </Screen>
  );
}

function SalesMenu({ menu, ownerId, navigation }) {
  const { canManage, isAdmin } = useSalesPermissions();
  const openExport = useExport();
  const criteria = ownerId ? [{ field: 'ownerId', op: 'in', value: [ownerId] }] : [];
  const createAction = (label, icon, routeName, params) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName, params),
  });

  return (
    <ActionSheet
      title="Reports and lists"
      visible={menu.isOpen}
      onClose={menu.close}
      actions={[
        createAction('Statistics', 'chart-box-outline', 'SalesStatistics', { ownerId }),
        createAction('Pipeline movement', 'chart-waterfall', 'SalesMovement', { ownerId }),
        {
          label: 'Export sales',
          icon: 'tray-arrow-up',
          onPress: () => openExport({ name: 'Sales', selection: { entity: 'sale', criteria } }),
        },
        createAction('Products', 'package-variant-closed', 'Products'),
        canManage && createAction('Targets', 'bullseye-arrow', 'SalesTargets'),
        canManage && createAction('Exchange rates', 'swap-horizontal', 'ExchangeRates'),
        isAdmin && createAction('Lost reasons', 'close-circle-outline', 'LostReasons'),
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  inset: { marginHorizontal: spacing.screen },
  banner: { marginVertical: spacing.xs },
}));
