import { getErrorMessage } from '../api';
import { showToast } from '../design-system';

export function showErrorToast(error) {
  showToast({ message: getErrorMessage(error), tone: 'danger' });
}
