import { syncMigration } from './001-sync';
import { relationsMigration } from './002-relations';
import { salesMigration } from './003-sales';
import { documentsMigration } from './003-documents';
import { socialMigration } from './004-social';
import { mailMigration } from './004-mail';
import { favoursMigration } from './020-favours';
import { externalLinksMigration } from './021-externalLinks';
import { officeMigration } from './030-office';
import { campaignsMigration } from './050-campaigns';
import { networkMigration } from './022-network';

/**
 * Each migration is a list of statements. A database's user_version is the number of migrations
 * that it has, so new ones go at the end and released ones never change.
 */
export const migrations = [
  // Storage of the sync layer, then one migration per group of entities.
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
];
