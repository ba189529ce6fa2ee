import { array, object, string } from 'yup';

import {
  addressShape,
  createEmailSchema,
  createTextSchema,
  EMPTY_ADDRESS,
  pickFormValues,
} from '../../components';
import { isWebsite } from './website';

export const organizationSchema = object({
  name: createTextSchema(300).required('Enter a name.'),
  website: createTextSchema(2000).test(
    'website',
    'Enter a web address like example.com.',
    (website) => !website || isWebsite(website),
  ),
  phone: createTextSchema(50),
  email: createEmailSchema(),
  ...addressShape,
  labels: array(string()),
  regNo: createTextSchema(50),
  notes: createTextSchema(20000),
  ownerId: string().required('Choose an owner.'),
});

const EMPTY_VALUES = {
  name: '',
  website: '',
  phone: '',
  email: '',
  ...EMPTY_ADDRESS,
  labels: [],
  regNo: '',
  notes: '',
  socialUrls: {},
  parentId: null,
};

/** @param {Partial<import('../../api/schema').components['schemas']['Organization']>} source */
export function toFormValues(source, { userId, defaultCountry = '' }) {
  return pickFormValues({ ...EMPTY_VALUES, ownerId: userId, country: defaultCountry }, source);
}
