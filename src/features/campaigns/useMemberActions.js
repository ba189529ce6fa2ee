import { useCampaignAction, useCanRunCampaigns, useIsCampaignSynced } from './hooks';
import { canEditMembers } from './statuses';

/**
 * Returns `addMember(contactId, name)`, `resendMail(member)`, and `listChanges(member)`, which gives
 * the changes that the user may make to a member by key, each as `{label, icon, tone, onPress}`.
 */
export function useMemberActions(campaign) {
  const canRun = useCanRunCampaigns();
  const isSynced = useIsCampaignSynced(campaign.id);
  const { runAction } = useCampaignAction(campaign.id);
  const canChange = canRun && isSynced;

  function addMember(contactId, name) {
    const body = { entity: 'contact', ids: [contactId] };
    return runAction({ path: 'members', body }, { message: `${name} added` });
  }

  function removeMember({ contactId, name }) {
    return runAction(
      { method: 'delete', path: `members/${contactId}` },
      { message: `${name} removed`, onUndo: () => addMember(contactId, name) },
    );
  }

  function resendMail({ contactId, name }) {
    const message = `The e-mail to ${name} is queued again`;
    return runAction({ path: 'retry', body: { contactId } }, { message });
  }

  function setResponse(member, response, message) {
    const request = { method: 'put', path: `members/${member.contactId}/response` };
    const previousResponse = member.respondedAt ? member.status : 'none';
    return runAction(
      { ...request, body: { response } },
      { message, onUndo: () => runAction({ ...request, body: { response: previousResponse } }) },
    );
  }

  function listChanges(member) {
    const isMailingOpen = campaign.launchedAt && campaign.mailingStatus !== 'finished';
    const isQueued = isMailingOpen && ['pending', 'sending'].includes(member.status);
    const takesResponse = canChange && campaign.status !== 'draft' && !isQueued;
    return {
      responded: takesResponse &&
        member.status !== 'responded' && {
          label: 'Responded',
          icon: 'thumb-up-outline',
          tone: 'success',
          onPress: () => setResponse(member, 'responded', `${member.name} responded`),
        },
      declined: takesResponse &&
        member.status !== 'declined' && {
          label: 'Declined',
          icon: 'thumb-down-outline',
          tone: 'warning',
          onPress: () => setResponse(member, 'declined', `${member.name} declined`),
        },
      clear: takesResponse &&
        member.respondedAt && {
          label: 'No response',
          icon: 'undo-variant',
          tone: 'neutral',
          onPress: () => setResponse(member, 'none', 'Response cleared'),
        },
      remove: canChange &&
        canEditMembers(campaign) && {
          label: 'Remove',
          icon: 'account-minus-outline',
          tone: 'danger',
          onPress: () => removeMember(member),
        },
    };
  }

  return { canChange, addMember, resendMail, listChanges };
}
