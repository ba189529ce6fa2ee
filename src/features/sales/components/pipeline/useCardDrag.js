import { useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useHaptics } from '../../../../design-system';
import { findDropStage } from './dropTarget';

const MINIMUM_DRAG_DISTANCE = 12;

/**
 * Tracks a card that is dragged over the board. A card that is held and released without moving
 * calls `onHold` instead of `onDrop`.
 *
 * @returns {{boardRef, scrollOffsetRef, position, drag: ?{sale: object, stage: ?string}, handlers}}
 */
export function useCardDrag({ columnWidth, onDrop, onHold }) {
  const haptics = useHaptics();
  const boardRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  // Changes on every frame, while `drag` changes only with the stage under the finger.
  const trackingRef = useRef(null);
  const position = useSharedValue({ x: 0, y: 0 });
  const [drag, setDrag] = useState(null);

  function startDrag(sale, { absoluteX, absoluteY }) {
    const tracking = { sale, stage: sale.stage, hasMoved: false, board: null };
    trackingRef.current = tracking;
    haptics.trigger('medium');
    boardRef.current.measure((_x, _y, width, height, pageX, pageY) => {
      if (trackingRef.current === tracking) {
        tracking.board = { width, height, pageX, pageY };
        position.set({ x: absoluteX - pageX, y: absoluteY - pageY });
        setDrag({ sale, stage: sale.stage });
      }
    });
  }

  function moveDrag({ absoluteX, absoluteY, translationX, translationY }) {
    const tracking = trackingRef.current;
    if (!tracking?.board) {
      return;
    }
    const point = { x: absoluteX - tracking.board.pageX, y: absoluteY - tracking.board.pageY };
    position.set(point);
    tracking.hasMoved ||= Math.hypot(translationX, translationY) >= MINIMUM_DRAG_DISTANCE;
    const layout = { ...tracking.board, columnWidth, scrollOffset: scrollOffsetRef.current };
    const stage = findDropStage(point, layout);
    if (tracking.hasMoved && stage !== tracking.stage) {
      tracking.stage = stage;
      haptics.trigger('selection');
      setDrag({ sale: tracking.sale, stage });
    }
  }

  function endDrag({ canceled }) {
    const tracking = trackingRef.current;
    trackingRef.current = null;
    setDrag(null);
    if (canceled || !tracking) {
      return;
    }
    if (!tracking.hasMoved) {
      onHold(tracking.sale);
    } else if (tracking.stage) {
      onDrop(tracking.sale, tracking.stage);
    }
  }

  return { boardRef, scrollOffsetRef, position, drag, handlers: { startDrag, moveDrag, endDrag } };
}
