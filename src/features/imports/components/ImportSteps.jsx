import { View } from 'react-native';

import { createThemedStyles, Inline, Text } from '../../../design-system';

const STEP_TITLES = ['Columns', 'Check', 'Import'];

/** Shows which of the three steps of an import is open; `currentIndex` starts at 0. */
export function ImportSteps({ currentIndex }) {
  const styles = useStyles();
  const label = `Step ${currentIndex + 1} of ${STEP_TITLES.length}: ${STEP_TITLES[currentIndex]}`;

  return (
    <Inline accessible role="img" aria-label={label} align="flex-start">
      {STEP_TITLES.map((title, index) => (
        <View key={title} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <Text
            variant="badge"
            color={index === currentIndex ? 'primary' : 'textTertiary'}
            numberOfLines={1}
          >
            {title}
          </Text>
        </View>
      ))}
    </Inline>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary },
}));
