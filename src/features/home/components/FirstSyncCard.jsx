import { Card, Inline, ProgressBar, Stack, Text } from '../../../design-system';
import { useFirstPullProgress } from '../../../sync';
import { formatCount } from '../../../utils/format';

export function FirstSyncCard() {
  const progress = useFirstPullProgress();

  return progress ? (
    <Card>
      <Stack gap="sm">
        <Inline justify="space-between" wrap>
          <Text variant="bodyStrong">Getting your workspace</Text>
          <Text variant="caption" color="textSecondary">
            {formatCount(progress.recordCount, 'record')}
          </Text>
        </Inline>
        <ProgressBar progress={progress.fraction} label="First sync" />
        <Text variant="caption" color="textSecondary">
          You can start while this runs.
        </Text>
      </Stack>
    </Card>
  ) : null;
}
