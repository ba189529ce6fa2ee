import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

const CHECK = {
  printableCount: 21,
  skippedCount: 1,
  skipped: [{ entity: 'contact', id: 'contact-1', name: 'Anna Berg', reason: 'no_address' }],
  sampleLines: ['Jan Smit', 'Kade 1'],
};

function renderPrintout({ response = { body: CHECK }, params } = {}) {
  return renderApp({
    route: ['Printout', params],
    prepare: ({ network }) => {
      network.respondTo('POST', '/printouts/check', response);
      network.respondTo('POST', '/printouts', { status: 422, body: { message: 'Not now.' } });
    },
  });
}

async function chooseStartPosition(position) {
  await fireEvent.press(await screen.findByRole('button', { name: /Start at/ }));
  await fireEvent.press(await screen.findByRole('radio', { name: `Label ${position}` }));
}

test('counts an extra sheet when the first one is partly used', async () => {
  await renderPrintout();
  await screen.findByText('On 1 sheet');

  await chooseStartPosition(2);

  expect(await screen.findByText('On 2 sheets')).toBeOnTheScreen();
});

test('sends the selection and the start position', async () => {
  const selection = { entity: 'org', ids: ['organization-1'] };
  const { network } = await renderPrintout({ params: { name: 'Kade', selection } });
  await chooseStartPosition(5);

  await fireEvent.press(await screen.findByRole('button', { name: 'Make 21 labels' }));

  await waitFor(() =>
    expect(network.listRequests('POST', '/printouts')[0].body).toMatchObject({
      kind: 'label',
      selection,
      sheet: 'L7160',
      startPosition: 5,
      isPreview: false,
    }),
  );
});

test('lists who is skipped and why', async () => {
  await renderPrintout();

  await fireEvent.press(await screen.findByRole('button', { name: /1 skipped/ }));

  expect(await screen.findByText('No complete address')).toBeOnTheScreen();
});

test('offers to write a letter when there is no template', async () => {
  await renderPrintout({ params: { kind: 'letter' } });

  expect(await screen.findByRole('button', { name: 'Write a letter' })).toBeOnTheScreen();
});

test('cannot start without a connection', async () => {
  await renderPrintout({ response: null });

  expect(await screen.findByText('Making a PDF needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Make labels' })).toBeDisabled();
});
