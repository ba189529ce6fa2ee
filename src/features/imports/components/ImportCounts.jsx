import { Inline, StatCard } from '../../../design-system';
import { formatNumber } from '../../../utils/format';

/** Three figures of an import; `labels` names the created, the updated and the skipped one. */
export function ImportCounts({ counts: { created, updated, skipped }, labels }) {
  return (
    <Inline align="stretch">
      <StatCard icon="plus" tone="success" value={formatNumber(created)} label={labels[0]} />
      <StatCard icon="pencil-outline" tone="info" value={formatNumber(updated)} label={labels[1]} />
      <StatCard
        icon="debug-step-over"
        tone={skipped > 0 ? 'warning' : 'neutral'}
        value={formatNumber(skipped)}
        label={labels[2]}
      />
    </Inline>
  );
}
