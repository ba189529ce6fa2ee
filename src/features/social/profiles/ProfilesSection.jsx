import { useNavigation } from '@react-navigation/native';

import {
  ActionSheet,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  useDisclosure,
} from '../../../design-system';
import { getRelation } from '../relations';
import { FindSheet } from './FindSheet';
import { formatLink, NETWORKS } from './networks';
import { NetworkTile } from './NetworkTile';
import { listProfiles } from './socialUrls';
import { canMessage, useProfileActions } from './useProfileActions';

export function ProfilesSection(props) {
  const navigation = useNavigation();
  const findSheet = useDisclosure();
  const relation = getRelation(props);
  const profiles = listProfiles(relation.record.socialUrls);

  function openEditor(profileKey) {
    navigation.navigate('ProfileEditor', {
      entity: relation.entity,
      id: relation.record.id,
      profileKey,
    });
  }

  return (
    <Section
      title="Social profiles"
      actionLabel="Add"
      actionAccessibilityLabel="Add a profile"
      onAction={() => openEditor()}
    >
      <RowGroup>
        {profiles.map((profile) => (
          <ProfileRow
            key={profile.key}
            relation={relation}
            profile={profile}
            onEdit={() => openEditor(profile.key)}
          />
        ))}
        <ListRow
          icon="magnify"
          tone="primary"
          title="Find on…"
          subtitle={profiles.length === 0 ? 'LinkedIn, X, Instagram and others' : undefined}
          showChevron
          onPress={findSheet.open}
        />
      </RowGroup>
      <FindSheet relation={relation} visible={findSheet.isOpen} onClose={findSheet.close} />
    </Section>
  );
}

function ProfileRow({ relation, profile, onEdit }) {
  const menu = useDisclosure();
  const { openProfile, startMessage, copyProfile, removeWithUndo } = useProfileActions(relation);
  const { label } = NETWORKS[profile.network];

  return (
    <>
      <ListRow
        leading={<NetworkTile network={profile.network} />}
        title={formatLink(profile)}
        subtitle={label}
        onPress={() => openProfile(profile)}
        action={
          <>
            {canMessage(profile) ? (
              <IconButton
                variant="plain"
                color="primary"
                icon="message-text-outline"
                label={`Message on ${label}`}
                onPress={() => startMessage(profile)}
              />
            ) : null}
            <IconButton
              variant="plain"
              icon="dots-vertical"
              label={`Actions for ${label}`}
              onPress={menu.open}
            />
          </>
        }
      />
      <ActionSheet
        visible={menu.isOpen}
        title={label}
        subtitle={formatLink(profile)}
        onClose={menu.close}
        actions={[
          { label: 'Copy link', icon: 'content-copy', onPress: () => copyProfile(profile) },
          { label: 'Edit', icon: 'pencil-outline', onPress: onEdit },
          {
            label: 'Remove',
            icon: 'trash-can-outline',
            destructive: true,
            onPress: () => removeWithUndo(profile),
          },
        ]}
      />
    </>
  );
}
