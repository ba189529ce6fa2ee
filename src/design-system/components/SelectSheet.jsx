import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import { foldText } from '../../utils/foldText';
import { createThemedStyles } from '../ThemeProvider';
import { Button } from './Button';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/**
 * Picks one value and closes, or with `multiple` toggles the members of the array `value`.
 * A long list gets a search field.
 *
 * @param {object} props
 * @param {{value: *, label: string, description?: string, icon?: string, tone?: string,
 *   leading?: import('react').ReactNode}[]} props.options
 */
export function SelectSheet({
  options,
  value,
  onChange,
  onClose,
  multiple = false,
  emptyMessage = 'Nothing to choose from yet.',
  ...sheetProps
}) {
  const styles = useStyles();
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function selectOption(option, isChecked) {
    if (!multiple) {
      onClose();
      onChange(option.value);
    } else if (isChecked) {
      onChange(value.filter((member) => member !== option.value));
    } else {
      onChange([...value, option.value]);
    }
  }

  function renderOption(option) {
    const isChecked = multiple ? value.includes(option.value) : value === option.value;
    return (
      <OptionRow
        key={String(option.value)}
        role={multiple ? 'checkbox' : 'radio'}
        checked={isChecked}
        title={option.label}
        subtitle={option.description}
        subtitleLines={2}
        icon={option.icon}
        tone={option.tone}
        leading={option.leading}
        onPress={() => selectOption(option, isChecked)}
        style={styles.option}
      />
    );
  }

  return (
    <Sheet
      tall={isSearchable}
      scrollable={!isSearchable}
      padded={false}
      onClose={onClose}
      footer={multiple ? <Button title="Done" onPress={onClose} /> : null}
      {...sheetProps}
    >
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        options.map(renderOption)
      )}
      {options.length === 0 ? <EmptyMessage message={emptyMessage} /> : null}
    </Sheet>
  );
}

function SearchableOptions({ options, renderOption }) {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const foldedSearchText = foldText(searchText);

  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} style={styles.search} />
      <BottomSheetFlatList
        data={options.filter((option) => foldText(option.label).includes(foldedSearchText))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyMessage message={`Nothing matches “${searchText}”.`} />}
      />
    </>
  );
}

function EmptyMessage({ message }) {
  const styles = useStyles();

  return (
    <Text color="textSecondary" align="center" style={styles.empty}>
      {message}
    </Text>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  option: { paddingHorizontal: spacing.xxs },
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  empty: { padding: spacing.xl },
}));
