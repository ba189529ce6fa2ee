import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { salesFeature } from '../features/sales';
import { toDateString } from '../utils/format';
import { buildRecord } from './records';

export const organization = buildRecord('organizations', { name: 'Molen' });

/** Returns the date `dayCount` days from today. */
export const getDate = (dayCount) => toDateString(addDays(new Date(), dayCount));

export function buildSalesRecord(entityName, fields) {
  const { defaults, deriveFields } = salesFeature.entities.find(({ name }) => name === entityName);
  const record = buildRecord(entityName, { ...defaults, ...fields });
  return { ...deriveFields?.(record), ...record };
}

/** Returns a lead of `organization` without any flag. */
export function buildSale(fields) {
  const now = new Date().toISOString();
  return buildSalesRecord('sales', {
    title: 'Sensors',
    organizationId: organization.id,
    amount: '1000',
    currency: 'EUR',
    probability: 40,
    expectedClose: getDate(30),
    followUpDate: getDate(14),
    openedAt: now,
    stageChangedAt: now,
    ...fields,
  });
}

/** Presses the last match, which is the one in an open sheet. */
export async function pressElement(role, name) {
  await fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function waitForRequestBody(app, method, path) {
  await waitFor(() => expect(app.network.listRequests(method, path)).not.toHaveLength(0));
  return app.network.listRequests(method, path).at(-1).body;
}

/** Makes the fake server complete a new record of `entityName` with its read-only fields. */
export function completeCreatedRecords(network, entityName) {
  network.respondTo('POST', `/${entityName}`, ({ body }) => ({
    status: 201,
    body: network.changeRecord(entityName, buildSalesRecord(entityName, body)),
  }));
}
