import { useNavigation } from '@react-navigation/native';

import { canDeleteRecord, showErrorToast, useDeleteRecord } from '../../../components';
import { ActionSheet, showToast } from '../../../design-system';
import { useCurrentUser, useRecordWriter } from '../../../sync';
import { useExport } from '../../exports';
import { useHistoryAction } from '../../history';
import { useCanRunCampaigns } from '../hooks';
import { isMailingRunning } from '../statuses';

export function CampaignMenu({ campaign, visible, onClose }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const canRun = useCanRunCampaigns();
  const writer = useRecordWriter();
  const deleteWithUndo = useDeleteRecord('campaigns');
  const openExport = useExport();
  const historyAction = useHistoryAction('campaigns', campaign.id);
  const { id, name, description, status, queryId, templateId } = campaign;
  const mailingNote = isMailingRunning(campaign) ? 'This also stops the mailing' : undefined;

  function setStatus(newStatus, message) {
    writer
      .updateRecord('campaigns', campaign, { status: newStatus })
      .then(() => showToast({ message }), showErrorToast);
  }

  async function deleteCampaign() {
    if (await deleteWithUndo(campaign, 'Campaign deleted')) {
      navigation.goBack();
    }
  }

  const changes = [
    {
      label: 'Duplicate',
      description: 'A new draft with the same query and template',
      icon: 'content-copy',
      onPress: () =>
        navigation.navigate('CampaignEditor', {
          initialValues: { name, description, queryId, templateId },
        }),
    },
    status === 'draft' && {
      label: 'Start without e-mail',
      description: 'Record responses to calls, visits or letters',
      icon: 'play-outline',
      onPress: () => setStatus('active', 'Campaign started'),
    },
    status === 'active' && {
      label: 'Close campaign',
      description: mailingNote,
      icon: 'archive-outline',
      onPress: () => setStatus('closed', 'Campaign closed'),
    },
    status === 'closed' && {
      label: 'Reopen campaign',
      icon: 'archive-arrow-up-outline',
      onPress: () => setStatus('active', 'Campaign reopened'),
    },
    canDeleteRecord(user, campaign) && {
      label: 'Delete campaign',
      description: mailingNote,
      icon: 'trash-can-outline',
      destructive: true,
      onPress: deleteCampaign,
    },
  ];
  const exportAction = {
    label: 'Export members',
    description: 'With their results, to Excel or CSV',
    icon: 'tray-arrow-up',
    onPress: () => openExport({ name, path: `/campaigns/${id}/export` }),
  };

  return (
    <ActionSheet
      visible={visible}
      title={name}
      actions={[exportAction, historyAction, ...(canRun ? changes : [])]}
      onClose={onClose}
    />
  );
}
