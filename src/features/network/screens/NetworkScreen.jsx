import { useNavigation } from '@react-navigation/native';

import { OfflineBanner } from '../../../components';
import {
  Chip,
  ChipRow,
  EmptyState,
  Header,
  IconButton,
  Screen,
  Stack,
} from '../../../design-system';
import { useIsReadOnly } from '../../../sync';
import { getToday } from '../../../utils/format';
import { LinkList } from '../components/LinkList';
import { NetworkGraph } from '../components/NetworkGraph';
import { NodeLoader } from '../components/NodeLoader';

const SOURCE_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'employment', label: 'Employment' },
  { value: 'connection', label: 'Connections' },
  { value: 'concern', label: 'Concern' },
];

/** Route parameters: the record's `type` and `id`; optionally `source`, `includesPast`, `isList`. */
export function NetworkScreen({ route }) {
  const { type, id, source = null, includesPast = true, isList = false } = route.params;
  return (
    <NodeLoader type={type} id={id} title="Network">
      {(root) => <Network root={root} view={{ source, includesPast, isList }} />}
    </NodeLoader>
  );
}

function Network({ root, view }) {
  const navigation = useNavigation();
  const { source, includesPast, isList } = view;
  const filter = { source, includesPast, today: getToday() };
  const emptyState = <NoLinks root={root} isFiltered={source !== null || !includesPast} />;

  // Each centre is a screen, so that Back retraces the way.
  function centreOn({ type, id }, viewChanges) {
    navigation.push('Network', { type, id, ...view, ...viewChanges });
  }

  function openGroup(parent) {
    if (parent.id === root.id) {
      navigation.setParams({ isList: true });
    } else {
      centreOn(parent, { isList: true });
    }
  }

  return (
    <Screen>
      <Header
        title="Network"
        subtitle={root.name}
        actions={
          <IconButton
            icon={isList ? 'graph-outline' : 'format-list-bulleted'}
            label={isList ? 'Show as a graph' : 'Show as a list'}
            onPress={() => navigation.setParams({ isList: !isList })}
          />
        }
      />
      <Stack inset>
        <OfflineBanner />
      </Stack>
      <ChipRow>
        {SOURCE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            selected={value === source}
            onPress={() => navigation.setParams({ source: value })}
          />
        ))}
        <Chip
          label="Current only"
          icon={includesPast ? undefined : 'check'}
          selected={!includesPast}
          onPress={() => navigation.setParams({ includesPast: !includesPast })}
        />
      </ChipRow>
      {isList ? (
        <LinkList root={root} filter={filter} emptyState={emptyState} onCentre={centreOn} />
      ) : (
        <NetworkGraph
          root={root}
          filter={filter}
          emptyState={emptyState}
          onCentre={centreOn}
          onOpenGroup={openGroup}
        />
      )}
    </Screen>
  );
}

function NoLinks({ root: { type, id, name }, isFiltered }) {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();

  return isFiltered ? (
    <EmptyState
      icon="filter-outline"
      tone="neutral"
      title="Nothing of this kind"
      message={`${name} has no links that match this filter.`}
      actionLabel="Show all"
      onAction={() => navigation.setParams({ source: null, includesPast: true })}
    />
  ) : (
    <EmptyState
      icon="graph-outline"
      title="No network yet"
      message={`Employments, connections and the concern of ${name} appear here.`}
      actionLabel="Add connection"
      actionIcon="plus"
      onAction={
        isReadOnly
          ? undefined
          : () => navigation.push('ConnectionEditor', { subject: { type, id } })
      }
    />
  );
}
