import { useRef, useState } from 'react';

import { showErrorToast } from '../../../components';
import { useAccount, useIsOnline } from '../../../sync';
import { describeEmptyFields } from '../../templates';
import { hasTokens, mergeForRecipient } from './loadDraft';

const UNFILLED_WARNING = 'The {{fields}} are filled in for the first recipient when you send.';

/** Returns `insertTemplate(template)`, which puts it above the user's own text and signature. */
export function useTemplateInsertion({ draft, changeDraft }) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const [mergeWarning, setMergeWarning] = useState(null);
  const insertedHtml = useRef('');

  async function insertTemplate({ subject, body }) {
    const merged = isOnline
      ? await mergeForRecipient(account, { subject, body }, draft).catch(showErrorToast)
      : null;
    const text = merged ?? { subject, body };
    changeDraft((current) => ({
      // A reply keeps its subject, by which some mail programs group a thread.
      subject: (!current.parentId && text.subject) || current.subject,
      // An untouched earlier template is replaced, so that the user can try several.
      body: text.body + current.body.replace(insertedHtml.current, '').replace(/^<p><br><\/p>/, ''),
    }));
    insertedHtml.current = text.body;
    setMergeWarning(
      merged ? describeEmptyFields(merged.emptyFields) : hasTokens(text) && UNFILLED_WARNING,
    );
  }

  return { insertTemplate, mergeWarning };
}
