import { useFormContext, useWatch } from 'react-hook-form';

import { ChipsField } from '../../../components';
import { useAllRecords } from '../../../sync';
import { ACTIVITY_TYPES } from '../activityTypes';

/** Reports and the attention monitor count an activity of a custom type as this built-in one. */
const CUSTOM_BASE_TYPE = 'meeting';
const BUILT_IN_OPTIONS = Object.entries(ACTIVITY_TYPES).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

/** One choice among the built-in and the workspace's own types, which sets two form values. */
export function TypeField({ isNew }) {
  const { getValues, setValue } = useFormContext();
  const [type, customTypeId] = useWatch({ name: ['type', 'customTypeId'] });
  const customTypes = useAllRecords('activity-types');
  const hasCustomType = customTypes.some(({ id }) => id === customTypeId);

  function selectType(value) {
    const isBuiltIn = value in ACTIVITY_TYPES;
    const nextType = isBuiltIn ? value : CUSTOM_BASE_TYPE;
    if (isNew && getValues('durationMin') === ACTIVITY_TYPES[type].durationMin) {
      setValue('durationMin', ACTIVITY_TYPES[nextType].durationMin);
    }
    setValue('type', nextType, { shouldDirty: true });
    setValue('customTypeId', isBuiltIn ? null : value, { shouldDirty: true });
  }

  return (
    <ChipsField
      label="Type"
      options={[
        ...BUILT_IN_OPTIONS,
        ...customTypes.map(({ id, name, icon }) => ({ value: id, label: name, icon })),
      ]}
      value={hasCustomType ? customTypeId : type}
      onChange={selectType}
    />
  );
}
