import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { convertUriToPath, moveToCache } from './fileCache';

export const share = {
  async shareFile(file) {
    await Share.open({ url: file.uri, type: file.mimeType, failOnCancel: false });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};

export const viewCapture = {
  async captureView(viewRef, { name }) {
    // The result is a file URI on Android and a path on iOS.
    const result = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    const path = result.startsWith('file://') ? convertUriToPath(result) : result;
    return moveToCache(path, name, 'image/png');
  },
};
