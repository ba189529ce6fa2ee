import { StyleSheet, View } from 'react-native';

import { UnsyncedMarker } from '../../../components';
import { Icon, Inline, Text, useTheme } from '../../../design-system';

const ICON_SIZE = 14;
const NARROW_LINE_LENGTH = 7;
const NARROW_PADDING = 6;
const TWO_LINE_TITLE_HEIGHT = 64;
/** A block's height is its duration, so its text cannot grow far. The list view scales fully. */
const MAXIMUM_TEXT_SCALE = 1.15;

/** Wraps only between words. A column of the week is so narrow that Text would split them. */
function splitIntoLines(text) {
  const lines = [];
  for (const word of text.split(' ').filter(Boolean)) {
    const joinedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && joinedLine.length <= NARROW_LINE_LENGTH) {
      lines[lines.length - 1] = joinedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/** The inside of a block in the week view. */
export function NarrowContent({ icon, tone, subject, height }) {
  const { lineHeight } = useTheme().typography.micro;
  const lineCount = Math.floor((height - NARROW_PADDING - ICON_SIZE) / lineHeight);

  return (
    <>
      <Icon name={icon} size={ICON_SIZE} color={tone} />
      {splitIntoLines(subject)
        .slice(0, lineCount)
        .map((line, index) => (
          <Text
            key={index}
            maxFontSizeMultiplier={1}
            variant="micro"
            color={tone}
            numberOfLines={1}
          >
            {line}
          </Text>
        ))}
    </>
  );
}

/** The inside of a block in the day view. */
export function WideContent({ icon, tone, activity, details, height }) {
  return (
    <>
      <Inline gap="xs" align="flex-start">
        <View style={styles.icon}>
          <Icon name={icon} size={ICON_SIZE} color={tone} />
        </View>
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}
          color={tone}
          numberOfLines={height > TWO_LINE_TITLE_HEIGHT ? 2 : 1}
          style={[styles.title, activity.done && styles.doneTitle]}
        >
          {activity.subject}
        </Text>
        <UnsyncedMarker id={activity.id} />
      </Inline>
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}
        color="textSecondary"
        numberOfLines={1}
      >
        {details}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: 2 },
  title: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
