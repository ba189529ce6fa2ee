import { OfflineBanner, RouteRow, WorkspaceLogo } from '../../../components';
import {
  Header,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  SkeletonList,
} from '../../../design-system';
import { useExtensions } from '../../../extensions';
import { useWorkspace } from '../../../sync';
import { joinParts } from '../../../utils/format';

export function AdminScreen() {
  const workspace = useWorkspace();
  const rows = useExtensions('adminRows');

  return (
    <Screen>
      <Header title="Admin" />
      <ScreenScrollView>
        <OfflineBanner />
        {workspace ? (
          <RowGroup>
            <RouteRow
              leading={<WorkspaceLogo workspace={workspace} size={52} />}
              title={workspace.name}
              subtitle={joinParts(workspace.city, workspace.currency)}
              detail="Company details and logo"
              route="WorkspaceEditor"
              params={{ id: workspace.id }}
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
