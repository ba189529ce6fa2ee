import { showErrorToast } from '../../../components';
import { Banner, RowGroup, SwitchRow } from '../../../design-system';
import { useCurrentUser, useRecordWriter, useWorkspace } from '../../../sync';

/** The workspace's switch for an admin. Others see a banner while it is off. */
export function FeedsSwitch() {
  const user = useCurrentUser();
  const workspace = useWorkspace();
  const { updateRecord } = useRecordWriter();

  if (!workspace) {
    return null;
  }
  if (user.role !== 'admin') {
    return workspace.feedsEnabled ? null : (
      <Banner
        icon="rss-off"
        message="News and posts are switched off. An administrator can switch them on."
      />
    );
  }
  return (
    <RowGroup>
      <SwitchRow
        title="Fetch news and posts"
        subtitle="Your server then contacts the sites that your team follows, and they see its address."
        subtitleLines={4}
        value={Boolean(workspace.feedsEnabled)}
        onValueChange={(feedsEnabled) =>
          updateRecord('workspaces', workspace, { feedsEnabled }).catch(showErrorToast)
        }
      />
    </RowGroup>
  );
}
