import { socialEntities } from './entities';
import { BriefPostsSection, PostsSection } from './feeds/sections';
import { BriefJobChange, ContactJobChange, JobChangesSection } from './jobChanges/sections';
import { KnownBySection } from './knownBy/KnownBySection';
import { TeamSection } from './knownBy/TeamSection';
import { isLinkedInExport } from './linkedin/review';
import { FeedsAdminRow, SocialRow } from './menuRows';
import { CopiedLinkAction } from './profiles/CopiedLinkAction';
import { findLink } from './profiles/parseLink';
import { ProfilesSection } from './profiles/ProfilesSection';
import { SocialQuickAction } from './profiles/SocialQuickAction';
import { AcquaintanceEditorScreen } from './screens/AcquaintanceEditorScreen';
import { FeedEditorScreen } from './screens/FeedEditorScreen';
import { FeedsScreen } from './screens/FeedsScreen';
import { JobChangesScreen } from './screens/JobChangesScreen';
import { LinkedInImportScreen } from './screens/LinkedInImportScreen';
import { ProfileEditorScreen } from './screens/ProfileEditorScreen';
import { RelationPostsScreen } from './screens/RelationPostsScreen';
import { SharedLinkScreen } from './screens/SharedLinkScreen';
import { SocialScreen } from './screens/SocialScreen';

function getShareRoute({ type, file, text }) {
  if (type === 'file') {
    return isLinkedInExport(file) ? { name: 'LinkedInImport', params: { file } } : null;
  }
  const link = findLink(text);
  return link ? { name: 'SharedLink', params: { url: link.url } } : null;
}

const relationSections = [
  { key: 'profiles', order: 25, Component: ProfilesSection },
  { key: 'posts', order: 70, Component: PostsSection },
];

export { NETWORKS } from './profiles/networks';

export const socialFeature = {
  entities: socialEntities,
  screens: {
    Social: SocialScreen,
    ProfileEditor: ProfileEditorScreen,
    SharedLink: SharedLinkScreen,
    AcquaintanceEditor: AcquaintanceEditorScreen,
    LinkedInImport: LinkedInImportScreen,
    JobChanges: JobChangesScreen,
    Feeds: FeedsScreen,
    FeedEditor: FeedEditorScreen,
    RelationPosts: RelationPostsScreen,
  },
  links: { Social: 'social' },
  moreRows: [{ key: 'social', order: 30, group: 'library', Component: SocialRow }],
  adminRows: [{ key: 'feeds', order: 70, Component: FeedsAdminRow }],
  homeSections: [{ key: 'jobChanges', order: 40, Component: JobChangesSection }],
  createActions: [{ key: 'copiedLink', order: 90, Component: CopiedLinkAction }],
  contactQuickActions: [{ key: 'social', order: 50, Component: SocialQuickAction }],
  contactInfoSections: [
    { key: 'jobChange', order: 5, Component: ContactJobChange },
    { key: 'knownBy', order: 30, Component: KnownBySection },
    ...relationSections,
  ],
  organizationInfoSections: [
    { key: 'team', order: 30, Component: TeamSection },
    ...relationSections,
  ],
  briefSections: [
    { key: 'jobChange', order: 5, Component: BriefJobChange },
    { key: 'posts', order: 40, Component: BriefPostsSection },
  ],
  // Before the spreadsheet import, which takes any CSV file.
  incomingShareHandlers: [{ key: 'social', order: 30, getRoute: getShareRoute }],
};
