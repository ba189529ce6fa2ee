import { showToast } from '../../design-system';
import { useIsOnline } from '../../sync';

/**
 * @typedef {object} ExportRequest
 * @property {string} name Names the file.
 * @property {import('../../api/schema').components['schemas']['QuerySelection']} [selection]
 * @property {import('../../api/schema').components['schemas']['ExportTable']} [table] The figures
 *   of a report, in place of `selection`.
 * @property {string} [path] An endpoint that takes `{format}` and answers a job, in place of both.
 * @property {'xlsx' | 'csv' | 'vcf'} [format] Starts at once, without asking for a format.
 */

const listeners = new Set();

export function subscribeToExportRequests(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Returns `openExport(request)`, which opens the export sheet over the current screen. The sheet
 * outlives its caller, so a row of a menu that closes can open it.
 *
 * @returns {(request: ExportRequest) => void}
 */
export function useExport() {
  const isOnline = useIsOnline();

  return function openExport(request) {
    if (isOnline) {
      listeners.forEach((listener) => listener(request));
    } else {
      showToast({ message: 'Exporting needs a connection.', tone: 'warning' });
    }
  };
}
