import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { RecordPicker } from '../../../components';
import { ActionSheet } from '../../../design-system';

/** Asks whose feed to follow, and then opens the feed editor for that relation. */
export function FollowSheet({ visible, onClose }) {
  const navigation = useNavigation();
  const [entity, setEntity] = useState(null);

  return (
    <>
      <ActionSheet
        visible={visible}
        title="Whose feed?"
        onClose={onClose}
        actions={[
          { label: 'An organization', icon: 'domain', onPress: () => setEntity('organizations') },
          { label: 'A contact', icon: 'account-outline', onPress: () => setEntity('contacts') },
        ]}
      />
      {entity ? (
        <RecordPicker
          visible
          entity={entity}
          onSelect={({ id }) => navigation.navigate('FeedEditor', { entity, id })}
          onClose={() => setEntity(null)}
        />
      ) : null}
    </>
  );
}
