import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Inline, ProgressBar, Stack, Text } from '../../../design-system';
import { formatDateTime, formatPercent } from '../../../utils/format';
import { useCampaignAction, useCanRunCampaigns, useIsCampaignSynced } from '../hooks';
import { calculateSendProgress, getCampaignBadge } from '../statuses';

const PAUSE_MESSAGES = {
  user: 'No e-mails go out until you resume.',
  outage: 'The mail server can’t be reached. Sending continues by itself when it is back.',
  refusals: 'The mail server refused several e-mails in a row. Ask your administrator.',
  error: 'Something went wrong on the server. Resume to try again.',
  restore:
    'The server was restored from a backup. Some waiting members may already have this e-mail, and would get it again.',
};

function describeMailing({ mailingStatus, pauseReason, sendAt }) {
  switch (mailingStatus) {
    case 'scheduled':
      return {
        icon: 'clock-outline',
        title: formatDateTime(sendAt),
        message: 'The mailing starts by itself.',
        button: { title: 'Cancel mailing', icon: 'close', path: 'unschedule' },
      };
    case 'paused':
      return {
        icon: 'pause',
        title: 'Mailing paused',
        message: PAUSE_MESSAGES[pauseReason],
        button: { title: 'Resume', icon: 'play', path: 'resume' },
      };
    default:
      return {
        icon: 'email-fast-outline',
        title: 'Sending e-mails',
        message: 'This goes on when you leave the app.',
        button: { title: 'Pause', icon: 'pause', path: 'pause' },
      };
  }
}

/** The progress and the control of a mailing that is scheduled, sending or paused. */
export function MailingCard({ campaign }) {
  const canRun = useCanRunCampaigns();
  const isSynced = useIsCampaignSynced(campaign.id);
  const { runAction, runningPath } = useCampaignAction(campaign.id);
  const { icon, title, message, button } = describeMailing(campaign);
  const { tone } = getCampaignBadge(campaign);
  const progress = calculateSendProgress(campaign);

  return (
    <Card>
      <Stack gap="md">
        <Inline gap="md">
          <IconTile icon={icon} tone={tone} />
          <View role="status" aria-live="polite" style={styles.flexible}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          </View>
        </Inline>
        {campaign.mailingStatus === 'scheduled' ? null : (
          <Stack gap="sm">
            <Inline justify="space-between">
              <Text variant="caption" color="textSecondary">
                {progress.label}
              </Text>
              <Text variant="captionStrong">{formatPercent(progress.ratio)}</Text>
            </Inline>
            <ProgressBar progress={progress.ratio} tone={tone} label="Mailing progress" />
          </Stack>
        )}
        {canRun ? (
          <Button
            title={button.title}
            icon={button.icon}
            variant="secondary"
            disabled={!isSynced}
            loading={runningPath !== null}
            onPress={() => runAction({ path: button.path })}
          />
        ) : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
