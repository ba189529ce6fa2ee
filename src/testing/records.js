import { randomUUID } from 'node:crypto';

import { coreEntities } from '../sync/entities';

export const TEST_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Sanne Visser',
  email: 'sanne@kade.example',
  role: 'sales',
  active: true,
};

export const TEST_COLLEAGUE = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Daan Mulder',
  email: 'daan@kade.example',
  role: 'manager',
  active: true,
};

export const TEST_WORKSPACE = {
  id: '00000000-0000-4000-8000-000000000003',
  name: 'Kade Instruments',
  country: 'NL',
  currency: 'EUR',
  timeZone: 'UTC',
  logo: '',
};

/** Returns a record with a new id, TEST_USER as owner, and a core entity's defaults. */
export function buildRecord(entityName, fields) {
  const definition = coreEntities.find(({ name }) => name === entityName);
  const record = { id: randomUUID(), ownerId: TEST_USER.id, ...definition?.defaults, ...fields };
  return { ...definition?.deriveFields?.(record), ...record };
}
