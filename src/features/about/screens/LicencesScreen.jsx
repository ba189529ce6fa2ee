import { useState } from 'react';

import {
  Header,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Sheet,
  Text,
} from '../../../design-system';
import licences from '../licences.json';

export function LicencesScreen() {
  const [openEntry, setOpenEntry] = useState(null);

  return (
    <Screen>
      <Header title="Licences" />
      <ScreenScrollView>
        <RowGroup>
          {licences.map((entry) => (
            <ListRow
              key={entry.name}
              title={entry.name}
              titleLines={2}
              subtitle={entry.licence}
              showChevron={entry.text !== ''}
              onPress={entry.text ? () => setOpenEntry(entry) : undefined}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
      <Sheet
        visible={openEntry !== null}
        tall
        title={openEntry?.name}
        onClose={() => setOpenEntry(null)}
      >
        <Text variant="caption" color="textSecondary">
          {openEntry?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}
