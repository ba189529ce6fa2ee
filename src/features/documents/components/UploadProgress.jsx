import { StyleSheet } from 'react-native';

import { Button, Inline, ProgressBar, Stack, Text } from '../../../design-system';
import { formatPercent } from '../../../utils/format';

export function UploadProgress({ progress, onCancel }) {
  return (
    <Inline gap="sm">
      <Stack gap="xs" style={styles.progress}>
        <Text variant="captionStrong" color="textSecondary">
          Uploading · {formatPercent(progress)}
        </Text>
        <ProgressBar progress={progress} label="Upload" />
      </Stack>
      <Button
        title="Cancel"
        aria-label="Cancel upload"
        variant="text"
        size="small"
        onPress={onCancel}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });
