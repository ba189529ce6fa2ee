import { defineServerQuery } from '../../sync';

/** `data.items` holds {@link import('../../api/schema').components['schemas']['Device']}. */
export const useDevices = defineServerQuery({
  entities: ['sessions'],
  request: () => ({ url: '/devices' }),
});

export const usePasswordStatus = defineServerQuery({
  entities: ['sessions'],
  request: () => ({ url: '/auth/password' }),
});
