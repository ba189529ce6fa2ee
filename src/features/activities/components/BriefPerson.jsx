import { useNavigation } from '@react-navigation/native';

import { ContactRow, getContactName } from '../../../components';
import {
  createThemedStyles,
  Icon,
  IconButton,
  Inline,
  RowGroup,
  Stack,
  Text,
} from '../../../design-system';
import { formatRelativeDay, getToday } from '../../../utils/format';
import { joinDetails } from '../formatActivity';
import { useEmployments } from '../queries';
import { useActivityActions } from '../useActivityActions';

const PAST_EMPLOYMENT_COUNT = 3;

function describeRole({ roleTitle, organizationName }) {
  return roleTitle ? `${roleTitle} at ${organizationName}` : organizationName;
}

function describePastEmployment(employment) {
  const endYear = employment.endDate.slice(0, 4);
  const years = employment.startDate
    ? `${employment.startDate.slice(0, 4)}–${endYear}`
    : `until ${endYear}`;
  return `Was ${describeRole(employment)}, ${years}`;
}

/** Who a contact is, where they worked before, and when anyone last spoke with them. */
export function BriefPerson({ contact }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { dialNumber } = useActivityActions();
  const { data: employments = [] } = useEmployments(contact.id);
  const today = getToday();
  const isPast = ({ endDate }) => Boolean(endDate) && endDate <= today;
  const [mainEmployment, ...otherEmployments] = employments.filter((item) => !isPast(item));
  const phoneNumber = contact.mobilePhone || contact.phone;

  return (
    <RowGroup>
      <ContactRow
        contact={contact}
        subtitle={joinDetails(mainEmployment?.roleTitle, mainEmployment?.organizationName)}
        subtitleLines={2}
        action={
          phoneNumber ? (
            <IconButton
              variant="plain"
              icon="phone-outline"
              color="primary"
              label={`Call ${getContactName(contact)}`}
              onPress={() => dialNumber(phoneNumber)}
            />
          ) : null
        }
        onPress={() => navigation.push('ContactDetail', { id: contact.id })}
      />
      <Stack gap="sm" style={styles.facts}>
        <Fact icon="clock-outline">
          {contact.lastActivityAt
            ? `Last contact ${formatRelativeDay(contact.lastActivityAt)}`
            : 'No contact yet'}
        </Fact>
        {otherEmployments.map((employment) => (
          <Fact key={employment.id} icon="briefcase-outline">
            Also {describeRole(employment)}
          </Fact>
        ))}
        {employments
          .filter(isPast)
          .slice(0, PAST_EMPLOYMENT_COUNT)
          .map((employment) => (
            <Fact key={employment.id} icon="history">
              {describePastEmployment(employment)}
            </Fact>
          ))}
        {contact.notes ? <Fact icon="note-text-outline">{contact.notes}</Fact> : null}
      </Stack>
    </RowGroup>
  );
}

function Fact({ icon, children }) {
  const styles = useStyles();

  return (
    <Inline align="flex-start">
      <Icon name={icon} size={18} color="textTertiary" />
      <Text variant="caption" color="textSecondary" numberOfLines={4} style={styles.factText}>
        {children}
      </Text>
    </Inline>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  facts: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  factText: { flex: 1 },
}));
