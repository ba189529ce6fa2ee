import { object, string } from 'yup';

import { createIntegerSchema } from '../../components';
import { newPasswordSchema, userNameSchema } from '../auth';

export const profileSchema = object({ name: userNameSchema });

export const attentionThresholdSchema = object({
  attentionThresholdDays: createIntegerSchema(7, 365).required(
    'Enter a whole number from 7 to 365.',
  ),
});

export const firstPasswordSchema = object({ newPassword: newPasswordSchema });

export const changePasswordSchema = firstPasswordSchema.shape({
  currentPassword: string().required('Enter your current password.'),
});
