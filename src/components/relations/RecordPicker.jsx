import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';

import {
  createThemedStyles,
  ErrorState,
  Icon,
  ListRow,
  SearchField,
  Sheet,
  SkeletonList,
  Text,
} from '../../design-system';
import { useRecordWriter } from '../../sync';
import { foldText } from '../../utils/foldText';
import { showErrorToast } from '../showErrorToast';
import { getContactName, splitContactName } from './names';
import { PICKER_LIMIT, usePickerRecords } from './queries';
import { ContactRow, OrganizationRow } from './RelationRows';

export const PICKER_ENTITIES = {
  contacts: {
    title: 'Choose a contact',
    icon: 'account-outline',
    searchLabel: 'Search contacts',
    getName: getContactName,
    buildFields: splitContactName,
  },
  organizations: {
    title: 'Choose an organization',
    icon: 'domain',
    searchLabel: 'Search organizations',
    getName: (organization) => organization.name,
    buildFields: (name) => ({ name }),
  },
};

/**
 * A sheet that narrows the cached contacts or organizations as the user types, offline too.
 *
 * @param {object} props
 * @param {'contacts' | 'organizations'} props.entity
 * @param {(record: object) => void} props.onSelect Called after the sheet closes.
 * @param {string} [props.organizationId] Lists this organization's current contacts first.
 * @param {string[]} [props.excludedIds]
 * @param {boolean} [props.canCreate] Offers to create a record with the typed name.
 */
export function RecordPicker({ visible, title, onClose, ...props }) {
  return (
    <Sheet
      visible={visible}
      title={title ?? PICKER_ENTITIES[props.entity].title}
      tall
      scrollable={false}
      onClose={onClose}
    >
      <PickerList onClose={onClose} {...props} />
    </Sheet>
  );
}

function PickerList({
  entity,
  selectedId,
  organizationId,
  excludedIds = [],
  canCreate = true,
  onSelect,
  onClose,
}) {
  const styles = useStyles();
  const writer = useRecordWriter();
  const { searchLabel, getName, buildFields } = PICKER_ENTITIES[entity];
  const [typedText, setTypedText] = useState('');
  const isCreating = useRef(false);
  const searchText = typedText.trim();
  const query = usePickerRecords({ entity, searchText, organizationId });
  const matches = query.data ?? [];
  const hasExactMatch = matches.some((match) => foldText(getName(match)) === foldText(searchText));
  const offersCreate = canCreate && searchText !== '' && !hasExactMatch;

  function selectRecord(record) {
    onClose();
    onSelect(record);
  }

  async function createRecord() {
    if (isCreating.current) {
      return;
    }
    isCreating.current = true;
    try {
      selectRecord(await writer.createRecord(entity, buildFields(searchText)));
    } catch (error) {
      isCreating.current = false;
      showErrorToast(error);
    }
  }

  function renderRecord({ item }) {
    const rowProps = {
      trailing: item.id === selectedId ? <Icon name="check" color="primary" /> : null,
      onPress: () => selectRecord(item),
      style: styles.row,
    };
    return entity === 'contacts' ? (
      <ContactRow contact={item} {...rowProps} />
    ) : (
      <OrganizationRow organization={item} {...rowProps} />
    );
  }

  function renderFooter() {
    if (query.error) {
      return <ErrorState compact message={query.error.message} onRetry={query.refetch} />;
    }
    if (query.isLoading) {
      return <SkeletonList style={styles.search} />;
    }
    return (
      <>
        {offersCreate ? (
          <ListRow
            icon="plus"
            tone="primary"
            title={`Create “${searchText}”`}
            titleColor="primary"
            onPress={createRecord}
            style={styles.row}
          />
        ) : null}
        <PickerHint matchCount={matches.length} searchText={searchText} canCreate={canCreate} />
      </>
    );
  }

  return (
    <>
      <SearchField
        label={searchLabel}
        value={typedText}
        autoCapitalize="words"
        onChangeText={setTypedText}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={matches.filter((match) => !excludedIds.includes(match.id))}
        keyExtractor={(record) => record.id}
        renderItem={renderRecord}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={renderFooter()}
      />
    </>
  );
}

function PickerHint({ matchCount, searchText, canCreate }) {
  const styles = useStyles();
  let hint = null;
  if (matchCount >= PICKER_LIMIT) {
    hint = 'Type a name to find the others.';
  } else if (matchCount === 0 && searchText === '') {
    hint = canCreate ? 'Type a name to add the first one.' : 'Nothing to choose from yet.';
  } else if (matchCount === 0 && !canCreate) {
    hint = `Nothing matches “${searchText}”.`;
  }

  return hint ? (
    <Text color="textSecondary" align="center" style={styles.hint}>
      {hint}
    </Text>
  ) : null;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  row: { paddingHorizontal: spacing.xxs },
  hint: { padding: spacing.xl },
}));
