import { useNavigation } from '@react-navigation/native';

import {
  buildMapsUrl,
  DetailScrollView,
  formatAddress,
  NotesSection,
  OwnershipSection,
  useOpenUrl,
  ValueRow,
} from '../../../components';
import { ListRow, RowGroup, Section } from '../../../design-system';
import { Extensions } from '../../../extensions';
import { formatCount } from '../../../utils/format';
import { useActivityActions } from '../../activities';

export function ContactInfoTab({ contact }) {
  return (
    <DetailScrollView>
      <Extensions name="contactInfoSections" contact={contact} />
    </DetailScrollView>
  );
}

export function ContactDetailsSection({ contact }) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { startCall } = useActivityActions();
  const { email, mobilePhone, phone, otherEmails } = contact;
  const callNumber = (phoneNumber) => startCall({ phoneNumber, contactId: contact.id });
  const composeMail = (address) =>
    navigation.push('MailCompose', { contactId: contact.id, to: [address] });

  return (
    <Section title="Details">
      <RowGroup>
        <ValueRow
          icon="email-outline"
          label="E-mail"
          value={email}
          onPress={() => composeMail(email)}
        />
        <ValueRow
          icon="cellphone"
          label="Mobile"
          value={mobilePhone}
          onPress={() => callNumber(mobilePhone)}
        />
        <ValueRow
          icon="phone-outline"
          label="Phone"
          value={phone}
          onPress={() => callNumber(phone)}
        />
        {otherEmails.map((otherEmail) => (
          <ValueRow
            key={otherEmail}
            icon="email-multiple-outline"
            label="Other e-mail"
            value={otherEmail}
            onPress={() => composeMail(otherEmail)}
          />
        ))}
        <ValueRow
          icon="map-marker-outline"
          label="Address"
          value={formatAddress(contact)}
          onPress={() => openUrl(buildMapsUrl(contact))}
        />
        {email || mobilePhone || phone ? null : (
          <ListRow
            icon="plus"
            tone="primary"
            title="Add an e-mail or phone number"
            titleColor="primary"
            titleLines={2}
            onPress={() => navigation.push('ContactEditor', { id: contact.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function ContactNotesSection({ contact }) {
  return <NotesSection notes={contact.notes} />;
}

export function ContactRecordSection({ contact }) {
  return (
    <OwnershipSection record={contact}>
      {contact.salutation ? (
        <ListRow icon="hand-wave-outline" title={contact.salutation} subtitle="Salutation" />
      ) : null}
      {contact.attentionThresholdDays ? (
        <ListRow
          icon="account-clock-outline"
          title={formatCount(contact.attentionThresholdDays, 'day')}
          subtitle="Out of touch after"
        />
      ) : null}
    </OwnershipSection>
  );
}
