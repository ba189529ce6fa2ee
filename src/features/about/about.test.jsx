import { screen, userEvent } from '@testing-library/react-native';

import { dependencies } from '../../../package.json';
import { renderApp } from '../../testing/renderApp';
import licences from './licences.json';

test('shows the version and credits the map data', async () => {
  await renderApp({ route: ['About'] });

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /GeoNames.*CC BY 4.0/ })).toBeOnTheScreen();
});

test("opens a library's licence", async () => {
  await renderApp({ route: ['Licences'] });

  await userEvent.press(screen.getByRole('button', { name: /axios MIT/ }));

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test('lists every dependency; `npm run generate:licences` updates the list', () => {
  expect(licences.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
