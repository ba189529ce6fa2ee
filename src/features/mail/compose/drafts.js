import { useCallback } from 'react';

import { readLocalValue, selectRecords } from '../../../database';
import { defineLocalQuery, useAccount, useLocalValue } from '../../../sync';

const STORAGE_KEY = 'mailDrafts';

// Each write reads the stored drafts first, so writes must not overlap.
let lastWrite = Promise.resolve();

export async function readDraft(database, id) {
  return (await readLocalValue(database, STORAGE_KEY))?.[id] ?? null;
}

/** Returns `storeDraft(id, draft)`, which keeps a draft on this phone; null removes it. */
export function useDraftStore() {
  const { database } = useAccount();
  const { setValue } = useLocalValue(STORAGE_KEY);

  return useCallback(
    (id, draft) => {
      async function writeDraft() {
        const drafts = { ...(await readLocalValue(database, STORAGE_KEY)) };
        delete drafts[id];
        await setValue(
          draft ? { ...drafts, [id]: { ...draft, savedAt: new Date().toISOString() } } : drafts,
        );
      }
      lastWrite = lastWrite.then(writeDraft, writeDraft);
      return lastWrite;
    },
    [database, setValue],
  );
}

const useUnsentMails = defineLocalQuery({
  entities: ['outgoing-mails'],
  run: (database) =>
    selectRecords(database, `SELECT data FROM outgoing_mails WHERE status <> 'sent'`),
});

/**
 * Lists this phone's drafts and the mail that the server has not sent, newest first. Only the
 * latter has a `status`.
 */
export function useDraftList() {
  const { value: draftsById, isLoading } = useLocalValue(STORAGE_KEY);
  const query = useUnsentMails();
  const unsentMails = (query.data ?? [])
    .filter((mail) => !draftsById?.[mail.id])
    .map((mail) => ({ ...mail, savedAt: mail.createdAt }));
  const drafts = [...Object.values(draftsById ?? {}), ...unsentMails];
  drafts.sort((left, right) => (left.savedAt < right.savedAt ? 1 : -1));
  return { drafts, query: { ...query, isLoading: isLoading || query.isLoading } };
}
