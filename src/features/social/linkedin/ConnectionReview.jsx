import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';

import { NoResults, OfflineBanner } from '../../../components';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  ConfirmSheet,
  createThemedStyles,
  EmptyState,
  GroupedRow,
  Header,
  Screen,
  ScreenFooter,
  SearchField,
  SegmentedControl,
  Stack,
  Text,
  useDisclosure,
} from '../../../design-system';
import { formatCount, formatNumber } from '../../../utils/format';
import { ConfirmImportSheet } from './ConfirmImportSheet';
import { MatchSheet, PersonRow } from './PersonRow';
import {
  applyChoices,
  buildInitialChoices,
  buildRequestChoices,
  CREATE,
  filterPeople,
  getTickChoice,
  SKIP,
} from './review';

const SELECTION_CHOICES = [
  { label: 'Select all', icon: 'checkbox-multiple-marked-outline', getChoice: getTickChoice },
  { label: 'Select none', icon: 'checkbox-multiple-blank-outline', getChoice: () => SKIP },
];

const GROUPS = {
  matched: {
    label: 'Matched',
    explanation: 'These are contacts in Entente already.',
    emptyTitle: 'No certain matches',
    bulkChoices: SELECTION_CHOICES,
  },
  possible: {
    label: 'Possible',
    explanation: 'A contact has the same name. Link, add or skip each.',
    emptyTitle: 'Nothing to check',
    bulkChoices: [
      { label: 'Link all', icon: 'link-variant', getChoice: getTickChoice },
      { label: 'Add all', icon: 'plus', getChoice: () => CREATE },
      { label: 'Skip all', icon: 'close', getChoice: () => SKIP },
    ],
  },
  new: {
    label: 'New',
    explanation: 'Tick the people to add as contacts.',
    emptyTitle: 'No one new',
    bulkChoices: SELECTION_CHOICES,
  },
};

/** Sorts the people of an export into three lists. A bulk choice applies to the rows shown. */
export function ConnectionReview({ review: { people, unnamedCount, warnings }, onImport }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const confirmSheet = useDisclosure();
  const initialChoices = useMemo(() => buildInitialChoices(people), [people]);
  const [choices, setChoices] = useState(initialChoices);
  const [group, setGroup] = useState(
    () =>
      Object.keys(GROUPS).find((name) => people.some((person) => person.group === name)) ??
      'matched',
  );
  const [searchText, setSearchText] = useState('');
  const [openPerson, setOpenPerson] = useState(null);
  const [blockedAction, setBlockedAction] = useState(null);
  const shownPeople = useMemo(
    () => filterPeople(people, { group, searchText }),
    [people, group, searchText],
  );
  const chosenCount = choices.filter((choice) => choice !== SKIP).length;
  const groupOptions = Object.entries(GROUPS).map(([value, { label }]) => ({
    value,
    label: `${label} ${formatNumber(people.filter((person) => person.group === value).length)}`,
  }));

  usePreventRemove(choices !== initialChoices, ({ data }) => setBlockedAction(data.action));

  function setChoice(changedPeople, getChoice) {
    setChoices((current) => applyChoices(current, changedPeople, getChoice));
  }

  function pressPerson(person) {
    if (person.group === 'possible') {
      setOpenPerson(person);
    } else {
      setChoice([person], choices[person.index] === SKIP ? getTickChoice : () => SKIP);
    }
  }

  return (
    <Screen>
      <Header
        title="Review connections"
        subtitle={formatCount(people.length, 'person', 'people')}
      />
      <Stack gap="xs" inset>
        <OfflineBanner />
        <SegmentedControl
          label="Kind of match"
          options={groupOptions}
          value={group}
          onChange={setGroup}
        />
        <SearchField
          label="Search name or company"
          value={searchText}
          onChangeText={setSearchText}
        />
      </Stack>
      <FlashList
        key={group}
        data={shownPeople}
        extraData={choices}
        keyExtractor={(person) => String(person.index)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item: person, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === shownPeople.length - 1}>
            <PersonRow
              person={person}
              choice={choices[person.index]}
              onPress={() => pressPerson(person)}
            />
          </GroupedRow>
        )}
        ListHeaderComponent={
          shownPeople.length > 0 ? (
            <ListHeader
              group={GROUPS[group]}
              warnings={warnings}
              onBulkChoice={(getChoice) => setChoice(shownPeople, getChoice)}
            />
          ) : null
        }
        ListEmptyComponent={
          searchText ? (
            <NoResults searchText={searchText} onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              compact
              icon="account-search-outline"
              title={GROUPS[group].emptyTitle}
              message="Look at the other two lists."
            />
          )
        }
        ListFooterComponent={
          unnamedCount > 0 ? (
            <Text variant="caption" color="textTertiary" align="center" style={styles.footnote}>
              LinkedIn left out the name of {formatCount(unnamedCount, 'connection')}.
            </Text>
          ) : null
        }
      />
      <ScreenFooter>
        <Button
          title={
            chosenCount > 0
              ? `Continue with ${formatCount(chosenCount, 'person', 'people')}`
              : 'Choose who to import'
          }
          disabled={chosenCount === 0}
          onPress={confirmSheet.open}
        />
      </ScreenFooter>
      {openPerson ? (
        <MatchSheet
          person={openPerson}
          choice={choices[openPerson.index]}
          onChange={(choice) => setChoice([openPerson], () => choice)}
          onClose={() => setOpenPerson(null)}
        />
      ) : null}
      {confirmSheet.isOpen ? (
        <ConfirmImportSheet
          choices={buildRequestChoices(people, choices)}
          onConfirm={onImport}
          onClose={confirmSheet.close}
        />
      ) : null}
      <ConfirmSheet
        visible={blockedAction !== null}
        title="Discard your choices?"
        message="No one has been imported yet."
        confirmLabel="Discard"
        cancelLabel="Keep reviewing"
        destructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}

function ListHeader({ group: { explanation, bulkChoices }, warnings, onBulkChoice }) {
  const styles = useStyles();

  return (
    <Stack gap="xs" style={styles.listHeader}>
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      <Text variant="caption" color="textSecondary">
        {explanation}
      </Text>
      <ChipRow bleed>
        {bulkChoices.map(({ label, icon, getChoice }) => (
          <Chip key={label} label={label} icon={icon} onPress={() => onBulkChoice(getChoice)} />
        ))}
      </ChipRow>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  listHeader: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  footnote: { paddingTop: spacing.md },
}));
