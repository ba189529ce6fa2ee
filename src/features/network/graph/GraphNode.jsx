import { View } from 'react-native';

import {
  createThemedStyles,
  getAvatarTone,
  PressableScale,
  Text,
  useTheme,
} from '../../../design-system';
import { formatNumber } from '../../../utils/format';
import { formatCompactNumber } from '../../../utils/moneyFormat';
import { NodeAvatar } from '../components/NodeAvatar';
import { getFootprint, LABEL_HEIGHT, LABEL_WIDTH } from './layoutGraph';

/** The text follows the pinch, not the system's text size, for which the layout has no room. */
export function GraphNode({ node, parentName, isSelected, onPress }) {
  const styles = useStyles();
  const { left, top } = getFootprint(node);
  const isGroup = node.type === 'group';

  return (
    <PressableScale
      aria-label={
        isGroup ? `${formatNumber(node.hiddenCount)} more around ${parentName}` : node.name
      }
      onPress={onPress}
      style={[styles.node, { left, top, height: node.size + LABEL_HEIGHT }]}
    >
      {isGroup ? (
        <View style={[styles.group, { minWidth: node.size, height: node.size }]}>
          <Text variant="badge" color="textSecondary" allowFontScaling={false}>
            +{formatCompactNumber(node.hiddenCount)}
          </Text>
        </View>
      ) : (
        <>
          <OutlinedAvatar node={node} isSelected={isSelected} />
          <Text
            variant="micro"
            color={isSelected || node.level === 0 ? 'textPrimary' : 'textSecondary'}
            align="center"
            numberOfLines={2}
            allowFontScaling={false}
            style={styles.label}
          >
            {node.name}
          </Text>
        </>
      )}
    </PressableScale>
  );
}

function OutlinedAvatar({ node, isSelected }) {
  const { colors, shadows } = useTheme();
  const borderWidth = isSelected ? 3 : 1.5;
  const tone = node.link?.isPast ? 'neutral' : getAvatarTone(node.id);

  return (
    <NodeAvatar
      node={node}
      size={node.size}
      tone={tone}
      style={[{ borderColor: colors[tone], borderWidth }, isSelected && shadows.raised]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  node: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center', gap: spacing.xxs },
  label: { paddingHorizontal: spacing.xxs, borderRadius: 4, backgroundColor: colors.background },
  group: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
