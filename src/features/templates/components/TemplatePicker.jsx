import { useNavigation } from '@react-navigation/native';

import { ActionRow, ActionSheet } from '../../../design-system';
import { useTemplates } from '../queries';
import { summarizeTemplate, TEMPLATE_KINDS } from '../rules';

/** A sheet with the templates of one `kind`. `onSelect` receives the chosen template. */
export function TemplatePicker({ visible, kind, onSelect, onClose }) {
  const navigation = useNavigation();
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
          onPress: () => navigation.navigate('TemplateEditor', { kind }),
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
