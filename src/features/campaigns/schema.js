import { object, string } from 'yup';

import { createTextSchema } from '../../components';

export const campaignSchema = object({
  name: createTextSchema(200).required('Enter a name.'),
  description: createTextSchema(2000),
  startDate: string().required('Choose a date.'),
  endDate: string()
    .nullable()
    .test(
      'afterStart',
      'The end date can’t be before the start date.',
      (endDate, { parent }) => !endDate || endDate >= parent.startDate,
    ),
  queryId: string().nullable(),
  templateId: string().nullable(),
  ownerId: string().required(),
});

export const launchSchema = object({
  timing: string().required(),
  sendAt: string().test(
    'inFuture',
    'Choose a time that is still to come.',
    (sendAt, { parent }) => parent.timing === 'now' || Date.parse(sendAt) > Date.now(),
  ),
});

export const followUpSchema = object({
  subject: createTextSchema(200).required('Enter a subject.'),
  startAt: string().required('Choose a date.'),
  ownerId: string().nullable(),
});
