import { object, string } from 'yup';

import { addressShape, createEmailSchema, createTextSchema } from '../../components';

export const invitationSchema = object({
  email: createEmailSchema().required('Enter your colleague’s e-mail address.'),
  name: createTextSchema(200),
  role: string().required(),
});

export const deactivationSchema = object({
  successorId: string().nullable().required('Choose who takes over.'),
});

export const workspaceSchema = object({
  name: createTextSchema(200).required('Enter the name of your company.'),
  currency: string().required(),
  timeZone: string().required(),
  ...addressShape,
});

/** A required name that differs from each of `takenNames`, ignoring case. */
function createUniqueNameSchema(takenNames, takenMessage) {
  const lowerCaseNames = takenNames.map((name) => name.toLowerCase());
  return createTextSchema(50)
    .required('Enter a name.')
    .test('unique', takenMessage, (name) => !lowerCaseNames.includes(name.toLowerCase()));
}

export function createLabelSchema(takenNames) {
  return object({
    name: createUniqueNameSchema(takenNames, 'There is already a label with this name.'),
    color: string().required(),
  });
}

export function createActivityTypeSchema(takenNames) {
  return object({
    name: createUniqueNameSchema(takenNames, 'There is already an activity type with this name.'),
    icon: string().required(),
  });
}
