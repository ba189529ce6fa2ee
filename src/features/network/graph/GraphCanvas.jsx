import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { createThemedStyles, IconButton, useTheme } from '../../../design-system';
import { GraphNode } from './GraphNode';
import { layoutGraph } from './layoutGraph';
import { usePanZoom } from './usePanZoom';

const MARGIN = 12;
// Below this the labels are too small to read, so the user pans instead.
const MIN_BASE_SCALE = 0.75;
const MAX_BASE_SCALE = 1.15;

function calculateBaseScale(layout, viewport) {
  const fittingScale = Math.min(
    (viewport.width - MARGIN) / layout.width,
    (viewport.height - MARGIN) / layout.height,
  );
  return Math.min(Math.max(fittingScale, MIN_BASE_SCALE), MAX_BASE_SCALE);
}

export function GraphCanvas({ graph, selectedId, onPressNode }) {
  const styles = useStyles();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const layout = useMemo(() => layoutGraph(graph.nodes), [graph]);
  const { width, height } = layout;
  const { gesture, style, resetView } = usePanZoom(
    layout,
    viewport,
    calculateBaseScale(layout, viewport),
  );
  const nodesById = new Map(layout.nodes.map((node) => [node.id, node]));
  const frame = {
    width,
    height,
    left: (viewport.width - width) / 2,
    top: (viewport.height - height) / 2,
  };

  return (
    <View style={styles.viewport} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.viewport, viewport.width === 0 && styles.hidden]}>
          <Animated.View style={[styles.content, frame, style]}>
            <Svg aria-hidden width={width} height={height}>
              {graph.edges.map((edge) => (
                <GraphEdge
                  key={edge.key}
                  from={nodesById.get(edge.fromId)}
                  to={nodesById.get(edge.toId)}
                  isPast={edge.isPast}
                  isSelected={edge.fromId === selectedId || edge.toId === selectedId}
                />
              ))}
            </Svg>
            {layout.nodes.map((node) => (
              <GraphNode
                key={node.id}
                node={node}
                parentName={nodesById.get(node.parentId)?.name}
                isSelected={node.id === selectedId}
                onPress={() => onPressNode(node, nodesById.get(node.parentId))}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon="fit-to-screen-outline"
        label="Reset the view"
        onPress={resetView}
        style={styles.resetButton}
      />
    </View>
  );
}

function GraphEdge({ from, to, isPast, isSelected }) {
  const { colors } = useTheme();
  // An edge between two branches crosses the picture, so it recedes until one end is selected.
  const opacity = from.parentId === to.id || to.parentId === from.id ? 0.6 : 0.2;

  return (
    <Line
      x1={from.x}
      y1={from.y}
      x2={to.x}
      y2={to.y}
      stroke={isSelected ? colors.primary : colors.textTertiary}
      strokeOpacity={isSelected ? 1 : opacity}
      strokeWidth={isSelected ? 2 : 1.25}
      strokeDasharray={isPast ? '5 5' : undefined}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
  content: { position: 'absolute' },
  resetButton: { position: 'absolute', right: spacing.screen, bottom: spacing.sm },
}));
