/** Read-only. See createEraser for what the device does with one. */
export const erasuresEntity = {
  name: 'erasures',
  noun: 'erasure',
  getTitle: () => 'Erasure',
  fields: {},
};
