import { OfflineBanner, WorkspaceLogo } from '../../../components';
import {
  Header,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  SkeletonList,
} from '../../../design-system';
import { useExtensions } from '../../../extensions';
import { useWorkspace } from '../../../sync';
import { joinParts } from '../../../utils/format';

export function AdminScreen({ navigation }) {
  const workspace = useWorkspace();
  const rows = useExtensions('adminRows');

  return (
    <Screen>
      <Header title="Admin" />
      <ScreenScrollView>
        <OfflineBanner />
        {workspace ? (
          <RowGroup>
            <ListRow
              leading={<WorkspaceLogo workspace={workspace} size={52} />}
              title={workspace.name}
              subtitle={joinParts(workspace.city, workspace.currency)}
              detail="Company details and logo"
              showChevron
              onPress={() => navigation.navigate('WorkspaceEditor', { id: workspace.id })}
            />
          </RowGroup>
        ) : (
          <SkeletonList rowCount={1} />
        )}
        <Section title="Manage">
          <RowGroup>
            {rows.map(({ key, Component }) => (
              <Component key={key} />
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
