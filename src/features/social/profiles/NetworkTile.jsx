import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, useTheme } from '../../../design-system';
import { BRAND_GLYPHS } from './brandGlyphs';
import { NETWORKS } from './networks';

// The font's icons have a margin inside their box, and the brand glyphs have none.
const GLYPH_SCALE = 0.8;

export function NetworkIcon({ network, size, color = NETWORKS[network].tone }) {
  const { colors } = useTheme();
  const { icon } = NETWORKS[network];

  return icon ? (
    <Icon name={icon} size={size} color={color} />
  ) : (
    <Svg width={size * GLYPH_SCALE} height={size * GLYPH_SCALE} viewBox="0 0 24 24">
      <Path d={BRAND_GLYPHS[network]} fill={colors[color]} />
    </Svg>
  );
}

/** An IconTile with a network's mark. */
export function NetworkTile({ network, size = 40 }) {
  const { tones } = useTheme();
  const frame = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: tones[NETWORKS[network].tone].container,
  };

  return (
    <View aria-hidden style={[styles.tile, frame]}>
      <NetworkIcon network={network} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
