import { defineServerQuery } from '../../sync';

// The addresses are secrets, so the response is not stored on the phone.
export const useLiveLinks = defineServerQuery({
  entities: ['live-links', 'queries'],
  request: () => ({ url: '/live-links' }),
});
