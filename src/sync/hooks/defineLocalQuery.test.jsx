import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { selectRecord } from '../../database';
import { openTestAccount } from '../../testing/openTestAccount';
import { buildRecord } from '../../testing/records';
import { defineLocalQuery } from './defineLocalQuery';
import { ScreenQueryScope } from './ScreenQueryScope';

const [shownContact, otherContact] = ['Smit', 'Vos'].map((lastName) =>
  buildRecord('contacts', { lastName, city: 'Delft' }),
);

function createFakeNavigation() {
  let isFocused = true;
  let onFocus;
  return {
    isFocused: () => isFocused,
    addListener(_eventName, listener) {
      onFocus = listener;
      return () => {};
    },
    blur() {
      isFocused = false;
    },
    focus() {
      isFocused = true;
      onFocus();
    },
  };
}

/** Renders a screen with a query of the city of `shownContact`. */
async function renderCityQuery({ isShared } = {}) {
  const device = await openTestAccount({ records: { contacts: [shownContact, otherContact] } });
  const navigation = createFakeNavigation();
  const run = jest.fn(async (database, id) => (await selectRecord(database, 'contacts', id)).city);
  const useCity = defineLocalQuery({ entities: ['contacts'], isShared, run });
  const onRender = jest.fn(() => useCity(shownContact.id));
  const { result } = await renderHook(onRender, {
    wrapper: ({ children }) => (
      <Provider store={device.store}>
        <ScreenQueryScope navigation={navigation}>{children}</ScreenQueryScope>
      </Provider>
    ),
  });
  const waitForCity = (city) => waitFor(() => expect(result.current.data).toBe(city));
  await waitForCity('Delft');

  function pullCity({ id }, city) {
    device.network.changeRecord('contacts', { id, city });
    return act(() => device.synchronize());
  }
  return { navigation, run, onRender, pullCity, waitForCity };
}

test('renders only for a pulled change that alters the result', async () => {
  const { onRender, pullCity, waitForCity } = await renderCityQuery();
  onRender.mockClear();

  await pullCity(otherContact, 'Gent');
  await pullCity(shownContact, 'Lyon');
  await waitForCity('Lyon');

  expect(onRender).toHaveBeenCalledTimes(1);
});

test('runs a query again when its entity changed while it was running', async () => {
  const { run, pullCity, waitForCity } = await renderCityQuery();
  let finishRun;
  run.mockReturnValueOnce(new Promise((resolve) => (finishRun = resolve)));
  await pullCity(shownContact, 'Gent');
  await pullCity(shownContact, 'Lyon');

  await act(async () => finishRun('Gent'));

  await waitForCity('Lyon');
  expect(run).toHaveBeenCalledTimes(3);
});

test('runs the query of a covered screen once, when it is back in view', async () => {
  const { navigation, run, pullCity, waitForCity } = await renderCityQuery();
  run.mockClear();
  navigation.blur();
  await pullCity(shownContact, 'Gent');
  await pullCity(shownContact, 'Lyon');

  await act(async () => navigation.focus());

  await waitForCity('Lyon');
  expect(run).toHaveBeenCalledTimes(1);
});

test('keeps a shared query current on a covered screen', async () => {
  const { navigation, run, pullCity, waitForCity } = await renderCityQuery({ isShared: true });
  navigation.blur();

  await pullCity(shownContact, 'Gent');

  await waitForCity('Gent');
  expect(run).toHaveBeenCalledTimes(2);
});
