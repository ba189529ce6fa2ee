import { useWatch } from 'react-hook-form';

import { FormContactsField } from '../../../components';

export function AttendeesField() {
  const [contactId, organizationId] = useWatch({ name: ['contactId', 'organizationId'] });

  return (
    <FormContactsField
      name="attendeeIds"
      label="Other attendees"
      addLabel="Add attendee"
      organizationId={organizationId}
      excludedIds={[contactId]}
    />
  );
}
