import { useNavigation } from '@react-navigation/native';

import { DetailList, UnsyncedMarker } from '../../../components';
import { EmptyState, IconButton, ListRow, RowGroup, SectionHeader } from '../../../design-system';
import { useIsReadOnly } from '../../../sync';
import { getToday } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { describeConnection } from '../kinds';
import { getExtensionNode } from '../nodeTypes';
import { useLinks } from '../queries';
import { NodeAvatar } from './NodeAvatar';

export function ConnectionsTab(props) {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const subject = getExtensionNode(props);
  const reference = { type: subject.type, id: subject.id };
  const query = useLinks({ originId: subject.id, today: getToday(), source: 'connection' });
  const openEditor = (id) => navigation.push('ConnectionEditor', { id, subject: reference });
  const addConnection = isReadOnly ? undefined : () => openEditor();

  function renderConnection(link) {
    const reading = { kind: link.kind, isReversed: !link.isReversed };
    return (
      <ListRow
        leading={<NodeAvatar node={link} />}
        title={link.name}
        subtitle={describeConnection(reading, subject.name, link.name)}
        subtitleLines={2}
        detail={link.note}
        trailing={<UnsyncedMarker id={link.linkId} />}
        onPress={() => navigation.push(RECORD_KINDS[link.type].detailRoute, { id: link.id })}
        action={
          isReadOnly ? null : (
            <IconButton
              variant="plain"
              icon="pencil-outline"
              label={`Edit connection with ${link.name}`}
              onPress={() => openEditor(link.linkId)}
            />
          )
        }
      />
    );
  }

  return (
    <DetailList
      query={query}
      entity="connections"
      keyExtractor={(link) => link.linkId}
      header={
        <>
          <RowGroup>
            <ListRow
              icon="graph-outline"
              tone="primary"
              title="Network"
              subtitle="Everyone within two steps"
              showChevron
              onPress={() => navigation.push('Network', reference)}
            />
            <ListRow
              icon="handshake-outline"
              tone="success"
              title="Who can introduce me?"
              titleLines={2}
              subtitle="The shortest ways from your team"
              subtitleLines={2}
              showChevron
              onPress={() => navigation.push('Introductions', reference)}
            />
          </RowGroup>
          {query.items.length > 0 ? (
            <SectionHeader
              title="Connections"
              actionLabel="Add"
              actionAccessibilityLabel="Add connection"
              onAction={addConnection}
            />
          ) : null}
        </>
      }
      renderRow={renderConnection}
      emptyState={
        <EmptyState
          compact
          icon="link-variant"
          title="No connections yet"
          message="Note who supplies, advises or knows whom."
          actionLabel="Add connection"
          actionIcon="plus"
          onAction={addConnection}
        />
      }
    />
  );
}
