import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../ThemeProvider';
import { Text } from './Text';

const AVATAR_TONES = ['primary', 'info', 'success', 'warning', 'danger'];

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name) {
  const letters = name
    .split(/\s+/)
    .map((word) => word.match(/[\p{L}\p{N}]/u)?.[0])
    .filter(Boolean);
  if (letters.length === 0) {
    return '?';
  }
  return (letters.length === 1 ? letters[0] : letters[0] + letters.at(-1)).toUpperCase();
}

/** Returns the same tone for the same `id` on every screen and device. */
export function getAvatarTone(id) {
  const checksum = [...id].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

/** Initials on a tint derived from `id`. People are circles; organizations use `shape="square"`. */
export function Avatar({ name = '', id, shape = 'circle', size = 40, tone, style }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const avatarTone = tone ?? getAvatarTone(id ?? name);
  const frame = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? size / 2 : size * 0.3,
    backgroundColor: tones[avatarTone].container,
  };
  const fontSize = Math.round(size * 0.36);

  return (
    <View aria-hidden style={[styles.avatar, frame, style]}>
      <Text
        variant="section"
        color={avatarTone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  avatar: { alignItems: 'center', justifyContent: 'center' },
}));
