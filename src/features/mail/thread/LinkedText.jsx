import { Text as NativeText } from 'react-native';

import { useOpenUrl } from '../../../components';
import { createThemedStyles, Text } from '../../../design-system';

// The capture group makes split return each link at an odd index.
const LINK_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/;

/** Selectable plain text whose web addresses can be tapped. */
export function LinkedText({ text, color }) {
  const styles = useStyles();
  const openUrl = useOpenUrl();

  return (
    <Text selectable color={color}>
      {text.split(LINK_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <NativeText key={index} role="link" style={styles.link} onPress={() => openUrl(part)}>
            {part}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
