import { StyleSheet } from 'react-native';

import { Button, Inline } from '../../design-system';
import { useFileActions } from './useFileActions';

/** Open and Share for the file behind `linkPath`; see useFileActions. */
export function FileButtons({ linkPath }) {
  const { openFile, shareFile, download } = useFileActions();

  return (
    <Inline gap="sm">
      <Button
        title="Open"
        icon="open-in-new"
        loading={download?.action === 'open'}
        onPress={() => openFile(linkPath)}
        style={styles.button}
      />
      <Button
        title="Share"
        icon="share-variant-outline"
        variant="secondary"
        loading={download?.action === 'share'}
        onPress={() => shareFile(linkPath)}
        style={styles.button}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
