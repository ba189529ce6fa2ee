import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { isJobFinished, showErrorToast, useFileActions, useJob } from '../../../../components';
import { showToast } from '../../../../design-system';
import { useAccount, useIsOnline, useRecord, useRecordSyncStatus } from '../../../../sync';
import { useDocumentActions } from '../../../documents';
import { getActivityLinks } from '../../hooks/useSaleActions';

const MAIL_BODY =
  '<p>Dear {{firstName|Sir or Madam}},</p>' +
  '<p>Please find our proposal attached. I’m happy to talk it through with you.</p>';

/**
 * Opens, shares or mails the PDF of a proposal: its stored document when it is frozen, and otherwise
 * the file of a background job. `runAction` takes 'open', 'share' or 'mail'; `busyAction` is the one
 * under way.
 */
export function useProposalPdf(proposal, sale) {
  const navigation = useNavigation();
  const { apiClient, synchronize } = useAccount();
  const { openFile, shareFile } = useFileActions();
  const { openDocument, shareDocument } = useDocumentActions();
  const isOnline = useIsOnline();
  const isSynced = useRecordSyncStatus(proposal.id) === null;
  const isFrozen = proposal.status !== 'draft';
  const storedDocument = useRecord('documents', isFrozen ? proposal.documentId : null).data;
  const [request, setRequest] = useState(null);
  const { job, error } = useJob(request?.jobId);

  function composeMail(documentId) {
    navigation.navigate('MailCompose', {
      ...getActivityLinks(sale),
      subject: `Proposal ${proposal.number}: ${sale.title}`,
      body: MAIL_BODY,
      documentIds: [documentId],
    });
  }

  async function runAction(action) {
    if (request) {
      return;
    }
    setRequest({ action });
    try {
      if (!storedDocument) {
        const path = `/proposals/${proposal.id}/${action === 'mail' ? 'store' : 'render'}`;
        setRequest({ action, jobId: (await apiClient.post(path)).id });
        return;
      }
      if (action === 'mail') {
        composeMail(storedDocument.id);
      } else {
        await (action === 'open' ? openDocument : shareDocument)(storedDocument);
      }
    } catch (requestError) {
      showErrorToast(requestError);
    }
    setRequest(null);
  }

  const finishRequest = useEffectEvent(async () => {
    const { action } = request;
    if (job?.status !== 'done') {
      showToast({ tone: 'danger', message: job?.message || error.message });
    } else if (action === 'mail') {
      // The compose screen reads the new document from the phone's database.
      await synchronize();
      composeMail(job.result.documentId);
    } else {
      await (action === 'open' ? openFile : shareFile)(`/jobs/${job.id}/download-url`);
    }
    setRequest(null);
  });

  const hasEnded = Boolean(request?.jobId) && (isJobFinished(job) || Boolean(error));
  useEffect(() => {
    if (hasEnded) {
      finishRequest();
    }
  }, [hasEnded]);

  const canReachServer = isOnline && isSynced;
  return {
    runAction,
    busyAction: request?.action ?? null,
    canOpen: Boolean(storedDocument) || canReachServer,
    canMail: canReachServer,
  };
}
