import { useNavigation } from '@react-navigation/native';

import { RouteRow } from '../../../components';
import { ActionRow } from '../../../design-system';
import { useCurrentUser } from '../../../sync';

const ICON = 'shield-account-outline';

export function PrivacyRow() {
  return (
    <RouteRow
      icon={ICON}
      tone="primary"
      title="Privacy and data"
      subtitle="Export or erase a person; export everything"
      route="Privacy"
    />
  );
}

export function PersonalDataAction({ contact, onClose }) {
  const navigation = useNavigation();
  if (useCurrentUser().role !== 'admin') {
    return null;
  }
  return (
    <ActionRow
      label="Export or erase personal data"
      icon={ICON}
      onPress={() => {
        onClose();
        navigation.navigate('PersonalData', { id: contact.id });
      }}
    />
  );
}
