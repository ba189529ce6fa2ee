import { useCreateAndSelect } from '../../../components';
import { ActionRow, ActionSheet } from '../../../design-system';
import { useTemplates } from '../queries';
import { summarizeTemplate, TEMPLATE_KINDS } from '../rules';

/** A sheet with the templates of one `kind`. `onSelect` receives the chosen or new template. */
export function TemplatePicker({ visible, kind, onSelect, onClose }) {
  const openEditor = useCreateAndSelect('templates', onSelect);
  const templates = useTemplates(kind).data ?? [];
  const { icon, tone, purpose } = TEMPLATE_KINDS[kind];

  function selectTemplate(template) {
    onClose();
    onSelect(template);
  }

  return (
    <ActionSheet
      visible={visible}
      title="Use a template"
      subtitle={templates.length === 0 ? purpose : undefined}
      onClose={onClose}
      actions={[
        {
          label: 'New template',
          icon: 'plus',
          tone: 'neutral',
          onPress: () => openEditor('TemplateEditor', { kind }),
        },
      ]}
    >
      {templates.map((template) => (
        <ActionRow
          key={template.id}
          icon={icon}
          tone={tone}
          label={template.name}
          description={summarizeTemplate(template)}
          subtitleLines={1}
          onPress={() => selectTemplate(template)}
        />
      ))}
    </ActionSheet>
  );
}
