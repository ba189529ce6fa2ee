import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatAddress, RecordFallback, showErrorToast } from '../../../components';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Inline,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  showToast,
  Stack,
  Text,
  useTheme,
} from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useRecord, useRecordWriter } from '../../../sync';
import { RELATION_KINDS } from '../../../utils/recordKinds';
import { PinMarker } from '../components/markers';
import { createRegion, fitRegion, getCoordinates, WORLD_BOUNDS } from '../geometry';
import { useMapSummary } from '../queries';
import { EMPTY_FILTER, hasPosition } from '../relationKinds';
import { useCurrentPosition } from '../useCurrentPosition';

const TOWN_SPAN = 0.1;
const STREET_SPAN = 0.01;

/** Route parameters: `entity` and `id`. */
export function PinEditorScreen({ route }) {
  const { entity, id } = route.params;
  const query = useRecord(entity, id);

  return query.data ? (
    <PinEditor entity={entity} record={query.data} />
  ) : (
    <RecordFallback entity={entity} noun={RELATION_KINDS[entity].noun} query={query} />
  );
}

function PinEditor({ entity, record }) {
  const hasMap = Boolean(usePlatform().Map);
  const navigation = useNavigation();
  const writer = useRecordWriter();
  const { isLocating, findPosition } = useCurrentPosition();
  const mapRef = useRef(null);
  const [pin, setPin] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const { getName, editorRoute } = RELATION_KINDS[entity];

  async function placeAtOwnPosition() {
    const position = await findPosition();
    if (position) {
      setPin(position);
      mapRef.current?.moveTo(createRegion(position, STREET_SPAN));
    }
  }

  async function saveFields(fields, message) {
    setIsSaving(true);
    try {
      await writer.updateRecord(entity, record, fields);
    } catch (error) {
      setIsSaving(false);
      showErrorToast(error);
      return;
    }
    showToast({ message });
    navigation.goBack();
  }

  const savePin = () =>
    saveFields({ lat: pin.latitude, lng: pin.longitude, hasManualPin: true }, 'Pin saved');
  const resetPin = () =>
    saveFields({ lat: null, lng: null, hasManualPin: false }, 'The pin follows the address again');

  return (
    <Screen>
      <Header
        title="Place the pin"
        subtitle={getName(record)}
        actions={
          <IconButton
            icon="pencil-outline"
            label="Edit the address"
            onPress={() => navigation.push(editorRoute, { id: record.id })}
          />
        }
      />
      {hasMap ? (
        <PinMap ref={mapRef} entity={entity} record={record} pin={pin} onPress={setPin} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={pin ? 'map-marker-check-outline' : 'crosshairs-gps'}
            title={pin ? 'Location found' : 'Are you there now?'}
            message="This version of the app has no map, but it can put the pin where you are."
          />
        </ScreenScrollView>
      )}
      <ScreenFooter>
        <Stack gap="sm">
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {formatAddress(record).replaceAll('\n', ', ') || 'No address'}.
            {hasMap ? ' Tap the map where the pin belongs.' : ''}
          </Text>
          <Inline align="stretch">
            <Button
              title="My location"
              icon="crosshairs-gps"
              variant="secondary"
              loading={isLocating}
              onPress={placeAtOwnPosition}
              style={styles.button}
            />
            <Button
              title="Save"
              disabled={!pin || isSaving}
              onPress={savePin}
              style={styles.button}
            />
          </Inline>
          {record.hasManualPin ? (
            <Button
              title="Use the address again"
              variant="text"
              size="small"
              disabled={isSaving}
              onPress={resetPin}
            />
          ) : null}
        </Stack>
      </ScreenFooter>
    </Screen>
  );
}

/** Opens on the record's position, or else on the area of the other relations. */
function PinMap({ ref, entity, record, pin, onPress }) {
  const { Map } = usePlatform();
  const { isDark } = useTheme();
  const storedPin = hasPosition(record) ? getCoordinates(record) : null;
  const { data: summary, isLoading } = useMapSummary(EMPTY_FILTER, { skip: Boolean(storedPin) });
  if (isLoading) {
    return <Stack style={styles.fill} />;
  }
  const coordinates = pin ?? storedPin;
  const content = <PinMarker entity={entity} isSelected />;

  return (
    <Map
      ref={ref}
      accessibilityLabel="Map for the pin"
      initialRegion={
        storedPin
          ? createRegion(storedPin, record.hasManualPin ? STREET_SPAN : TOWN_SPAN)
          : fitRegion(summary?.count > 0 ? summary : WORLD_BOUNDS, TOWN_SPAN)
      }
      isDark={isDark}
      markers={coordinates ? [{ key: 'pin', coordinates, label: 'Pin', content }] : []}
      onPress={onPress}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});
