import { RouteAction, RouteRow } from '../../../components';

export function ReportsRow() {
  return (
    <RouteRow
      icon="chart-box-outline"
      tone="success"
      title="Reports"
      subtitle="Activities, sales, relations and campaigns"
      route="Reports"
    />
  );
}

export function QueryChartAction({ title, selection, onClose }) {
  return (
    <RouteAction
      label="A chart"
      description="Counted by city, owner or any other field"
      icon="chart-bar"
      route="QueryChart"
      params={{ name: title, selection }}
      onClose={onClose}
    />
  );
}
