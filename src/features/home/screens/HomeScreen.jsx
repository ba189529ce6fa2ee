import { OfflineBanner } from '../../../components';
import {
  ActionSheet,
  FloatingButton,
  LargeHeader,
  Screen,
  ScreenScrollView,
  SegmentedControl,
  useDisclosure,
} from '../../../design-system';
import { Extensions } from '../../../extensions';
import {
  useAllRecords,
  useCurrentUser,
  useIsReadOnly,
  useLocalValue,
  useRefresh,
} from '../../../sync';
import { formatLongDate, getFirstName } from '../../../utils/format';
import { useNow } from '../../activities';
import { FirstSyncCard } from '../components/FirstSyncCard';

const SCOPE_OPTIONS = [
  { value: 'mine', label: 'Mine' },
  { value: 'everyone', label: 'Everyone' },
];

export function HomeScreen() {
  const user = useCurrentUser();
  const now = useNow();
  const isReadOnly = useIsReadOnly();
  const hasColleagues = useAllRecords('users').length > 1;
  const scope = useLocalValue('home.scope', 'mine');
  const createSheet = useDisclosure();
  const ownerId = scope.value === 'mine' ? user.id : null;

  return (
    <Screen>
      <LargeHeader
        eyebrow={formatLongDate(now)}
        title={`Hello, ${getFirstName(user.name)}`}
        actions={<Extensions name="homeHeaderButtons" />}
      />
      <ScreenScrollView hasFloatingButton {...useRefresh()}>
        <OfflineBanner />
        <FirstSyncCard />
        {hasColleagues ? (
          <SegmentedControl options={SCOPE_OPTIONS} value={scope.value} onChange={scope.setValue} />
        ) : null}
        <Extensions name="homeSections" ownerId={ownerId} />
      </ScreenScrollView>
      {isReadOnly ? null : <FloatingButton label="Add" onPress={createSheet.open} />}
      <ActionSheet title="Add" visible={createSheet.isOpen} onClose={createSheet.close}>
        <Extensions name="createActions" onClose={createSheet.close} />
      </ActionSheet>
    </Screen>
  );
}
