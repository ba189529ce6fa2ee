import { useWatch } from 'react-hook-form';

import { useRecord } from '../../sync';
import { ACTIVITY_TYPES } from './activityTypes';
import { suggestSubject } from './formatActivity';
import { useRelationName } from './queries';

/** Returns the subject that the editor with `control` saves when none is typed, or null. */
export function useSuggestedSubject(control) {
  const [type, customTypeId, contactId, organizationId] = useWatch({
    control,
    name: ['type', 'customTypeId', 'contactId', 'organizationId'],
  });
  const { data: customType } = useRecord('activity-types', customTypeId);
  const { currentData: relationName } = useRelationName({ contactId, organizationId });

  return suggestSubject(
    { type, label: customType?.name ?? ACTIVITY_TYPES[type].label },
    relationName,
  );
}
