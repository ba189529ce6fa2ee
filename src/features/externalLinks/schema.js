import { object, string } from 'yup';

import { createTextSchema } from '../../components';
import { findTemplateError } from './urlTemplate';

export const externalLinkSchema = object({
  name: createTextSchema(60).required('Enter a name.'),
  appliesTo: string().required(),
  urlTemplate: createTextSchema(2000).test('template', (urlTemplate, { parent, createError }) => {
    const message = findTemplateError({ urlTemplate, appliesTo: parent.appliesTo });
    return message === null || createError({ message: () => message });
  }),
});
