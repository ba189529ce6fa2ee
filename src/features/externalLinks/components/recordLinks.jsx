import { useNavigation } from '@react-navigation/native';

import {
  ActionRow,
  ActionSheet,
  QuickAction,
  showToast,
  useDisclosure,
} from '../../../design-system';
import { useAllRecords } from '../../../sync';
import { useLinkValues } from '../queries';
import { buildLinkUrl, getHost } from '../urlTemplate';

function useLinks(appliesTo) {
  return useAllRecords('external-links').filter((link) => link.appliesTo === appliesTo);
}

export function LinksQuickAction({ contact, organization }) {
  const appliesTo = contact ? 'contact' : 'org';
  const sheet = useDisclosure();

  return useLinks(appliesTo).length === 0 ? null : (
    <>
      <QuickAction icon="open-in-new" label="Links" onPress={sheet.open} />
      <ActionSheet title="Open in another system" visible={sheet.isOpen} onClose={sheet.close}>
        <LinkActions
          appliesTo={appliesTo}
          id={(contact ?? organization).id}
          onClose={sheet.close}
        />
      </ActionSheet>
    </>
  );
}

export function SaleLinkActions({ sale, onClose }) {
  return <LinkActions appliesTo="sale" id={sale.id} onClose={onClose} />;
}

function LinkActions({ appliesTo, id, onClose }) {
  const navigation = useNavigation();
  const links = useLinks(appliesTo);
  const { data: values } = useLinkValues({ appliesTo, id });

  function openLink(link, { url, error }) {
    onClose();
    if (error) {
      showToast({ message: `“${link.name}” can't open. ${error}`, tone: 'warning' });
    } else {
      navigation.navigate('WebPage', { url, title: link.name });
    }
  }

  return (values ? links : []).map((link) => {
    const result = buildLinkUrl(link, values);
    return (
      <ActionRow
        key={link.id}
        icon={result.error ? 'link-off' : 'open-in-new'}
        tone={result.error ? 'warning' : 'primary'}
        label={link.name}
        description={result.error ?? getHost(result.url)}
        onPress={() => openLink(link, result)}
      />
    );
  });
}
