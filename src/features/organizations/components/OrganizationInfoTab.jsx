import { useNavigation } from '@react-navigation/native';

import {
  buildMapsUrl,
  DetailScrollView,
  formatAddress,
  NotesSection,
  OrganizationRow,
  OwnershipSection,
  useOpenUrl,
  ValueRow,
} from '../../../components';
import { ListRow, RowGroup, Section } from '../../../design-system';
import { Extensions } from '../../../extensions';
import { useRecord } from '../../../sync';
import { useActivityActions } from '../../activities';
import { formatWebsite, toWebsiteUrl } from '../website';

export function OrganizationInfoTab({ organization }) {
  return (
    <DetailScrollView>
      <Extensions name="organizationInfoSections" organization={organization} />
    </DetailScrollView>
  );
}

export function OrganizationDetailsSection({ organization }) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { startCall } = useActivityActions();
  const { data: parent } = useRecord('organizations', organization.parentId);
  const { id, phone, email, website } = organization;

  return (
    <Section title="Details">
      <RowGroup>
        <ValueRow
          icon="map-marker-outline"
          label="Address"
          value={formatAddress(organization)}
          onPress={() => openUrl(buildMapsUrl(organization))}
        />
        <ValueRow
          icon="phone-outline"
          label="Phone"
          value={phone}
          onPress={() => startCall({ phoneNumber: phone, organizationId: id })}
        />
        <ValueRow
          icon="email-outline"
          label="E-mail"
          value={email}
          onPress={() => navigation.push('MailCompose', { organizationId: id, to: [email] })}
        />
        <ValueRow
          icon="web"
          label="Website"
          value={formatWebsite(website)}
          onPress={() => openUrl(toWebsiteUrl(website))}
        />
        <ValueRow icon="pound" label="Registration number" value={organization.regNo} />
        {parent ? (
          <OrganizationRow
            organization={parent}
            subtitle="Parent company"
            showChevron
            onPress={() => navigation.push('OrganizationDetail', { id: parent.id })}
          />
        ) : null}
        {phone || email || website ? null : (
          <ListRow
            icon="plus"
            tone="primary"
            title="Add a phone number or website"
            titleColor="primary"
            titleLines={2}
            onPress={() => navigation.push('OrganizationEditor', { id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function OrganizationNotesSection({ organization }) {
  return <NotesSection notes={organization.notes} />;
}

export function OrganizationRecordSection({ organization }) {
  return <OwnershipSection record={organization} />;
}
