import { object, string } from 'yup';

import { createEmailSchema, createTextSchema } from '../../components';

const MIN_PASSWORD_LENGTH = 10;

export const CODE_LENGTH = 6;
export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

const emailSchema = createEmailSchema().required('Enter your e-mail address.');
const codeSchema = string().matches(/^\d{6}$/, 'Enter the six digits from the e-mail.');

export const newPasswordSchema = string().min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);
export const userNameSchema = createTextSchema(200).required('Enter your name.');

export const signInSchema = object({
  email: emailSchema,
  password: string().required('Enter your password.'),
});
export const signInCodeSchema = object({ code: codeSchema });
export const forgotPasswordSchema = object({ email: emailSchema });
export const resetPasswordSchema = object({ code: codeSchema, newPassword: newPasswordSchema });
export const invitationCodeSchema = object({
  code: createTextSchema(100).required('Enter the code from your invitation.'),
});
export const acceptInvitationSchema = object({ name: userNameSchema, password: newPasswordSchema });
