import { View } from 'react-native';

import { createThemedStyles, Icon, Text } from '../../../design-system';
import { formatCompactNumber } from '../../../utils/moneyFormat';

export function ClusterMarker({ count }) {
  const styles = useStyles();

  return (
    <View style={styles.halo}>
      <View style={styles.cluster}>
        <Text variant="badge" color="onPrimary" allowFontScaling={false}>
          {formatCompactNumber(count)}
        </Text>
      </View>
    </View>
  );
}

/** People are circles and organizations rounded squares, as everywhere else. */
export function PinMarker({ entity, isSelected = false }) {
  const styles = useStyles();
  const isContact = entity === 'contacts';

  return (
    <View style={styles.target}>
      <View style={[styles.pin, isContact && styles.circle, isSelected && styles.selectedPin]}>
        <Icon
          name={isContact ? 'account' : 'domain'}
          size={18}
          color={isSelected ? 'onPrimary' : 'primary'}
        />
      </View>
    </View>
  );
}

export function OwnPositionMarker() {
  const styles = useStyles();
  return <View style={styles.ownPosition} />;
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => {
  const centred = { alignItems: 'center', justifyContent: 'center' };
  return {
    target: { ...centred, width: sizes.touchTarget, height: sizes.touchTarget },
    halo: { padding: 5, borderRadius: 22, backgroundColor: colors.primaryContainer },
    cluster: {
      ...centred,
      minWidth: 34,
      height: 34,
      paddingHorizontal: spacing.xs,
      borderRadius: 17,
      backgroundColor: colors.primary,
    },
    pin: {
      ...centred,
      width: 32,
      height: 32,
      borderWidth: 2,
      borderColor: colors.primary,
      borderRadius: 10,
      backgroundColor: colors.surface,
    },
    circle: { borderRadius: 16 },
    selectedPin: { borderColor: colors.surface, backgroundColor: colors.primary },
    ownPosition: {
      width: 20,
      height: 20,
      borderWidth: 3,
      borderColor: colors.surface,
      borderRadius: 10,
      backgroundColor: colors.info,
    },
  };
});
