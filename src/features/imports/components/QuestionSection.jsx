import { OptionRow, RowGroup, Section, Stack, Text } from '../../../design-system';
import { listAnswerOptions } from '../descriptions';

/** Asks how to read dates or numbers that the file leaves ambiguous. */
export function QuestionSection({ question, answer, onAnswer }) {
  return (
    <Section title={`What does “${question.value}” mean?`}>
      <Stack gap="sm">
        <Text variant="caption" color="textSecondary">
          The column {question.header} can be read in two ways.
        </Text>
        <RowGroup>
          {listAnswerOptions(question).map(({ value, label, description }) => (
            <OptionRow
              key={value}
              title={label}
              subtitle={description}
              checked={answer === value}
              onPress={() => onAnswer(value)}
            />
          ))}
        </RowGroup>
      </Stack>
    </Section>
  );
}
