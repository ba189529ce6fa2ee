import { useRef, useState } from 'react';

import { UserError } from '../../api';
import { readLocalValue, writeLocalValue } from '../../database';
import { showToast } from '../../design-system';
import { usePlatform } from '../../platform';
import { useAccount, useIsOnline } from '../../sync';
import { showErrorToast } from '../showErrorToast';

/**
 * Opens or shares a file on the server. `linkPath` is an API path that answers a DownloadLink, and
 * must always stand for the same content: a file is downloaded once and then works offline.
 * `download` is `{linkPath, action, progress}` while one is under way. Failures are shown as toasts.
 */
export function useFileActions() {
  const { files, share } = usePlatform();
  const { apiClient, database } = useAccount();
  const isOnline = useIsOnline();
  const [download, setDownload] = useState(null);
  const isBusy = useRef(false);

  async function loadFile(linkPath, action) {
    const cacheKey = `file:${linkPath}`;
    const cachedFile = await readLocalValue(database, cacheKey);
    if (cachedFile && (await files.exists(cachedFile))) {
      return cachedFile;
    }
    if (!isOnline) {
      throw new UserError('This file isn’t on your phone yet. Open it once you’re online.');
    }
    const onProgress = (progress) => setDownload({ linkPath, action, progress });
    onProgress(0);
    /** @type {import('../../api/schema').components['schemas']['DownloadLink']} */
    const link = await apiClient.get(linkPath);
    const file = await apiClient.download(link.url, {
      name: link.fileName,
      mimeType: link.mimeType,
      onProgress,
    });
    await writeLocalValue(database, cacheKey, file);
    return file;
  }

  /** Resolves to null when the file could not be loaded, or while another one is loading. */
  async function tryLoadFile(linkPath, action) {
    if (isBusy.current) {
      return null;
    }
    isBusy.current = true;
    try {
      return await loadFile(linkPath, action);
    } catch (error) {
      showErrorToast(error);
      return null;
    } finally {
      isBusy.current = false;
      setDownload(null);
    }
  }

  const shareLocalFile = (file) => share.shareFile(file).catch(showErrorToast);

  async function openFile(linkPath) {
    const file = await tryLoadFile(linkPath, 'open');
    if (file) {
      await files.open(file).catch(() =>
        showToast({
          message: 'No app on this phone can show this file.',
          tone: 'warning',
          actionLabel: 'Share',
          onAction: () => shareLocalFile(file),
        }),
      );
    }
  }

  async function shareFile(linkPath) {
    const file = await tryLoadFile(linkPath, 'share');
    if (file) {
      await shareLocalFile(file);
    }
  }

  return { openFile, shareFile, download };
}
