import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { Button, Text } from '../../../design-system';
import { useIsOnline } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useQueryCount } from '../queries';
import { toSelection } from '../schema';

/** The number of records that the form's conditions find; it opens them. */
export function LiveCount() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [entity, criteria] = useWatch({ name: ['entity', 'criteria'] });
  const selection = toSelection({ entity, criteria });
  // The text is debounced, because the object is a new one on every render.
  const countedSelection = JSON.parse(useDebouncedValue(JSON.stringify(selection)));
  const query = useQueryCount(countedSelection, { skip: !isOnline });

  if (!isOnline || query.error) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {isOnline ? query.error.message : 'The number of matches shows once you’re online.'}
      </Text>
    );
  }
  const countText =
    query.data && formatCount(query.data.totalCount, RECORD_KINDS[countedSelection.entity].noun);
  return (
    <Button
      title={countText ? `Show ${countText}` : 'Counting…'}
      icon="eye-outline"
      variant="text"
      aria-live="polite"
      onPress={() => navigation.push('QueryResults', { selection })}
    />
  );
}
