import { object, string } from 'yup';

import { createTextSchema } from '../../components';

const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024;

export const SUGGESTED_CATEGORIES = ['Contract', 'Proposal', 'Invoice', 'Report', 'Presentation'];

export const documentSchema = object({
  title: createTextSchema(200).required('Enter a title.'),
  category: createTextSchema(100),
  linkedType: string().required(),
  linkedId: string().nullable().required('Choose the record that this document belongs to.'),
});

/** Returns why `file` cannot be uploaded, or null. */
export function findFileProblem(file) {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) {
    return `“${file.name}” is larger than 25 MB.`;
  }
  return file.sizeBytes === 0 ? `“${file.name}” is empty.` : null;
}
