import { useNavigation } from '@react-navigation/native';

import { ActionSheet, ConfirmSheet, useDisclosure } from '../../../design-system';
import { formatDateTime, joinParts } from '../../../utils/format';
import { describeMemberOutcome } from '../statuses';

/** `actions` is the result of useMemberActions. */
export function MemberMenu({ campaign, member, actions, visible, onClose }) {
  const navigation = useNavigation();
  const resendConfirmation = useDisclosure();
  const canResend = actions.canChange && member.status === 'failed' && campaign.status === 'active';

  function resendMail() {
    resendConfirmation.close();
    actions.resendMail(member);
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        title={member.name}
        subtitle={joinParts(
          member.email,
          member.sentAt && formatDateTime(member.sentAt),
          describeMemberOutcome(member),
        )}
        onClose={onClose}
        actions={[
          {
            label: 'Open contact',
            icon: 'account-outline',
            onPress: () => navigation.push('ContactDetail', { id: member.contactId }),
          },
          campaign.templateId && {
            label: 'Preview their e-mail',
            icon: 'email-open-outline',
            onPress: () =>
              navigation.navigate('CampaignPreview', {
                id: campaign.id,
                contactId: member.contactId,
              }),
          },
          canResend && {
            label: 'Send again',
            description: 'To the address that the contact has now',
            icon: 'email-sync-outline',
            onPress:
              member.statusReason === 'delivery_unknown' ? resendConfirmation.open : resendMail,
          },
          ...Object.values(actions.listChanges(member)),
        ]}
      />
      <ConfirmSheet
        visible={resendConfirmation.isOpen}
        title="Send it again?"
        message={`The connection broke while sending, so ${member.name} may already have this e-mail.`}
        confirmLabel="Send again"
        onConfirm={resendMail}
        onClose={resendConfirmation.close}
      />
    </>
  );
}
