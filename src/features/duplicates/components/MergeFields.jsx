import {
  createThemedStyles,
  ListRow,
  OptionRow,
  RowGroup,
  Section,
  Stack,
  Text,
} from '../../../design-system';
import { useAccount } from '../../../sync';
import { getMergeFieldLabel, MergeFieldValue } from './MergeFieldValue';

/** The fields in which the two records of `preview` differ: those to choose, then those added. */
export function MergeFields({ entity, preview, choices, takenFields, onChoose }) {
  const definition = useAccount().entities.get(entity);
  const { kept, merged } = preview;
  // The address that loses the choice is explained there.
  const additions = preview.additions.filter(
    (fieldName) => fieldName !== 'otherEmails' || merged.otherEmails.length > 0,
  );

  return (
    <>
      {choices.length > 0 ? (
        <Section title="Choose what to keep">
          <Stack>
            {choices.map((fieldName) => (
              <FieldChoice
                key={fieldName}
                definition={definition}
                fieldName={fieldName}
                records={[kept, merged]}
                chosenId={takenFields.includes(fieldName) ? merged.id : kept.id}
                hint={
                  fieldName === 'email' && entity === 'contacts'
                    ? 'The other address is kept under Other e-mails.'
                    : null
                }
                onChoose={(id) => onChoose(fieldName, id)}
              />
            ))}
          </Stack>
        </Section>
      ) : null}
      {additions.length > 0 ? (
        <Section title="Added">
          <RowGroup>
            {additions.map((fieldName) => (
              <ListRow
                key={fieldName}
                icon="plus"
                tone="success"
                title={getMergeFieldLabel(definition, fieldName)}
                subtitle={
                  <MergeFieldValue definition={definition} record={merged} fieldName={fieldName} />
                }
                subtitleLines={3}
              />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </>
  );
}

function FieldChoice({ definition, fieldName, records, chosenId, hint, onChoose }) {
  const styles = useStyles();
  const label = getMergeFieldLabel(definition, fieldName);

  return (
    <Stack gap="xs" role="radiogroup" aria-label={label}>
      <Text variant="captionStrong" color="textSecondary" style={styles.caption}>
        {label}
      </Text>
      <RowGroup>
        {records.map((record) => (
          <OptionRow
            key={record.id}
            title={
              <MergeFieldValue definition={definition} record={record} fieldName={fieldName} />
            }
            titleLines={3}
            checked={record.id === chosenId}
            onPress={() => onChoose(record.id)}
          />
        ))}
      </RowGroup>
      {hint ? (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  caption: { paddingHorizontal: spacing.xxs },
}));
