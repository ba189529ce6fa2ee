import { showErrorToast } from '../../../components';
import { usePlatform } from '../../../platform';
import { useApiClient } from '../../../sync';

/** Returns `shareMail({id, subject})`, which opens the share sheet with the item as an .eml file. */
export function useShareMail() {
  const apiClient = useApiClient();
  const { share } = usePlatform();

  return function shareMail({ id, subject }) {
    const title =
      subject
        .replace(/[\\/:*?"<>|\s]+/g, ' ')
        .trim()
        .slice(0, 80) || 'Message';
    return apiClient
      .download(`/correspondence/${id}/eml`, { name: `${title}.eml`, mimeType: 'message/rfc822' })
      .then((file) => share.shareFile(file))
      .catch(showErrorToast);
  };
}
