import { useIsFocused } from '@react-navigation/native';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient, createThemedStyles, Logo, Text, useTheme } from '../../../design-system';

const WINDOW_HEIGHT_SHARE = 0.3;

export function SignInHero() {
  const { spacing } = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;

  return (
    <View style={styles.hero}>
      {isFocused ? <StatusBar barStyle="light-content" /> : null}
      <BrandGradient />
      <View style={[styles.content, { paddingTop, minHeight }]}>
        <Logo />
        <Text variant="display" color="onBrand" style={styles.name}>
          Entente
        </Text>
        <Text color="onBrand">Every relationship, remembered.</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  hero: {
    overflow: 'hidden',
    backgroundColor: colors.brand,
    borderBottomLeftRadius: spacing.xxl,
    borderBottomRightRadius: spacing.xxl,
  },
  content: {
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xxl,
  },
  name: { marginTop: spacing.md },
}));
