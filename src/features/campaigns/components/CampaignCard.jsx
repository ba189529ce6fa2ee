import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { UnsyncedMarker } from '../../../components';
import { Badge, Card, IconTile, Inline, ProgressBar, Stack, Text } from '../../../design-system';
import {
  formatCount,
  formatDateTime,
  formatNumber,
  formatPercent,
  joinParts,
} from '../../../utils/format';
import {
  calculateResponseRate,
  calculateSendProgress,
  CAMPAIGN_ICON,
  describePeriod,
  getCampaignBadge,
  getCounts,
  isMailingRunning,
} from '../statuses';

export function CampaignCard({ campaign }) {
  const navigation = useNavigation();
  const badge = getCampaignBadge(campaign);

  return (
    <Card onPress={() => navigation.navigate('CampaignDetail', { id: campaign.id })}>
      <Stack gap="md">
        <Inline gap="md">
          <IconTile icon={CAMPAIGN_ICON} tone={badge.tone} />
          <View style={styles.flexible}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {campaign.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describePeriod(campaign)}
            </Text>
          </View>
          <UnsyncedMarker id={campaign.id} />
          <Badge {...badge} />
        </Inline>
        <Summary {...summarizeCampaign(campaign)} />
      </Stack>
    </Card>
  );
}

function summarizeCampaign(campaign) {
  const { total, responded } = getCounts(campaign);
  const members = formatCount(total, 'member');
  if (campaign.mailingStatus === 'scheduled') {
    return { text: joinParts(members, formatDateTime(campaign.sendAt)) };
  }
  if (isMailingRunning(campaign)) {
    const { ratio, label } = calculateSendProgress(campaign);
    return { text: label, ratio, tone: getCampaignBadge(campaign).tone };
  }
  if (campaign.status === 'draft') {
    return { text: members };
  }
  const text = joinParts(members, `${formatNumber(responded)} responded`);
  return { text, ratio: calculateResponseRate(campaign), tone: 'success' };
}

function Summary({ text, ratio, tone }) {
  const hasRatio = ratio !== undefined;
  return (
    <Stack gap="sm">
      <Inline>
        <Text variant="caption" color="textSecondary" style={styles.flexible}>
          {text}
        </Text>
        {hasRatio ? <Text variant="captionStrong">{formatPercent(ratio)}</Text> : null}
      </Inline>
      {hasRatio ? <ProgressBar progress={ratio} tone={tone} label={text} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
