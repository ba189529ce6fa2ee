import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { showErrorToast } from '../../../../components';
import { Button, Inline, ScreenFooter, showToast, useDisclosure } from '../../../../design-system';
import { useRecordWriter } from '../../../../sync';
import { buildAcceptAction, buildMarkSentAction } from '../../rules/proposals';
import { WonSheet } from '../ClosingSheets';
import { MarkSentSheet } from './MarkSentSheet';

/** The next steps of a draft or a sent version, for a user who may edit its open sale. */
export function ProposalFooter({ proposal, versions, sale, pdf }) {
  const navigation = useNavigation();
  const { runAction } = useRecordWriter();
  const sheet = useDisclosure();
  const draft = versions.find((version) => version.status === 'draft');

  function queueAction(action, message) {
    sheet.close();
    runAction(action).then(() => showToast({ message }), showErrorToast);
  }

  function markSent(dates) {
    const now = new Date().toISOString();
    queueAction(
      buildMarkSentAction({ draft: proposal, versions, sale, now, ...dates }),
      'Marked as sent',
    );
  }

  function acceptProposal({ closedAt }) {
    const now = new Date().toISOString();
    queueAction(buildAcceptAction({ proposal, sale, now, closedAt }), 'Accepted. The sale is won.');
  }

  if (proposal.status === 'draft') {
    return (
      <ScreenFooter>
        <Inline>
          <Button
            title="Mark as sent"
            variant="secondary"
            onPress={sheet.open}
            style={styles.button}
          />
          <Button
            title="Send by e-mail"
            disabled={!pdf.canMail}
            loading={pdf.busyAction === 'mail'}
            onPress={() => pdf.runAction('mail')}
            style={styles.button}
          />
        </Inline>
        {sheet.isOpen ? (
          <MarkSentSheet draft={proposal} onConfirm={markSent} onClose={sheet.close} />
        ) : null}
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Inline>
        <Button
          title={draft ? 'Edit the draft' : 'New version'}
          variant="secondary"
          onPress={() =>
            navigation.navigate('ProposalEditor', draft ? { id: draft.id } : { saleId: sale.id })
          }
          style={styles.button}
        />
        <Button title="Accepted" icon="trophy-outline" onPress={sheet.open} style={styles.button} />
      </Inline>
      {sheet.isOpen ? (
        <WonSheet
          title="Proposal accepted"
          sale={{ ...sale, amount: proposal.subtotal, currency: proposal.currency }}
          onConfirm={acceptProposal}
          onClose={sheet.close}
        />
      ) : null}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: 8 } });
