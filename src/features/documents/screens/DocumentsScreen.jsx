import { useState } from 'react';

import { NoResults, OfflineBanner, PagedList } from '../../../components';
import {
  Chip,
  ChipRow,
  EmptyState,
  FloatingButton,
  Header,
  Screen,
  SearchField,
  Stack,
} from '../../../design-system';
import { DocumentRow } from '../components/DocumentRow';
import { useDocumentCategories, useDocuments } from '../queries';
import { useFilePicker } from '../useDocumentUpload';

export function DocumentsScreen({ navigation }) {
  const pickFile = useFilePicker();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(null);
  const categories = useDocumentCategories().data ?? [];
  const query = useDocuments({ searchText, category });
  const isFiltered = searchText !== '' || category !== null;
  const hasDocuments = isFiltered || query.items.length > 0 || query.isFetching;

  async function startUpload() {
    const file = await pickFile();
    if (file) {
      navigation.navigate('DocumentUpload', { file });
    }
  }

  function clearFilters() {
    setSearchText('');
    setCategory(null);
  }

  return (
    <Screen>
      <Header title="Documents" />
      <Stack gap="xs" inset>
        <OfflineBanner />
        {hasDocuments ? (
          <SearchField label="Search documents" value={searchText} onChangeText={setSearchText} />
        ) : null}
        {categories.length > 0 ? (
          <ChipRow bleed>
            {[null, ...categories].map((option) => (
              <Chip
                key={option ?? ''}
                label={option ?? 'All'}
                selected={option === category}
                onPress={() => setCategory(option)}
              />
            ))}
          </ChipRow>
        ) : null}
      </Stack>
      <PagedList
        query={query}
        entity="documents"
        resetKey={`${category}:${searchText}`}
        hasFloatingButton
        renderRow={(record) => <DocumentRow key={record.id} document={record} showsLink />}
        emptyState={
          isFiltered ? (
            <NoResults searchText={searchText} onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="file-document-multiple-outline"
              title="No documents yet"
              message="Upload contracts, proposals and reports, and find them on the record they belong to."
              actionLabel="Upload"
              actionIcon="tray-arrow-up"
              onAction={startUpload}
            />
          )
        }
      />
      {hasDocuments ? (
        <FloatingButton icon="plus" label="Upload a document" onPress={startUpload} />
      ) : null}
    </Screen>
  );
}
