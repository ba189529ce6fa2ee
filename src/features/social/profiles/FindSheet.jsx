import { useOpenUrl } from '../../../components';
import { ActionRow, ActionSheet } from '../../../design-system';
import { listSearches, NETWORKS } from './networks';
import { NetworkTile } from './NetworkTile';
import { useSearchText } from './queries';

/** Opens a network's own search for `relation`. */
export function FindSheet({ relation, visible, onClose }) {
  const openUrl = useOpenUrl();
  const { data: searchText } = useSearchText(relation, { skip: !visible });

  return (
    <ActionSheet
      visible={visible && Boolean(searchText)}
      title={`Find “${searchText}”`}
      subtitle="Then share the profile to Entente, or copy its link."
      onClose={onClose}
    >
      {listSearches(relation.entity, searchText).map(({ network, url }) => (
        <ActionRow
          key={network}
          leading={<NetworkTile network={network} />}
          label={`Find on ${NETWORKS[network].label}`}
          onPress={() => {
            onClose();
            openUrl(url);
          }}
        />
      ))}
    </ActionSheet>
  );
}
