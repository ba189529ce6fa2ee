import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner, createThemedStyles, RowGroup } from '../../../design-system';
import { useAccount } from '../../../sync';
import { joinParts } from '../../../utils/format';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { describeMatchKinds } from '../matches';
import { useSimilarRecords } from '../queries';
import { RelationRow } from './RelationRow';

const TYPING_DELAY_MS = 300;

// The `position` of a warning is that of the field that it follows.
const FIELD_NAMES = {
  contacts: ['firstName', 'lastName', 'email', 'phone', 'mobilePhone', 'city', 'socialUrls'],
  organizations: ['name', 'website', 'phone', 'email', 'regNo', 'socialUrls'],
};
const POSITIONS = {
  name: 'name',
  nameInCity: 'name',
  website: 'details',
  phone: 'details',
  profile: 'details',
  email: 'details',
  regNo: 'regNo',
};

/** Returns the one position at which a record shows: the first that one of its reasons has. */
function getPosition({ matchKinds }) {
  const positions = matchKinds.map((kind) => POSITIONS[kind]);
  return ['name', 'details', 'regNo'].find((position) => positions.includes(position));
}

function useDraftRecord(entity, stored) {
  const { deriveFields } = useAccount().entities.get(entity);
  const values = useWatch({ name: FIELD_NAMES[entity] });
  // As text, the values keep their identity between renders.
  const valuesJson = useDebouncedValue(JSON.stringify(values), TYPING_DELAY_MS);

  return useMemo(() => {
    const entries = JSON.parse(valuesJson).map((value, index) => [
      FIELD_NAMES[entity][index],
      value ?? '',
    ]);
    const fields = Object.fromEntries(entries);
    const socialUrls = fields.socialUrls || {};
    const { id = 'new', parentId = null } = stored ?? {};
    return { ...fields, ...deriveFields(fields), socialUrls, id, parentId };
  }, [deriveFields, entity, stored, valuesJson]);
}

/** Lists the records that resemble what is typed in the surrounding form. It never blocks saving. */
export function DuplicateWarning({ entity, record, position }) {
  const styles = useStyles();
  const { noun } = useAccount().entities.get(entity);
  const draft = useDraftRecord(entity, record);
  const { data = [] } = useSimilarRecords({ entity, draft, stored: record });
  const similarRecords = data.filter((similar) => getPosition(similar) === position);

  return similarRecords.length === 0 ? null : (
    <RowGroup>
      <Banner tone="warning" message={`You may already have this ${noun}`} style={styles.banner} />
      {similarRecords.map((similar) => (
        <RelationRow
          key={similar.id}
          entity={entity}
          record={similar}
          detail={joinParts(...describeMatchKinds(similar.matchKinds))}
          showChevron
        />
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(() => ({
  banner: { borderRadius: 0 },
}));
