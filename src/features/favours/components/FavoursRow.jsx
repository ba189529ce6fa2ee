import { RouteRow } from '../../../components';

export function FavoursRow() {
  return (
    <RouteRow
      icon="gift-outline"
      tone="warning"
      title="Favours"
      subtitle="Given and received, per year"
      route="Favours"
    />
  );
}
