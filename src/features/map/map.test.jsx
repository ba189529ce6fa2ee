import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { buildRecord, TEST_COLLEAGUE } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { calculateDistanceKm, getViewport } from './geometry';

const DELFT = { lat: 52.01, lng: 4.36 };
const OSLO = { lat: 59.91, lng: 10.75 };
const label = buildRecord('labels', { name: 'Customer', color: 'info' });
const unlocated = buildRecord('organizations', { name: 'Nergens' });
const organizations = [
  buildRecord('organizations', { name: 'Kade', ...DELFT }),
  buildRecord('organizations', { name: 'Molen', ...DELFT, ownerId: TEST_COLLEAGUE.id }),
  buildRecord('organizations', { name: 'Vik', ...OSLO, phone: '+4755', labels: [label.id] }),
  unlocated,
];
const renderMap = (options) =>
  renderApp({ records: { organizations, labels: [label] }, route: ['Map'], ...options });

test('measures the great-circle distance', () => {
  const origin = { latitude: 0, longitude: 179.5 };

  expect(calculateDistanceKm(origin, { latitude: 0, longitude: -179.5 })).toBeCloseTo(111.2, 1);
});

test('reads every longitude while the antimeridian shows', () => {
  const region = { latitude: 0, longitude: 179, latitudeDelta: 10, longitudeDelta: -350 };

  expect(getViewport(region, 390).bounds).toMatchObject({ west: -180, east: 180 });
});

test('lists the relations that share a spot', async () => {
  await renderMap();

  await pressButton('2 relations');

  expect(await screen.findByText('Molen')).toBeOnTheScreen();
  expect(screen.queryByText('Vik')).toBeNull();
});

test('calls from the card of a pin', async () => {
  const { platform } = await renderMap();
  await pressButton('1 relation');

  await pressButton('Call');

  await waitFor(() => expect(platform.openUrl).toHaveBeenCalledWith('tel:+4755'));
});

test('closes the card of a pin on a tap on the map', async () => {
  await renderMap();
  await pressButton('1 relation');
  await screen.findByRole('button', { name: 'Call' });

  await fireEvent(screen.getByLabelText('Map of relations'), 'press');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Call' })).toBeNull());
});

test('says how many relations are missing', async () => {
  await renderMap();

  expect(await screen.findByText('1 not on the map')).toBeOnTheScreen();
});

test('filters by label', async () => {
  await renderMap();
  await pressButton('Filter');

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Customer' }));

  expect(await screen.findByText('1 on the map')).toBeOnTheScreen();
});

test('sorts by distance from the user', async () => {
  const { platform } = await renderMap();
  platform.location.getCurrentPosition.mockResolvedValue({ latitude: 59.91, longitude: 10.75 });

  await pressButton('Near me');

  const [nearest] = await screen.findAllByRole('button', { name: /km$/ });
  expect(nearest).toHaveTextContent(/Vik< 1 km/);
});

test('keeps the map when the location is denied', async () => {
  await renderMap();

  await pressButton('Near me');

  expect(await screen.findByText(/Allow Entente to use your location/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Map of relations')).toBeOnTheScreen();
});

test('shows the list in a build without a map', async () => {
  await renderMap({ prepare: ({ platform }) => (platform.Map = null) });

  expect(await screen.findByText('Vik')).toBeOnTheScreen();
});

test('saves a pin that was placed by hand', async () => {
  const route = ['PinEditor', { entity: 'organizations', id: unlocated.id }];
  const { network } = await renderApp({ records: { organizations: [unlocated] }, route });
  const map = await screen.findByLabelText('Map for the pin');
  await fireEvent(map, 'press', { latitude: 10, longitude: 20 });

  await pressButton('Save');

  await waitFor(() =>
    expect(network.listRecords('organizations')).toMatchObject([
      { lat: 10, lng: 20, hasManualPin: true },
    ]),
  );
});
