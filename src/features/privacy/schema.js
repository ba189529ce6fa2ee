import { object, string } from 'yup';

const CONFIRMATION_MESSAGE = 'Type the word ERASE.';

export const erasureSchema = object({
  confirmation: string().trim().lowercase().oneOf(['erase'], CONFIRMATION_MESSAGE),
});
