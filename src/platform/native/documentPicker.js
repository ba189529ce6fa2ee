import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

import { convertUriToPath, moveToCache } from './fileCache';

async function pickDocument() {
  try {
    // No type filter: providers label .eml, .msg and .csv files inconsistently, so a filter would
    // grey out files that the app can read.
    const [pickedDocument] = await pick({ mode: 'import' });
    return pickedDocument;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documentPicker = {
  async pickFile() {
    const pickedDocument = await pickDocument();
    if (!pickedDocument) {
      return null;
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri: pickedDocument.uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`copy picked file: ${copy.copyError}`);
    }
    const name = pickedDocument.name ?? 'file';
    return moveToCache(convertUriToPath(copy.localUri), name, pickedDocument.type);
  },
};
