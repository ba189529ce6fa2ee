import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useFormField } from '../../../../components';
import {
  createThemedStyles,
  SearchField,
  SelectField,
  Sheet,
  Text,
  useDisclosure,
} from '../../../../design-system';
import { useRecord } from '../../../../sync';
import { useHasSales, useSalePages } from '../../queries/saleLists';
import { OPEN_STAGES } from '../../rules/stages';
import { SaleRow } from '../SaleRow';

/** The activity editor's field `saleId`. Choosing a sale fills in an empty organization and contact. */
export function ActivitySaleField() {
  const form = useFormContext();
  const { value: saleId, error, setValue } = useFormField('saleId');
  const organizationId = useWatch({ name: 'organizationId' });
  const sale = useRecord('sales', saleId).data;
  const hasSales = useHasSales().data;
  const picker = useDisclosure();

  function selectSale(selectedSale) {
    picker.close();
    setValue(selectedSale.id);
    for (const name of ['organizationId', 'contactId']) {
      if (!form.getValues(name)) {
        form.setValue(name, selectedSale[name], { shouldDirty: true });
      }
    }
  }

  return hasSales ? (
    <>
      <SelectField
        label="Sale"
        icon="chart-timeline-variant"
        value={sale?.title}
        error={error}
        onPress={picker.open}
        onClear={() => setValue(null)}
      />
      <Sheet
        visible={picker.isOpen}
        title="Choose a sale"
        tall
        scrollable={false}
        onClose={picker.close}
      >
        <SalePickerList organizationId={organizationId} onSelect={selectSale} />
      </Sheet>
    </>
  ) : null;
}

/** Lists the open sales, of `organizationId` if given. Typing searches all sales. */
function SalePickerList({ organizationId, onSelect }) {
  const styles = useStyles();
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  const query = useSalePages(
    searchText ? { searchText, sort: 'openFirst' } : { stages: OPEN_STAGES, organizationId },
  );

  return (
    <>
      <SearchField
        label="Search sales"
        value={typedText}
        onChangeText={setTypedText}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={query.items}
        keyExtractor={(sale) => sale.id}
        renderItem={({ item }) => <SaleRow sale={item} onPress={() => onSelect(item)} />}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          query.isLoading ? null : (
            <Text color="textSecondary" align="center" style={styles.hint}>
              {searchText
                ? `Nothing matches “${searchText}”.`
                : 'No open sales. Type to find another.'}
            </Text>
          )
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  hint: { padding: spacing.xl },
}));
