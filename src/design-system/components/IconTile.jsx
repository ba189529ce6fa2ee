import { StyleSheet, View } from 'react-native';

import { useTheme } from '../ThemeProvider';
import { Icon } from './Icon';

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  shape = 'square',
  iconSize = Math.max(16, Math.round(size / 2)),
  style,
}) {
  const { tones } = useTheme();
  const frame = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? size / 2 : size * 0.3,
    backgroundColor: tones[tone].container,
  };

  return (
    <View style={[styles.tile, frame, style]}>
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
