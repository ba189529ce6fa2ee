import { useNavigation } from '@react-navigation/native';

import { getContactName } from '../../../components';
import { ActionRow, ActionSheet, QuickAction, useDisclosure } from '../../../design-system';
import { FindSheet } from './FindSheet';
import { formatLink, NETWORKS } from './networks';
import { NetworkTile } from './NetworkTile';
import { parseOnNetwork } from './parseLink';
import { listProfiles } from './socialUrls';
import { useProfileActions } from './useProfileActions';

/** Returns the contact's profiles, and WhatsApp for an international mobile number. */
function listReachableProfiles({ socialUrls, mobilePhone }) {
  const mobileLink = parseOnNetwork('whatsapp', /^(\+|00)/.test(mobilePhone) ? mobilePhone : '');
  return listProfiles({ ...(mobileLink && { whatsapp: mobileLink.url }), ...socialUrls });
}

function describeAction({ label, isChat }) {
  return isChat ? `Message on ${label}` : `Open ${label}`;
}

export function SocialQuickAction({ contact }) {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const findSheet = useDisclosure();
  const relation = { entity: 'contacts', record: contact };
  const { openProfile } = useProfileActions(relation);

  return (
    <>
      <QuickAction icon="at" label="Social" onPress={menu.open} />
      <ActionSheet
        visible={menu.isOpen}
        title={getContactName(contact)}
        onClose={menu.close}
        actions={[
          { label: 'Find on…', icon: 'magnify', onPress: findSheet.open },
          {
            label: 'Add a profile',
            icon: 'plus',
            onPress: () =>
              navigation.navigate('ProfileEditor', { entity: 'contacts', id: contact.id }),
          },
        ]}
      >
        {listReachableProfiles(contact).map((profile) => (
          <ActionRow
            key={profile.key}
            leading={<NetworkTile network={profile.network} />}
            label={describeAction(NETWORKS[profile.network])}
            description={formatLink(profile)}
            onPress={() => {
              menu.close();
              openProfile(profile);
            }}
          />
        ))}
      </ActionSheet>
      <FindSheet relation={relation} visible={findSheet.isOpen} onClose={findSheet.close} />
    </>
  );
}
