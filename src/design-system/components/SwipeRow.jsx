import { useEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles, useHaptics, useTheme } from '../ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * Reveals actions when its child is swiped. Every action must also be reachable without a swipe.
 *
 * @typedef {{label: string, icon: string, tone: string, onPress(): void}} SwipeAction
 * @param {object} props
 * @param {string} props.rowKey Closes the row when a list recycles it for another item.
 * @param {SwipeAction[]} [props.leftActions]
 * @param {SwipeAction[]} [props.rightActions]
 */
export function SwipeRow({
  rowKey,
  leftActions = [],
  rightActions = [],
  enabled = true,
  children,
}) {
  const swipeableRef = useRef(null);
  const haptics = useHaptics();
  const [openRowKey, setOpenRowKey] = useState(null);
  const mustClose = openRowKey !== null && (openRowKey !== rowKey || !enabled);

  useEffect(() => {
    if (mustClose) {
      swipeableRef.current.reset();
      setOpenRowKey(null);
    }
  }, [mustClose]);

  function runAction(action) {
    swipeableRef.current.close();
    haptics.trigger('light');
    action.onPress();
  }

  function createRenderer(actions) {
    return actions.length === 0
      ? undefined
      : () => <ActionPanel actions={actions} isOpen={openRowKey !== null} onSelect={runAction} />;
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={enabled}
      friction={1.5}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableWillOpen={() => setOpenRowKey(rowKey)}
      onSwipeableWillClose={() => setOpenRowKey(null)}
      renderLeftActions={createRenderer(leftActions)}
      renderRightActions={createRenderer(rightActions)}
    >
      {children}
    </Swipeable>
  );
}

function ActionPanel({ actions, isOpen, onSelect }) {
  const { tones } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden={!isOpen} style={styles.panel}>
      {actions.map((action) => (
        <Pressable
          key={action.label}
          role="button"
          aria-label={action.label}
          tabIndex={isOpen ? 0 : -1}
          onPress={() => onSelect(action)}
          style={({ pressed }) => [
            styles.action,
            { backgroundColor: tones[action.tone].container },
            pressed && styles.pressed,
          ]}
        >
          <Icon name={action.icon} color={action.tone} />
          <Text variant="micro" color={action.tone} numberOfLines={1}>
            {action.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  panel: { flexDirection: 'row' },
  action: { width: 72, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  pressed: { opacity: 0.7 },
}));
