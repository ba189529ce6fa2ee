import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorToast } from '../../components';
import { showToast } from '../../design-system';
import {
  invalidateServerQueries,
  useAccount,
  useApiClient,
  useCurrentUser,
  useIsOnline,
  useIsReadOnly,
  useRecordSyncStatus,
} from '../../sync';
import { MEMBERS_ENTITY } from './queries';
import { canEditMembers } from './statuses';

const CAMPAIGN_ROLES = ['admin', 'manager', 'marketing'];

export function useCanRunCampaigns() {
  const user = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  return !isReadOnly && CAMPAIGN_ROLES.includes(user.role);
}

/** An action on the server needs a connection, and the campaign's edits to have arrived there. */
export function useIsCampaignSynced(campaignId) {
  const isOnline = useIsOnline();
  const syncStatus = useRecordSyncStatus(campaignId);
  return isOnline && syncStatus === null;
}

/**
 * Returns `sendRequest(campaignId, {method, path, body})` for the routes below a campaign that
 * answer with it. It stores that campaign and resolves to it, or throws.
 */
export function useCampaignRequest() {
  const apiClient = useApiClient();
  const account = useAccount();
  const dispatch = useDispatch();

  return async function sendRequest(campaignId, { method = 'post', path, body }) {
    const campaign = await apiClient[method](`/campaigns/${campaignId}/${path}`, body);
    await account.storeRecords('campaigns', [campaign]);
    dispatch(invalidateServerQueries([MEMBERS_ENTITY]));
    return campaign;
  };
}

/**
 * Returns `runAction(request, toast)`, which shows the optional `toast` on success and the error
 * otherwise, and the path of the request that is under way.
 */
export function useCampaignAction(campaignId) {
  const sendRequest = useCampaignRequest();
  const [runningPath, setRunningPath] = useState(null);

  async function runAction(request, toast) {
    setRunningPath(request.path);
    try {
      await sendRequest(campaignId, request);
      if (toast) {
        showToast(toast);
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      setRunningPath(null);
    }
  }

  return { runAction, runningPath };
}

/** Runs the query of a campaign that has not been launched, so that its counts are today's. */
export function useMemberRefresh(campaign) {
  const canRun = useCanRunCampaigns();
  const isSynced = useIsCampaignSynced(campaign.id);
  const { runAction, runningPath } = useCampaignAction(campaign.id);
  const shouldRefresh = canRun && isSynced && canEditMembers(campaign);
  const refreshMembers = useEffectEvent(() => runAction({ path: 'refresh-members' }));

  useEffect(() => {
    if (shouldRefresh) {
      refreshMembers();
    }
  }, [shouldRefresh]);

  return { isRefreshing: runningPath !== null };
}
