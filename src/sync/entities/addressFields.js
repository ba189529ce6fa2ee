export const ADDRESS_FIELDS = {
  address: { label: 'Street' },
  postcode: { label: 'Postcode' },
  city: { label: 'City' },
  region: { label: 'Region' },
  country: { label: 'Country', type: 'country' },
};

export const EMPTY_ADDRESS = { address: '', postcode: '', city: '', region: '', country: '' };
