import { syncMigration } from './001-sync';
import { relationsMigration } from './002-relations';
import { salesMigration } from './003-sales';
import { documentsMigration } from './004-documents';
import { socialMigration } from './005-social';
import { mailMigration } from './006-mail';
import { favoursMigration } from './007-favours';
import { externalLinksMigration } from './008-externalLinks';
import { officeMigration } from './009-office';
import { campaignsMigration } from './010-campaigns';
import { networkMigration } from './011-network';
import { privacyMigration } from './012-privacy';
import { duplicatesMigration } from './013-duplicates';

/**
 * Each migration is a list of statements. A database's user_version is the number of migrations
 * that it has, so new ones go at the end and released ones never change.
 */
export const migrations = [
  syncMigration,
  relationsMigration,
  salesMigration,
  documentsMigration,
  socialMigration,
  mailMigration,
  favoursMigration,
  externalLinksMigration,
  officeMigration,
  campaignsMigration,
  networkMigration,
  privacyMigration,
  duplicatesMigration,
];
