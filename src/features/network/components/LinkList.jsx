import { useNavigation } from '@react-navigation/native';

import { PagedList } from '../../../components';
import { IconButton, ListRow } from '../../../design-system';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { describeLink, omitSubject } from '../links';
import { useLinks } from '../queries';
import { NodeAvatar } from './NodeAvatar';

function getSectionTitle({ source, isPast }) {
  if (source === 'employment') {
    return isPast ? 'Past employment' : 'Employment';
  }
  return source === 'concern' ? 'Concern' : 'Connections';
}

/** Every neighbour of `root` in words, for screen readers and for groups too large to draw. */
export function LinkList({ root, filter, emptyState, onCentre }) {
  const navigation = useNavigation();
  const query = useLinks({ originId: root.id, ...filter });

  return (
    <PagedList
      query={query}
      entity="connections"
      resetKey={JSON.stringify(filter)}
      keyExtractor={(link) => `${link.source}:${link.linkId}`}
      getSectionTitle={getSectionTitle}
      emptyState={emptyState}
      renderRow={(link) => (
        <ListRow
          leading={<NodeAvatar node={link} tone={link.isPast ? 'neutral' : undefined} />}
          title={link.name}
          subtitle={omitSubject(describeLink(link, root.name), link.name)}
          subtitleLines={3}
          muted={Boolean(link.isPast)}
          onPress={() => navigation.push(RECORD_KINDS[link.type].detailRoute, { id: link.id })}
          action={
            <IconButton
              variant="plain"
              icon="image-filter-center-focus"
              label={`Centre on ${link.name}`}
              onPress={() => onCentre(link)}
            />
          }
        />
      )}
    />
  );
}
