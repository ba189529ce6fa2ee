import { TrashMenuRow } from './components/TrashMenuRow';
import { TrashScreen } from './screens/TrashScreen';

export { describeRestriction } from './describeItem';
export { useTrashItem } from './queries';
export { canRestoreItem, useRestoreItem } from './restore';

export const trashFeature = {
  screens: { Trash: TrashScreen },
  links: { Trash: 'trash' },
  moreRows: [{ key: 'trash', order: 88, group: 'insight', Component: TrashMenuRow }],
};
