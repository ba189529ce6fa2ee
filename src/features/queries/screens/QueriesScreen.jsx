import { StyleSheet, View } from 'react-native';

import { OfflineBanner, PagedList, UnsyncedMarker } from '../../../components';
import {
  EmptyState,
  FloatingButton,
  Header,
  Icon,
  RowGroup,
  Screen,
  Section,
} from '../../../design-system';
import { useCurrentUser, useIsReadOnly } from '../../../sync';
import { QueryRow } from '../components/QueryRow';
import { useSavedQueries } from '../queries';
import { SUGGESTED_QUERIES } from '../suggestions';

export function QueriesScreen({ navigation }) {
  const user = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const query = useSavedQueries(user.id);
  const openEditor = (initialValues) => navigation.navigate('QueryEditor', { initialValues });
  const suggestions = SUGGESTED_QUERIES.filter(({ name }) =>
    query.data?.every((saved) => saved.name !== name),
  );

  function renderQuery(saved) {
    return (
      <QueryRow
        query={saved}
        trailing={
          <>
            <UnsyncedMarker id={saved.id} />
            {saved.shared && saved.ownerId === user.id ? (
              <View accessible role="img" aria-label="Shared">
                <Icon name="account-multiple-outline" size={18} color="textTertiary" />
              </View>
            ) : null}
          </>
        }
        showChevron
        onPress={() => navigation.navigate('QueryResults', { id: saved.id })}
      />
    );
  }

  return (
    <Screen>
      <Header title="Queries" />
      <PagedList
        entity="queries"
        query={query}
        header={<OfflineBanner />}
        hasFloatingButton
        getSectionTitle={(saved) => (saved.ownerId === user.id ? 'Mine' : 'From colleagues')}
        renderRow={renderQuery}
        emptyState={
          <EmptyState
            compact
            icon="filter-outline"
            title="No queries yet"
            message="Save a selection once, then export it or write to it whenever you like."
          />
        }
        footer={
          suggestions.length > 0 && !isReadOnly ? (
            <Section title="Start from an idea" style={styles.suggestions}>
              <RowGroup>
                {suggestions.map((suggestion) => (
                  <QueryRow
                    key={suggestion.name}
                    query={suggestion}
                    tone="neutral"
                    trailing={<Icon name="plus" color="primary" />}
                    onPress={() => openEditor(suggestion)}
                  />
                ))}
              </RowGroup>
            </Section>
          ) : null
        }
      />
      {isReadOnly ? null : <FloatingButton label="New query" onPress={() => openEditor()} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ suggestions: { marginTop: 16 } });
