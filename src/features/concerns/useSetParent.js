import { showErrorToast } from '../../components';
import { selectRecord } from '../../database';
import { showToast } from '../../design-system';
import { useAccount, useRecordWriter } from '../../sync';
import { selectAncestorIds } from './queries';

/**
 * Returns `setParent(child, parent)`, where a null `parent` detaches. It refuses a cycle that this
 * phone can see; the server refuses the others.
 */
export function useSetParent() {
  const { database } = useAccount();
  const writer = useRecordWriter();

  async function writeParentId(childId, parentId) {
    const organization = await selectRecord(database, 'organizations', childId);
    await writer.updateRecord('organizations', organization, { parentId });
  }

  async function setParent(child, parent) {
    if (parent && (await selectAncestorIds(database, parent.id)).includes(child.id)) {
      showToast({
        tone: 'danger',
        message: `${child.name} can’t be placed under ${parent.name}, which is already part of it.`,
      });
      return;
    }
    await writeParentId(child.id, parent?.id ?? null);
    showToast({
      message: parent ? `${child.name} is now part of ${parent.name}` : `${child.name} detached`,
      onUndo: () => writeParentId(child.id, child.parentId ?? null).catch(showErrorToast),
    });
  }

  return (child, parent) => setParent(child, parent).catch(showErrorToast);
}
