import { SelectSheet } from '../../../design-system';
import { useSaleActions } from '../hooks/useSaleActions';
import { useSellerOptions } from '../hooks/useSellerOptions';

export function ReassignSheet({ visible, sales, onClose, onReassigned }) {
  const options = useSellerOptions();
  const { reassignSales } = useSaleActions();

  async function chooseOwner(ownerId) {
    const movedSales = sales.filter((sale) => sale.ownerId !== ownerId);
    if (movedSales.length > 0) {
      const { label } = options.find((option) => option.value === ownerId);
      await reassignSales(movedSales, { id: ownerId, name: label });
    }
    onReassigned?.();
  }

  return (
    <SelectSheet
      visible={visible}
      title="Hand over to"
      subtitle="The owner’s open activities move along, and your colleague is notified."
      options={options}
      value={sales.length === 1 ? sales[0].ownerId : null}
      onChange={chooseOwner}
      onClose={onClose}
    />
  );
}
