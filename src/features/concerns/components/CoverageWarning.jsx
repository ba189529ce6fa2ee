import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../design-system';
import { useHasPulled, useIsReadOnly } from '../../../sync';
import { formatCount, getToday } from '../../../utils/format';
import { isCoverageAtRisk } from '../concernTree';
import { useCoverage } from '../queries';

export function CoverageWarning({ organization: { id: organizationId } }) {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const hasPulled = useHasPulled('employments');
  const { currentData: coverage } = useCoverage({ organizationId, today: getToday() });
  if (!hasPulled || !coverage || !isCoverageAtRisk(coverage)) {
    return null;
  }
  const sales = formatCount(coverage.openSaleCount, 'open sale');

  return (
    <Banner
      tone="warning"
      icon="account-alert-outline"
      message={`${sales}, and ${coverage.contactCount === 0 ? 'no' : 'only one'} current contact here.`}
      actionLabel="Add contact"
      onAction={
        isReadOnly
          ? undefined
          : () => navigation.push('ContactEditor', { initialValues: { organizationId } })
      }
    />
  );
}
