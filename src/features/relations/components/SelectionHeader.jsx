import { Button, Header, showToast } from '../../../design-system';
import { formatNumber } from '../../../utils/format';
import { MAX_SELECTION_SIZE, useRelationIds } from '../queries';

export function SelectionHeader({ entity, view, list, selection }) {
  const { data: filteredIds = [] } = useRelationIds({ entity, ...view });

  function selectAll() {
    const ids = list.searchText ? list.items.map((record) => record.id) : filteredIds;
    selection.selectAll(ids.slice(0, MAX_SELECTION_SIZE));
    if (ids.length >= MAX_SELECTION_SIZE) {
      const message = `You can change ${formatNumber(MAX_SELECTION_SIZE)} at a time.`;
      showToast({ message, tone: 'info' });
    }
  }

  return (
    <Header
      title={`${formatNumber(selection.selectedIds.length)} selected`}
      backIcon="close"
      backLabel="End selection"
      onBack={selection.clear}
      actions={<Button title="Select all" variant="text" size="small" onPress={selectAll} />}
    />
  );
}
