import { MailComposeScreen } from './compose/MailComposeScreen';
import { MailDraftsScreen } from './compose/MailDraftsScreen';
import { mailEntities } from './entities';
import { isMailFile, MailImportScreen } from './list/MailImportScreen';
import { MailScreen } from './list/MailScreen';
import { MailSearchSection } from './list/SearchResults';
import { BounceSection } from './records/BounceSection';
import { ContactMailingsScreen } from './records/ContactMailingsScreen';
import {
  ArchiveMailboxRow,
  EmailQuickAction,
  MailRow,
  MailSettingsRow,
  RecentMailSection,
  WriteMailAction,
} from './records/extensions';
import { LetterEditorScreen } from './records/LetterEditorScreen';
import { MailLinksScreen } from './records/MailLinksScreen';
import { ContactMailTab, OrganizationMailTab, SaleMailTab } from './records/MailTab';
import { MailReviewScreen } from './review/MailReviewScreen';
import { MailboxEditorScreen } from './settings/MailboxEditorScreen';
import { MailSettingsScreen } from './settings/MailSettingsScreen';
import { MailSignatureScreen } from './settings/MailSignatureScreen';
import { MailMessageScreen } from './thread/MailMessageScreen';
import { MailThreadScreen } from './thread/MailThreadScreen';

export { buildPersonalMailSelection, selectMailByIds } from './queries';
export { TimelineMailRow } from './records/TimelineMailRow';

const TAB = { key: 'mail', title: 'Mail', order: 30 };
const quickActions = [{ key: 'email', order: 20, Component: EmailQuickAction }];

export const mailFeature = {
  entities: mailEntities,
  screens: {
    Mail: MailScreen,
    MailThread: MailThreadScreen,
    MailMessage: MailMessageScreen,
    MailCompose: MailComposeScreen,
    MailDrafts: MailDraftsScreen,
    MailReview: MailReviewScreen,
    MailImport: MailImportScreen,
    MailLinks: MailLinksScreen,
    LetterEditor: LetterEditorScreen,
    ContactMailings: ContactMailingsScreen,
    MailSettings: MailSettingsScreen,
    MailboxEditor: MailboxEditorScreen,
    MailSignature: MailSignatureScreen,
  },
  links: { Mail: 'mail', MailThread: 'correspondence/:id' },
  moreRows: [{ key: 'mail', order: 10, group: 'library', Component: MailRow }],
  settingsRows: [{ key: 'mail', order: 20, Component: MailSettingsRow }],
  adminRows: [{ key: 'archiveMailbox', order: 50, Component: ArchiveMailboxRow }],
  createActions: [{ key: 'mail', order: 40, Component: WriteMailAction }],
  saleMenuActions: [{ key: 'mail', order: 10, Component: WriteMailAction }],
  contactQuickActions: quickActions,
  organizationQuickActions: quickActions,
  contactTabs: [{ ...TAB, Component: ContactMailTab }],
  organizationTabs: [{ ...TAB, Component: OrganizationMailTab }],
  saleTabs: [{ ...TAB, Component: SaleMailTab }],
  contactInfoSections: [{ key: 'bounce', order: 5, Component: BounceSection }],
  searchSections: [{ key: 'mail', order: 40, Component: MailSearchSection }],
  briefSections: [{ key: 'mail', order: 40, Component: RecentMailSection }],
  incomingShareHandlers: [
    {
      key: 'mail',
      order: 10,
      getRoute: ({ type, file }) =>
        type === 'file' && isMailFile(file) ? { name: 'MailImport', params: { file } } : null,
    },
  ],
  notificationKinds: [
    {
      key: 'mail_reply',
      order: 40,
      title: 'Replies',
      description: 'Someone answers your e-mail',
      icon: 'reply-outline',
      tone: 'primary',
    },
    {
      key: 'mail_bounce',
      order: 41,
      title: 'Bounced addresses',
      description: 'A contact’s address no longer works',
      icon: 'email-alert-outline',
      tone: 'warning',
    },
    {
      key: 'mail_failed',
      order: 42,
      title: 'Unsent e-mail',
      description: 'The mail server refused your e-mail',
      icon: 'email-remove-outline',
      tone: 'danger',
    },
  ],
  notificationRoutes: [
    { key: 'correspondence', route: 'MailThread' },
    { key: 'outgoing-mails', route: 'MailDrafts' },
  ],
};
