import { OfflineBanner, OptionField, RecordFallback, showErrorToast } from '../../../components';
import {
  Header,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  Stack,
  SwitchRow,
} from '../../../design-system';
import { useExtensions } from '../../../extensions';
import { useCurrentUser, useRecord, useRecordWriter } from '../../../sync';
import { formatTime } from '../../../utils/format';
import { getDeviceTimeZone, listTimeZoneOptions } from '../../../utils/timeZones';

const TITLE = 'Notifications';
const DIGEST_HOURS = [5, 6, 7, 8, 9, 10];

export function NotificationSettingsScreen() {
  const user = useCurrentUser();
  const writer = useRecordWriter();
  const kinds = useExtensions('notificationKinds');
  const query = useRecord('preferences', user.id);
  const preferences = query.data;

  if (!preferences) {
    return <RecordFallback entity="preferences" query={query} title={TITLE} noun="setting" />;
  }

  function savePreferences(values) {
    writer.updateRecord('preferences', preferences, values).catch(showErrorToast);
  }

  function setKindEnabled(kind, isEnabled) {
    const otherKinds = preferences.mutedNotificationKinds.filter((muted) => muted !== kind);
    savePreferences({ mutedNotificationKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  function setDigestEnabled(digestEnabled) {
    const timeZone = (digestEnabled && getDeviceTimeZone()) || preferences.timeZone;
    savePreferences({ digestEnabled, timeZone });
  }

  return (
    <Screen>
      <Header title={TITLE} />
      <ScreenScrollView>
        <OfflineBanner />
        <Section title="On your phone">
          <RowGroup>
            <SwitchRow
              icon="alarm"
              tone="primary"
              title="Reminders"
              subtitle="Before an activity that has one"
              value={preferences.remindersEnabled}
              onValueChange={(remindersEnabled) => savePreferences({ remindersEnabled })}
            />
          </RowGroup>
        </Section>
        <Section title="By e-mail">
          <Stack gap="md">
            <RowGroup>
              <SwitchRow
                icon="weather-sunset-up"
                tone="warning"
                title="Morning digest"
                subtitle="Your day, what’s overdue and what you missed"
                value={preferences.digestEnabled}
                onValueChange={setDigestEnabled}
              />
            </RowGroup>
            {preferences.digestEnabled ? (
              <DigestFields preferences={preferences} onChange={savePreferences} />
            ) : null}
          </Stack>
        </Section>
        <Section title="In your inbox">
          <RowGroup>
            {kinds.map(({ key, title, description, icon, tone }) => (
              <SwitchRow
                key={key}
                icon={icon}
                tone={tone}
                title={title}
                subtitle={description}
                value={!preferences.mutedNotificationKinds.includes(key)}
                onValueChange={(isEnabled) => setKindEnabled(key, isEnabled)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

function DigestFields({ preferences, onChange }) {
  const hourOptions = [...new Set([...DIGEST_HOURS, preferences.digestHour])].map((hour) => ({
    value: hour,
    label: formatTime(new Date(2000, 0, 1, hour)),
  }));

  return (
    <>
      <OptionField
        label="Sent at"
        icon="clock-outline"
        options={hourOptions}
        value={preferences.digestHour}
        onChange={(digestHour) => onChange({ digestHour })}
      />
      <OptionField
        label="Time zone"
        icon="earth"
        options={listTimeZoneOptions(preferences.timeZone)}
        value={preferences.timeZone}
        onChange={(timeZone) => onChange({ timeZone })}
      />
    </>
  );
}
