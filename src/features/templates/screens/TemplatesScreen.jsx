import { useState } from 'react';

import { OfflineBanner, PagedList, UnsyncedMarker } from '../../../components';
import {
  Badge,
  createThemedStyles,
  EmptyState,
  FloatingButton,
  Header,
  Inline,
  ListRow,
  Screen,
  SegmentedControl,
  Stack,
} from '../../../design-system';
import { useCurrentUser } from '../../../sync';
import { useTemplates } from '../queries';
import { canEditTemplate, summarizeTemplate, TEMPLATE_KINDS } from '../rules';

const KIND_OPTIONS = Object.entries(TEMPLATE_KINDS).map(([value, { label }]) => ({ value, label }));

/** Route parameter: the `kind` to show first. */
export function TemplatesScreen({ navigation, route }) {
  const user = useCurrentUser();
  const styles = useStyles();
  const [kind, setKind] = useState(route.params?.kind ?? 'email');
  const query = useTemplates(kind);
  const { noun, icon, tone, purpose } = TEMPLATE_KINDS[kind];
  const addTemplate = () => navigation.navigate('TemplateEditor', { kind });

  function openTemplate(template) {
    if (canEditTemplate(user, template)) {
      navigation.navigate('TemplateEditor', { id: template.id });
    } else {
      navigation.navigate('TemplatePreview', { template, offersCopy: true });
    }
  }

  function renderRow(template) {
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={template.name}
        subtitle={summarizeTemplate(template)}
        trailing={
          <Inline gap="xs">
            <UnsyncedMarker id={template.id} />
            {template.shared ? null : <Badge label="Only me" icon="lock-outline" tone="neutral" />}
          </Inline>
        }
        onPress={() => openTemplate(template)}
      />
    );
  }

  return (
    <Screen>
      <Header title="Templates" />
      <Stack gap="sm" inset style={styles.controls}>
        <OfflineBanner />
        <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </Stack>
      <PagedList
        query={query}
        entity="templates"
        resetKey={kind}
        hasFloatingButton
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={icon}
            title={`No ${noun}s yet`}
            message={purpose}
            actionLabel="New template"
            actionIcon="plus"
            onAction={addTemplate}
          />
        }
      />
      {query.data?.length > 0 ? (
        <FloatingButton label="New template" onPress={addTemplate} />
      ) : null}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { paddingBottom: spacing.sm },
}));
