import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  createThemedStyles,
  ErrorState,
  Inline,
  ScreenScrollView,
  SkeletonList,
  Text,
  useBottomInset,
  useTheme,
} from '../../../design-system';
import { useHasPulled } from '../../../sync';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { GraphCanvas } from '../graph/GraphCanvas';
import { omitSubject } from '../links';
import { useGraph } from '../queries';
import { NodeAvatar } from './NodeAvatar';

export function NetworkGraph({ root, filter, emptyState, onCentre, onOpenGroup }) {
  const { data: graph, error, refetch } = useGraph({ root, ...filter });
  const hasPulled = useHasPulled('connections');
  const [selectedId, setSelectedId] = useState(null);

  if (error) {
    return <ErrorState message={error.message} onRetry={refetch} />;
  }
  if (!graph || graph.edges.length === 0) {
    return (
      <ScreenScrollView>{graph && hasPulled ? emptyState : <SkeletonList />}</ScreenScrollView>
    );
  }
  const selectedNode = graph.nodes.find((node) => node.id === selectedId);

  return (
    <>
      <GraphCanvas
        key={JSON.stringify(filter)}
        graph={graph}
        selectedId={selectedId}
        onPressNode={(node, parent) =>
          node.type === 'group' ? onOpenGroup(parent) : setSelectedId(node.id)
        }
      />
      <NodePreview node={selectedNode ?? graph.nodes[0]} onCentre={onCentre} />
    </>
  );
}

function NodePreview({ node, onCentre }) {
  const navigation = useNavigation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.md;
  const { noun, detailRoute } = RECORD_KINDS[node.type];
  const isRoot = node.level === 0;

  return (
    <View aria-live="polite" style={[styles.preview, { paddingBottom }]}>
      <Inline gap="md" style={styles.summary}>
        <NodeAvatar node={node} />
        <View style={styles.fill}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {node.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {isRoot
              ? 'Tap anyone to see how they are linked. Dashed lines have ended.'
              : omitSubject(node.description, node.name)}
          </Text>
        </View>
      </Inline>
      <Inline align="stretch">
        <Button
          title={isRoot ? 'Introduce me' : 'Centre here'}
          variant="secondary"
          size="small"
          onPress={() =>
            isRoot
              ? navigation.push('Introductions', { type: node.type, id: node.id })
              : onCentre(node)
          }
          style={styles.button}
        />
        <Button
          title={`Open ${noun}`}
          size="small"
          onPress={() => navigation.push(detailRoute, { id: node.id })}
          style={styles.button}
        />
      </Inline>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  preview: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  // Two lines of description, so that the graph keeps its size from one selection to the next.
  summary: { minHeight: 58 },
  fill: { flex: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
}));
