import { useNavigation } from '@react-navigation/native';

import {
  canDeleteRecord,
  DetailLayout,
  LabelBadges,
  RecordFallback,
  UnsyncedMarker,
  useKeptRecord,
} from '../../../components';
import { ActionRow, ActionSheet, Avatar, IconButton, useDisclosure } from '../../../design-system';
import { Extensions, useExtensions } from '../../../extensions';
import { useCurrentUser, useRecord } from '../../../sync';
import { joinParts } from '../../../utils/format';
import { useDeleteOrganization } from '../useDeleteOrganization';

export function OrganizationDetailScreen({ route }) {
  const query = useKeptRecord('organizations', route.params.id);

  return query.data ? (
    <OrganizationDetail organization={query.data} />
  ) : (
    <RecordFallback entity="organizations" noun="organization" query={query} />
  );
}

function OrganizationDetail({ organization }) {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const tabs = useExtensions('organizationTabs');
  const { data: parent } = useRecord('organizations', organization.parentId);
  const { id, name } = organization;

  return (
    <DetailLayout
      title={name}
      subtitle={joinParts(organization.city, parent && `part of ${parent.name}`)}
      avatar={<Avatar id={id} name={name} shape="square" size={72} />}
      badges={
        <>
          <LabelBadges labelIds={organization.labels} />
          <UnsyncedMarker id={id} />
        </>
      }
      quickActions={<Extensions name="organizationQuickActions" organization={organization} />}
      tabs={tabs}
      tabProps={{ organization }}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label="Edit organization"
            onPress={() => navigation.push('OrganizationEditor', { id })}
          />
          <IconButton icon="dots-horizontal" label="More actions" onPress={menu.open} />
        </>
      }
    >
      <OrganizationMenu organization={organization} visible={menu.isOpen} onClose={menu.close} />
    </DetailLayout>
  );
}

function OrganizationMenu({ organization, visible, onClose }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const deleteOrganization = useDeleteOrganization();

  function addContact() {
    onClose();
    navigation.push('ContactEditor', { initialValues: { organizationId: organization.id } });
  }

  async function deleteAndLeave() {
    onClose();
    if (await deleteOrganization(organization)) {
      navigation.goBack();
    }
  }

  return (
    <ActionSheet visible={visible} title={organization.name} onClose={onClose}>
      <ActionRow icon="account-plus-outline" label="New contact here" onPress={addContact} />
      <Extensions name="organizationMenuActions" organization={organization} onClose={onClose} />
      {canDeleteRecord(user, organization) ? (
        <ActionRow
          icon="trash-can-outline"
          label="Delete organization"
          destructive
          onPress={deleteAndLeave}
        />
      ) : null}
    </ActionSheet>
  );
}
