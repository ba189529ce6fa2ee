import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '../../../components';
import { showToast } from '../../../design-system';
import { useAccount, useRecordWriter } from '../../../sync';
import { selectCurrentEmploymentId, selectEmployerId } from './queries';

/** Returns what the user can do with `suggestion`, offline too. Each function shows its own error. */
export function useSuggestionActions(suggestion, { onUnknownEmployer }) {
  const navigation = useNavigation();
  const { database } = useAccount();
  const { createRecord, updateRecord } = useRecordWriter();
  const { id, contactId, company, position } = suggestion;

  async function openJobChange(organizationId) {
    const employmentId = await selectCurrentEmploymentId(database, contactId, organizationId);
    // A new role at the same employer ends the old role there, and keeps the e-mail address.
    const newRoleValues = employmentId && {
      endedEmploymentId: employmentId,
      moveEmailToOther: false,
    };
    navigation.navigate('ChangeJob', {
      contactId,
      suggestionId: id,
      initialValues: { organizationId, roleTitle: position, ...newRoleValues },
    });
  }

  async function acceptSuggestion() {
    const organizationId = await selectEmployerId(database, suggestion);
    return organizationId ? openJobChange(organizationId) : onUnknownEmployer();
  }

  async function acceptWithNewEmployer() {
    const organization = await createRecord('organizations', { name: company });
    await openJobChange(organization.id);
  }

  async function dismissSuggestion() {
    const dismissed = await updateRecord('job-suggestions', suggestion, { status: 'dismissed' });
    showToast({
      message: 'Job change dismissed',
      onUndo: () =>
        updateRecord('job-suggestions', dismissed, { status: 'open' }).catch(showErrorToast),
    });
  }

  return {
    accept: () => acceptSuggestion().catch(showErrorToast),
    acceptWithNewEmployer: () => acceptWithNewEmployer().catch(showErrorToast),
    acceptWithEmployer: (organization) => openJobChange(organization.id).catch(showErrorToast),
    dismiss: () => dismissSuggestion().catch(showErrorToast),
  };
}
