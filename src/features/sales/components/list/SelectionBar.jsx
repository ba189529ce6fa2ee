import {
  Button,
  createThemedStyles,
  IconButton,
  Inline,
  Text,
  useDisclosure,
} from '../../../../design-system';
import { formatNumber } from '../../../../utils/format';
import { ReassignSheet } from '../ReassignSheet';

// The server's limit for one reassignment.
const MAX_SELECTION_SIZE = 500;

/** Stands in for the filter chips while sales are selected. `sales` are the loaded, editable ones. */
export function SelectionBar({ selection, sales }) {
  const styles = useStyles();
  const sheet = useDisclosure();
  const selectedSales = sales.filter((sale) => selection.selectedIds.includes(sale.id));
  const selectAll = () =>
    selection.selectAll(sales.slice(0, MAX_SELECTION_SIZE).map((sale) => sale.id));

  return (
    <Inline gap="xs" style={styles.bar}>
      <IconButton variant="plain" icon="close" label="End selection" onPress={selection.clear} />
      <Text role="status" variant="bodyStrong" numberOfLines={1} style={styles.count}>
        {formatNumber(selectedSales.length)} selected
      </Text>
      <IconButton variant="plain" icon="select-all" label="Select all shown" onPress={selectAll} />
      <Button
        title="Hand over"
        size="small"
        disabled={selectedSales.length === 0 || selectedSales.length > MAX_SELECTION_SIZE}
        onPress={sheet.open}
      />
      <ReassignSheet
        visible={sheet.isOpen}
        sales={selectedSales}
        onClose={sheet.close}
        onReassigned={selection.clear}
      />
    </Inline>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bar: { paddingVertical: spacing.xs, paddingLeft: spacing.xs, paddingRight: spacing.screen },
  count: { flex: 1 },
}));
