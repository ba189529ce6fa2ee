import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { OfflineBanner, PagedList, RecordPicker } from '../../../components';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Screen,
  ScreenScrollView,
} from '../../../design-system';
import { useIsReadOnly } from '../../../sync';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { NodeLoader } from '../components/NodeLoader';
import { PathCard } from '../components/PathCard';
import { MAX_STEP_COUNT } from '../introductions/findIntroductions';
import { useIntroductions } from '../useIntroductions';

const TITLE = 'Introductions';

/** Route parameters: the target's `type` and `id`. Without them, the user chooses one. */
export function IntroductionsScreen({ route }) {
  const { type, id } = route.params ?? {};
  return id ? (
    <NodeLoader type={type} id={id} title={TITLE}>
      {(target) => <Introductions target={target} />}
    </NodeLoader>
  ) : (
    <TargetChoice />
  );
}

function TargetChoice() {
  const navigation = useNavigation();
  const [type, setType] = useState(null);

  return (
    <Screen>
      <Header title={TITLE} />
      <ScreenScrollView>
        <EmptyState
          icon="handshake-outline"
          title="Who do you want to meet?"
          message="Entente looks for the shortest ways there, through the people your team knows and everyone they have worked with."
          actionLabel="A person"
          onAction={() => setType('contact')}
        >
          <Button title="An organization" variant="secondary" onPress={() => setType('org')} />
        </EmptyState>
      </ScreenScrollView>
      {type ? (
        <RecordPicker
          visible
          entity={RECORD_KINDS[type].entity}
          canCreate={false}
          onSelect={({ id }) => navigation.push('Introductions', { type, id })}
          onClose={() => setType(null)}
        />
      ) : null}
    </Screen>
  );
}

function Introductions({ target }) {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const query = useIntroductions(target);
  const reference = { type: target.type, id: target.id };

  return (
    <Screen>
      <Header
        title={TITLE}
        subtitle={`To ${target.name}`}
        actions={
          <IconButton
            icon="graph-outline"
            label="Show network"
            onPress={() => navigation.push('Network', reference)}
          />
        }
      />
      <PagedList
        query={query}
        entity="connections"
        grouped={false}
        keyExtractor={(path) => path.steps[0].id}
        header={<OfflineBanner />}
        renderRow={(path) => <PathCard path={path} />}
        emptyState={
          <EmptyState
            icon="map-marker-path"
            tone="neutral"
            title="No way in yet"
            message={`Nobody your team knows is within ${MAX_STEP_COUNT} steps of ${target.name}. Connections and past jobs open new ways.`}
            actionLabel="Add connection"
            actionIcon="plus"
            onAction={
              isReadOnly
                ? undefined
                : () => navigation.push('ConnectionEditor', { subject: reference })
            }
          />
        }
      />
    </Screen>
  );
}
