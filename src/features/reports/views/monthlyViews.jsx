import { useWorkspace } from '../../../sync';
import { formatMoney } from '../../../utils/moneyFormat';
import { sumAmounts } from '../cells';
import { MonthlyReport } from '../components/MonthlyReport';

export function NewRelationsView({ scope }) {
  return (
    <MonthlyReport
      subject="newRelations"
      scope={scope}
      title="New relations"
      emptyMessage="No contact or organization was added in this period."
    />
  );
}

export function JobChangesView({ scope }) {
  return (
    <MonthlyReport
      subject="jobChanges"
      scope={scope}
      title="Job changes"
      emptyMessage="No contact started or left a job in this period."
    />
  );
}

export function FavoursView({ scope }) {
  const currency = useWorkspace()?.currency;

  return (
    <MonthlyReport
      subject="favours"
      scope={scope}
      title="Favours"
      emptyMessage="No favour was logged in this period."
      describeSeries={(cells, series) =>
        currency && formatMoney(sumAmounts(cells, { series }), currency)
      }
    />
  );
}
