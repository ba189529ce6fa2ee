import { formatCount } from '../../utils/format';
import { QueriesRow } from './components/QueriesRow';
import { QueriesScreen } from './screens/QueriesScreen';
import { QueryEditorScreen } from './screens/QueryEditorScreen';
import { QueryResultsScreen } from './screens/QueryResultsScreen';

export { FIELDS_BY_ENTITY } from './catalogue';
export { useQueryCount } from './queries';
export { useChoiceOptions } from './useChoiceOptions';
export { useSelectionOptions } from './useSelectionOptions';

const queriesEntity = {
  name: 'queries',
  noun: 'query',
  icon: 'filter-outline',
  editorRoute: 'QueryEditor',
  getTitle: (record) => record.name,
  defaults: { criteria: [], shared: false },
  fields: {
    name: { label: 'Name' },
    criteria: {
      label: 'Conditions',
      format: (criteria) => formatCount(criteria.length, 'condition'),
    },
    shared: { label: 'Shared' },
    ownerId: { label: 'Owner', entity: 'users' },
  },
};

export const queriesFeature = {
  entities: [queriesEntity],
  screens: {
    Queries: QueriesScreen,
    QueryEditor: QueryEditorScreen,
    QueryResults: QueryResultsScreen,
  },
  links: { Queries: 'queries', QueryResults: 'queries/:id' },
  moreRows: [{ key: 'queries', order: 50, group: 'marketing', Component: QueriesRow }],
};
