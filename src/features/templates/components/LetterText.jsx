import { View } from 'react-native';

import { Text } from '../../../design-system';

// Splitting on it leaves the bold pieces at the odd indexes.
const BOLD_PATTERN = /\*\*(.+?)\*\*/;

/** Shows the headings, bullets and bold text of a letter as the PDF prints them. */
export function LetterText({ body }) {
  return (
    <View>
      {body.split('\n').map((line, index) => (
        <LetterLine key={index} line={line} />
      ))}
    </View>
  );
}

function LetterLine({ line }) {
  const isHeading = line.startsWith('# ');
  const text = isHeading ? line.slice('# '.length) : line.replace(/^- /, '•  ');

  return (
    <Text selectable variant={isHeading ? 'section' : 'body'}>
      {(text || ' ').split(BOLD_PATTERN).map((piece, index) =>
        index % 2 === 1 ? (
          <Text key={index} variant="bodyStrong">
            {piece}
          </Text>
        ) : (
          piece
        ),
      )}
    </Text>
  );
}
