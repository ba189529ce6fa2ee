import { DuplicatesRow } from './components/DuplicatesRow';
import { DuplicateWarning } from './components/DuplicateWarning';
import { MergeMenuAction } from './components/MergeMenuAction';
import { DuplicatesScreen } from './screens/DuplicatesScreen';
import { MergeScreen } from './screens/MergeScreen';

const distinctPairsEntity = {
  name: 'distinct-pairs',
  noun: 'pair',
  icon: 'not-equal-variant',
  getTitle: () => 'Not a duplicate',
  fields: {},
};

export const duplicatesFeature = {
  entities: [distinctPairsEntity],
  screens: { Duplicates: DuplicatesScreen, Merge: MergeScreen },
  moreRows: [{ key: 'duplicates', order: 86, group: 'insight', Component: DuplicatesRow }],
  contactMenuActions: [{ key: 'merge', order: 80, Component: MergeMenuAction }],
  organizationMenuActions: [{ key: 'merge', order: 80, Component: MergeMenuAction }],
  relationFormNotices: [{ key: 'duplicates', order: 10, Component: DuplicateWarning }],
};
