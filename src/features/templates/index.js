import { convertHtmlToText } from '../../components';
import { TemplatesRow } from './components/TemplatesRow';
import { TemplateEditorScreen } from './screens/TemplateEditorScreen';
import { TemplatePreviewScreen } from './screens/TemplatePreviewScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';

export { TemplatePicker } from './components/TemplatePicker';
export { describeEmptyFields, listTokenNames } from './mergeFields';
export { buildMergeRequest, useTemplates } from './queries';
export { canEditTemplate, canShareTemplates } from './rules';

const templatesEntity = {
  name: 'templates',
  noun: 'template',
  icon: 'file-document-edit-outline',
  editorRoute: 'TemplateEditor',
  getTitle: (template) => template.name,
  defaults: { kind: 'email', subject: '', shared: false },
  fields: {
    name: { label: 'Name' },
    subject: { label: 'Subject' },
    body: {
      label: 'Text',
      format: (body, { kind }) => (kind === 'email' ? convertHtmlToText(body) : body),
    },
    shared: { label: 'Shared with the team' },
  },
};

export const templatesFeature = {
  entities: [templatesEntity],
  screens: {
    Templates: TemplatesScreen,
    TemplateEditor: TemplateEditorScreen,
    TemplatePreview: TemplatePreviewScreen,
  },
  moreRows: [{ key: 'templates', order: 70, group: 'marketing', Component: TemplatesRow }],
};
