import { useNavigation } from '@react-navigation/native';

import { UnsyncedMarker } from '../../../components';
import { Inline, ListRow, Text } from '../../../design-system';
import { useIsReadOnly } from '../../../sync';
import { formatDate, joinParts } from '../../../utils/format';
import { DIRECTIONS } from '../directions';
import { useFormatValue } from '../useFormatValue';

export function FavourRow({ favour, showsContact = false }) {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const formatValue = useFormatValue();
  const { label, icon, tone } = DIRECTIONS[favour.direction];
  const preposition = favour.direction === 'given' ? 'To' : 'From';

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={favour.description}
      titleLines={2}
      subtitle={joinParts(
        showsContact ? `${preposition} ${favour.contactName}` : label,
        formatDate(favour.date),
      )}
      subtitleLines={2}
      trailing={
        <Inline gap="xs">
          <UnsyncedMarker id={favour.id} />
          {favour.value ? <Text variant="captionStrong">{formatValue(favour.value)}</Text> : null}
        </Inline>
      }
      onPress={
        isReadOnly ? undefined : () => navigation.navigate('FavourEditor', { id: favour.id })
      }
    />
  );
}
