import { showErrorToast, useDeleteRecord } from '../../components';
import { showToast } from '../../design-system';
import { useAccount } from '../../sync';
import { formatCount } from '../../utils/format';
import { countDependents } from './queries';

function describeRefusal({ name }, { childCount, openSaleCount }) {
  if (childCount > 0) {
    const children = formatCount(childCount, 'company', 'companies');
    return `${name} has ${children} under it. Detach ${childCount === 1 ? 'it' : 'them'} first.`;
  }
  if (openSaleCount > 0) {
    const sales = formatCount(openSaleCount, 'open sale');
    return `${name} has ${sales}. Close ${openSaleCount === 1 ? 'it' : 'them'} first.`;
  }
  return null;
}

/** Returns `deleteOrganization(organization)`, which resolves to whether it was deleted. */
export function useDeleteOrganization() {
  const { database } = useAccount();
  const deleteWithUndo = useDeleteRecord('organizations');

  return async function deleteOrganization(organization) {
    try {
      const counts = await countDependents(database, organization.id);
      const refusal = describeRefusal(organization, counts);
      if (refusal) {
        showToast({ message: refusal, tone: 'warning' });
        return false;
      }
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    return deleteWithUndo(organization, `${organization.name} deleted`);
  };
}
