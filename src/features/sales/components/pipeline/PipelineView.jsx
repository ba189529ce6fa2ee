import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, ChipRow } from '../../../../design-system';
import { useStageFlow } from '../../hooks/useStageFlow';
import { useToday } from '../../hooks/useToday';
import { STAGE_DETAILS, STAGES } from '../../rules/stages';
import { OwnerChip } from '../FilterChips';
import { DragOverlay } from './DragOverlay';
import { BOARD_PADDING, COLUMN_GAP, getColumnWidth } from './dropTarget';
import { PipelineColumn } from './PipelineColumn';
import { useCardDrag } from './useCardDrag';

export function PipelineView({ ownerId, onOwnerChange, onDraggingChange }) {
  const today = useToday();
  const columnWidth = getColumnWidth(useWindowDimensions().width);
  const columnPitch = columnWidth + COLUMN_GAP;
  const scrollViewRef = useRef(null);
  const [visibleStage, setVisibleStage] = useState(STAGES[0]);
  const stageFlow = useStageFlow();
  const { boardRef, scrollOffsetRef, position, drag, handlers } = useCardDrag({
    columnWidth,
    onDrop: stageFlow.moveSale,
    onHold: stageFlow.chooseStage,
  });
  const isDragging = drag !== null;

  useEffect(() => onDraggingChange(isDragging), [isDragging, onDraggingChange]);

  function trackScroll({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.x;
    setVisibleStage(STAGES[Math.round(nativeEvent.contentOffset.x / columnPitch)] ?? visibleStage);
  }

  return (
    <>
      <ChipRow>
        <OwnerChip ownerId={ownerId} onChange={onOwnerChange} />
        {STAGES.map((stage, index) => (
          <Chip
            key={stage}
            label={STAGE_DETAILS[stage].label}
            aria-label={`Show ${STAGE_DETAILS[stage].label}`}
            selected={stage === visibleStage}
            onPress={() => scrollViewRef.current.scrollTo({ x: index * columnPitch })}
          />
        ))}
      </ChipRow>
      <View ref={boardRef} collapsable={false} style={styles.board}>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          scrollEnabled={!isDragging}
          showsHorizontalScrollIndicator={false}
          snapToInterval={columnPitch}
          decelerationRate="fast"
          scrollEventThrottle={16}
          onScroll={trackScroll}
          contentContainerStyle={styles.columns}
        >
          {STAGES.map((stage, index) => (
            <PipelineColumn
              key={stage}
              stage={stage}
              ownerId={ownerId}
              today={today}
              width={columnWidth}
              showsCards={Math.abs(index - STAGES.indexOf(visibleStage)) <= 1}
              drag={drag}
              dragHandlers={handlers}
              onChooseStage={stageFlow.chooseStage}
            />
          ))}
        </ScrollView>
        {drag ? (
          <DragOverlay drag={drag} position={position} cardWidth={columnWidth} today={today} />
        ) : null}
      </View>
      {stageFlow.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: BOARD_PADDING },
});
