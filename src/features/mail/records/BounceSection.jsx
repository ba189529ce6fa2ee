import { useNavigation } from '@react-navigation/native';

import { getContactName, showErrorToast } from '../../../components';
import { Banner, Button, Card, IconTile, Inline, Stack, Text } from '../../../design-system';
import { useRecordWriter } from '../../../sync';
import { formatDate } from '../../../utils/format';
import { useBounces } from '../queries';

const FILL = { flex: 1 };

/** Flags a contact's main address when mail to it has bounced, and asks whether they have left. */
export function BounceSection({ contact }) {
  const navigation = useNavigation();
  const writer = useRecordWriter();
  const [bounce] = useBounces([contact.email]).currentData ?? [];

  if (!bounce) {
    return null;
  }
  const markAnswered = () =>
    writer.updateRecord('bounces', bounce, { isAnswered: true }).catch(showErrorToast);
  const clearFlag = () => writer.deleteRecord('bounces', bounce).catch(showErrorToast);
  const summary = `Mail to ${bounce.email} bounced on ${formatDate(bounce.bouncedAt)}.`;

  function openAfterAnswer(routeName, params) {
    markAnswered();
    navigation.navigate(routeName, params);
  }

  if (bounce.isAnswered) {
    return (
      <Banner
        tone="warning"
        icon="email-alert-outline"
        message={summary}
        actionLabel="Clear"
        onAction={clearFlag}
      />
    );
  }
  return (
    <Card>
      <Stack gap="md">
        <Inline gap="md" align="flex-start">
          <IconTile icon="email-alert-outline" tone="danger" />
          <Stack gap="xxs" style={FILL}>
            <Text variant="bodyStrong">{`Has ${contact.firstName || getContactName(contact)} left?`}</Text>
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </Stack>
        </Inline>
        <Inline gap="sm" wrap>
          <Button
            title="Changed jobs"
            size="small"
            onPress={() => openAfterAnswer('ChangeJob', { contactId: contact.id })}
          />
          <Button
            title="Fix address"
            size="small"
            variant="secondary"
            onPress={() => openAfterAnswer('ContactEditor', { id: contact.id })}
          />
          <Button title="No" size="small" variant="neutral" onPress={markAnswered} />
        </Inline>
      </Stack>
    </Card>
  );
}
