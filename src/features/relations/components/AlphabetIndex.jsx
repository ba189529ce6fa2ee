import { useRef, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, Text, useHaptics } from '../../../design-system';

export const ALPHABET_INDEX_WIDTH = 30;

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const LETTER_HEIGHT = 15;
const MIN_LETTER_HEIGHT = 13;
const BUBBLE_SIZE = 56;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function clampLetterIndex(index) {
  return Math.min(LETTERS.length - 1, Math.max(0, index));
}

/** The letters at the edge of a list. A bubble follows the finger, and lifting it jumps. */
export function AlphabetIndex({ onSelect }) {
  const styles = useStyles();
  const haptics = useHaptics();
  const [height, setHeight] = useState(LETTERS.length * LETTER_HEIGHT);
  const [letterIndex, setLetterIndex] = useState(0);
  const [isTouching, setIsTouching] = useState(false);
  const touch = useRef({ top: 0, letterIndex: 0 });
  const letterHeight = height / LETTERS.length;
  // A short index shows every second or third letter; the others can still be touched.
  const letterStride = Math.ceil(MIN_LETTER_HEIGHT / letterHeight);

  function trackTouch({ nativeEvent }) {
    const index = clampLetterIndex(
      Math.floor((nativeEvent.pageY - touch.current.top) / letterHeight),
    );
    if (index !== touch.current.letterIndex) {
      touch.current.letterIndex = index;
      haptics.trigger('selection');
      setLetterIndex(index);
    }
  }

  function startTouch(event) {
    touch.current = { top: event.nativeEvent.pageY - event.nativeEvent.locationY, letterIndex: -1 };
    setIsTouching(true);
    trackTouch(event);
    // Keeps the native list from taking the touch over.
    return true;
  }

  function endTouch() {
    setIsTouching(false);
    onSelect(LETTERS[touch.current.letterIndex]);
  }

  function stepLetter({ nativeEvent }) {
    const index = clampLetterIndex(letterIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
    setLetterIndex(index);
    onSelect(LETTERS[index]);
  }

  return (
    <View style={styles.area}>
      <View
        accessible
        role="slider"
        aria-label="Jump to letter"
        aria-valuemin={0}
        aria-valuemax={LETTERS.length - 1}
        aria-valuenow={letterIndex}
        aria-valuetext={LETTERS[letterIndex]}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepLetter}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height || height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startTouch}
        onResponderMove={trackTouch}
        onResponderRelease={endTouch}
        onResponderTerminate={() => setIsTouching(false)}
        style={styles.index}
      >
        {LETTERS.map((letter, index) => (
          <View key={letter} style={styles.cell}>
            <Text variant="micro" color="primary" allowFontScaling={false} style={styles.letter}>
              {index % letterStride === 0 ? letter : ''}
            </Text>
          </View>
        ))}
        {isTouching ? (
          <View
            style={[styles.bubble, { top: (letterIndex + 0.5) * letterHeight - BUBBLE_SIZE / 2 }]}
          >
            <Text variant="title" color="onPrimary" allowFontScaling={false}>
              {LETTERS[letterIndex]}
            </Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  area: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    bottom: sizes.floatingButtonClearance - spacing.sm,
    width: ALPHABET_INDEX_WIDTH,
    justifyContent: 'center',
  },
  index: { flex: 1, maxHeight: LETTERS.length * LETTER_HEIGHT, userSelect: 'none' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  letter: { position: 'absolute' },
  bubble: {
    position: 'absolute',
    right: ALPHABET_INDEX_WIDTH + spacing.xl,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    ...shadows.raised,
  },
}));
