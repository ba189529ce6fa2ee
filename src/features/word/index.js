import {
  ContactMergeAction,
  OrganizationMergeAction,
  QueryMergeAction,
  SaleMergeAction,
  SelectionMergeAction,
  WordTemplatesRow,
} from './components/entryPoints';
import { WordFieldsScreen } from './screens/WordFieldsScreen';
import { WordMergeScreen } from './screens/WordMergeScreen';
import { WordTemplateEditorScreen } from './screens/WordTemplateEditorScreen';
import { WordTemplatesScreen } from './screens/WordTemplatesScreen';

export { WordTemplatesRow };

const wordTemplatesEntity = {
  name: 'word-templates',
  noun: 'Word template',
  icon: 'file-word-outline',
  editorRoute: 'WordTemplateEditor',
  getTitle: (record) => record.name,
  fields: {
    name: { label: 'Name' },
    shared: { label: 'Shared' },
    mapping: { label: 'Matched fields', format: (mapping) => Object.keys(mapping).join(', ') },
  },
};

export const wordFeature = {
  entities: [wordTemplatesEntity],
  screens: {
    WordTemplates: WordTemplatesScreen,
    WordTemplateEditor: WordTemplateEditorScreen,
    WordFields: WordFieldsScreen,
    WordMerge: WordMergeScreen,
  },
  links: { WordTemplates: 'word-templates' },
  moreRows: [{ key: 'word', order: 75, group: 'marketing', Component: WordTemplatesRow }],
  contactMenuActions: [{ key: 'word', order: 40, Component: ContactMergeAction }],
  organizationMenuActions: [{ key: 'word', order: 40, Component: OrganizationMergeAction }],
  saleMenuActions: [{ key: 'word', order: 40, Component: SaleMergeAction }],
  selectionActions: [{ key: 'word', order: 30, Component: SelectionMergeAction }],
  queryActions: [{ key: 'word', order: 30, Component: QueryMergeAction }],
};
