import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { UnsyncedMarker } from '../../../../components';
import { Avatar, Badge, Card, createThemedStyles, Inline, Text } from '../../../../design-system';
import { formatDayMonth } from '../../../../utils/format';
import { formatMoney } from '../../../../utils/moneyFormat';
import { useSaleActions } from '../../hooks/useSaleActions';
import { useSalesPermissions } from '../../hooks/useSalesPermissions';
import { listBadges } from '../../rules/attention';

const LONG_PRESS_MS = 300;
const MOVE_ACTIONS = [{ name: 'move', label: 'Move to another stage' }];

// A Pressable with a long-press handler skips onPress after a hold, which belongs to the drag.
function ignoreLongPress() {}

export function PipelineCard({ sale, today, style, ...cardProps }) {
  const styles = useStyles();
  const [badge] = listBadges(sale, today);

  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <Inline>
        <View style={styles.names}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {sale.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {sale.organizationName}
          </Text>
        </View>
        <UnsyncedMarker id={sale.id} />
        <Avatar id={sale.ownerId} name={sale.ownerName} size={30} />
      </Inline>
      <Inline wrap justify="space-between">
        <Inline align="baseline">
          <Text variant="section">{formatMoney(sale.amount, sale.currency)}</Text>
          <Text variant="caption" color="textSecondary">
            {sale.closedAt ? formatDayMonth(sale.closedAt) : `${sale.probability}%`}
          </Text>
        </Inline>
        {badge ? <Badge label={badge.label} tone={badge.tone} /> : null}
        {sale.lostReason ? <Badge label={sale.lostReason} /> : null}
      </Inline>
    </Card>
  );
}

export function DraggableCard({ sale, today, isDragged, dragHandlers, onChooseStage }) {
  const styles = useStyles();
  const { openSale } = useSaleActions();
  const isEditable = useSalesPermissions().canEdit(sale);
  const gesture = usePanGesture({
    enabled: isEditable,
    disableReanimated: true,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: (event) => dragHandlers.startDrag(sale, event),
    onUpdate: dragHandlers.moveDrag,
    onDeactivate: dragHandlers.endDrag,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={isDragged && styles.dragged}>
        <PipelineCard
          sale={sale}
          today={today}
          delayLongPress={LONG_PRESS_MS}
          accessibilityActions={isEditable ? MOVE_ACTIONS : undefined}
          onAccessibilityAction={() => onChooseStage(sale)}
          onLongPress={isEditable ? ignoreLongPress : undefined}
          onPress={() => openSale(sale)}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md, padding: 14 },
  names: { flex: 1 },
  dragged: { opacity: 0.35 },
}));
