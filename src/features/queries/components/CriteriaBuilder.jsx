import { Fragment } from 'react';

import { useFormField } from '../../../components';
import { Button, Section, SelectSheet, Stack, Text, useDisclosure } from '../../../design-system';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { FIELDS_BY_ENTITY } from '../catalogue';
import { createDraft, toCriterion } from '../criteria';
import { MAX_CRITERION_COUNT } from '../schema';
import { CriterionCard } from './CriterionCard';

/** Edits the form's `criteria`, all of which must hold. */
export function CriteriaBuilder({ entity }) {
  const { value: drafts, error, setValue } = useFormField('criteria');
  const fieldSheet = useDisclosure();
  const fieldOptions = Object.entries(FIELDS_BY_ENTITY[entity]).map(
    ([value, { label, icon, description }]) => ({
      value,
      label,
      icon,
      description,
    }),
  );

  return (
    <Section title="Conditions">
      <Stack gap="sm">
        {drafts.length === 0 ? (
          <Text color="textSecondary">
            Without conditions, this query finds all {RECORD_KINDS[entity].entity}.
          </Text>
        ) : null}
        {drafts.map((draft, index) => (
          <Fragment key={index}>
            {index > 0 ? (
              <Text variant="captionStrong" color="textTertiary" align="center">
                and
              </Text>
            ) : null}
            <CriterionCard
              entity={entity}
              draft={draft}
              error={
                error && !toCriterion(entity, draft)
                  ? 'Fill this in, or remove the condition.'
                  : null
              }
              onChange={(changed) =>
                setValue(drafts.map((each) => (each === draft ? changed : each)))
              }
              onRemove={() => setValue(drafts.filter((each) => each !== draft))}
            />
          </Fragment>
        ))}
        {drafts.length < MAX_CRITERION_COUNT ? (
          <Button
            title="Add a condition"
            icon="plus"
            variant="secondary"
            onPress={fieldSheet.open}
          />
        ) : null}
        <SelectSheet
          visible={fieldSheet.isOpen}
          title="Add a condition"
          options={fieldOptions}
          value={null}
          onChange={(field) => setValue([...drafts, createDraft(entity, field)])}
          onClose={fieldSheet.close}
        />
      </Stack>
    </Section>
  );
}
