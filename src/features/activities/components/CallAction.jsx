import { ActionSheet, QuickAction, useDisclosure } from '../../../design-system';

/** Calls a contact or an organization, and asks which number when it has two. */
export function CallAction({ relation, onCall }) {
  const sheet = useDisclosure();
  const numbers = [
    { label: 'Mobile', icon: 'cellphone', phoneNumber: relation.mobilePhone },
    { label: 'Phone', icon: 'phone-outline', phoneNumber: relation.phone },
  ].filter(({ phoneNumber }) => phoneNumber);

  if (numbers.length === 0) {
    return null;
  }
  return (
    <>
      <QuickAction
        icon="phone-outline"
        label="Call"
        onPress={numbers.length > 1 ? sheet.open : () => onCall(numbers[0].phoneNumber)}
      />
      <ActionSheet
        visible={sheet.isOpen}
        onClose={sheet.close}
        title="Call"
        actions={numbers.map(({ label, icon, phoneNumber }) => ({
          label: phoneNumber,
          description: label,
          icon,
          onPress: () => onCall(phoneNumber),
        }))}
      />
    </>
  );
}
