import { useNavigation } from '@react-navigation/native';

import { showErrorToast, useDeleteRecord } from '../../../../components';
import { ActionSheet, IconButton, useDisclosure } from '../../../../design-system';
import { useRecordWriter } from '../../../../sync';
import { useHistoryAction } from '../../../history';
import { buildAmountChange, formatProposalTitle } from '../../rules/proposals';
import { isOpenStage } from '../../rules/stages';

/** The buttons in the header of a proposal, and their menu. */
export function ProposalActions({ proposal, versions, sale, pdf, isEditor }) {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const { updateRecord } = useRecordWriter();
  const deleteWithUndo = useDeleteRecord('proposals');
  const historyAction = useHistoryAction('proposals', proposal.id);
  const isOwnDraft = isEditor && proposal.status === 'draft';

  async function deleteDraft() {
    const sentVersion = versions.find((version) => version.status === 'sent');
    if (sentVersion && isOpenStage(sale.stage)) {
      await updateRecord('sales', sale, buildAmountChange(sentVersion)).catch(showErrorToast);
    }
    if (await deleteWithUndo(proposal, 'Draft deleted')) {
      navigation.goBack();
    }
  }

  return (
    <>
      {isOwnDraft && isOpenStage(sale.stage) ? (
        <IconButton
          icon="pencil-outline"
          label="Edit"
          onPress={() => navigation.navigate('ProposalEditor', { id: proposal.id })}
        />
      ) : null}
      <IconButton icon="dots-horizontal" label="More actions" onPress={menu.open} />
      <ActionSheet
        title={formatProposalTitle(proposal)}
        visible={menu.isOpen}
        onClose={menu.close}
        actions={[
          isEditor &&
            !isOwnDraft && {
              label: 'Send by e-mail',
              icon: 'email-outline',
              disabled: !pdf.canMail,
              onPress: () => pdf.runAction('mail'),
            },
          {
            label: 'Open the sale',
            icon: 'chart-timeline-variant',
            onPress: () => navigation.popTo('SaleDetail', { id: sale.id }),
          },
          historyAction,
          isOwnDraft && {
            label: 'Delete draft',
            icon: 'trash-can-outline',
            destructive: true,
            onPress: deleteDraft,
          },
        ]}
      />
    </>
  );
}
