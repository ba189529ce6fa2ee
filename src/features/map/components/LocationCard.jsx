import { useNavigation } from '@react-navigation/native';

import { buildMapsUrl, formatAddress, useOpenUrl } from '../../../components';
import { Button, createThemedStyles, Inline, Stack, Text } from '../../../design-system';
import { RELATION_KINDS } from '../../../utils/recordKinds';
import { useActivityActions } from '../../activities';
import { LocationRow } from './LocationRow';

/** A record from useLocations, with its address and actions. `onLeave` precedes each action. */
export function LocationCard({ record, origin, onLeave }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const { startCall } = useActivityActions();
  const { detailRoute, idField } = RELATION_KINDS[record.entity];
  const phoneNumber = record.mobilePhone || record.phone;
  const address = formatAddress(record).replaceAll('\n', ', ');
  const buttons = [
    phoneNumber && {
      title: 'Call',
      icon: 'phone-outline',
      run: () => startCall({ phoneNumber, [idField]: record.id }),
    },
    { title: 'Route', icon: 'directions', run: () => openUrl(buildMapsUrl(record)) },
    {
      title: 'Open',
      variant: 'primary',
      run: () => navigation.push(detailRoute, { id: record.id }),
    },
  ].filter(Boolean);

  return (
    <Stack gap="sm">
      <LocationRow record={record} origin={origin} onPress={undefined} style={styles.row} />
      {address ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {address}
        </Text>
      ) : null}
      <Inline align="stretch">
        {buttons.map(({ run, ...button }) => (
          <Button
            key={button.title}
            variant="secondary"
            size="small"
            {...button}
            onPress={() => {
              onLeave?.();
              run();
            }}
            style={styles.button}
          />
        ))}
      </Inline>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { marginHorizontal: -14, marginTop: -spacing.sm, marginBottom: -spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
}));
