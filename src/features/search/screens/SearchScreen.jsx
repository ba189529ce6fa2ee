import { useState } from 'react';

import { NoResults, OfflineBanner, OfflineState } from '../../../components';
import {
  createThemedStyles,
  EmptyState,
  ErrorState,
  IconButton,
  Inline,
  Screen,
  ScreenScrollView,
  SearchField,
  SkeletonList,
  Text,
} from '../../../design-system';
import { Extensions } from '../../../extensions';
import { useIsOnline } from '../../../sync';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { MATCHES_PER_ENTITY, useGlobalSearch } from '../queries';

export function SearchScreen({ navigation }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());

  return (
    <Screen>
      <Inline style={styles.header}>
        <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
        <SearchField
          label="Search everything"
          value={typedText}
          autoFocus={isOnline}
          disabled={!isOnline}
          onChangeText={setTypedText}
          style={styles.field}
        />
      </Inline>
      <ScreenScrollView automaticallyAdjustKeyboardInsets>
        <OfflineBanner />
        {isOnline ? (
          <SearchResults searchText={searchText} />
        ) : (
          <OfflineState message="Search needs a connection. Your contacts and organizations are still under Relations." />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function SearchResults({ searchText }) {
  const { data: results, error, refetch } = useGlobalSearch(searchText, { skip: !searchText });

  if (!searchText) {
    return (
      <EmptyState
        icon="magnify"
        title="Find anyone or anything"
        message="Type a name, an e-mail address, a phone number or a city."
      />
    );
  }
  if (error) {
    return <ErrorState title="Search didn’t work" message={error.message} onRetry={refetch} />;
  }
  if (!results) {
    return <SkeletonList />;
  }
  if (Object.values(results).every((records) => records.length === 0)) {
    return <NoResults searchText={searchText} />;
  }
  return (
    <>
      <Extensions name="searchSections" query={searchText} results={results} />
      {Object.values(results).some((records) => records.length >= MATCHES_PER_ENTITY) ? (
        <Text variant="caption" color="textSecondary" align="center">
          These are the first matches. Type more to narrow them down.
        </Text>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { paddingHorizontal: spacing.screen, paddingVertical: 6 },
  field: { flex: 1 },
}));
