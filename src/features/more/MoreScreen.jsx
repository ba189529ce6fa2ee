import { OfflineBanner } from '../../components';
import { LargeHeader, RowGroup, Screen, ScreenScrollView, Section } from '../../design-system';
import { useExtensions } from '../../extensions';
import { ProfileCard } from './ProfileCard';

const GROUPS = [
  { key: 'library', title: 'Library' },
  { key: 'marketing', title: 'Marketing' },
  { key: 'insight', title: 'Reports and data' },
  { key: 'workspace', title: 'Workspace' },
];

export function MoreScreen() {
  const rows = useExtensions('moreRows');
  const groups = GROUPS.map((group) => ({
    ...group,
    rows: rows.filter((row) => (row.group ?? 'library') === group.key),
  })).filter((group) => group.rows.length > 0);

  return (
    <Screen>
      <LargeHeader title="More" />
      <ScreenScrollView>
        <OfflineBanner />
        <ProfileCard />
        {groups.map((group) => (
          <Section key={group.key} title={group.title}>
            <RowGroup>
              {group.rows.map(({ key, Component }) => (
                <Component key={key} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
