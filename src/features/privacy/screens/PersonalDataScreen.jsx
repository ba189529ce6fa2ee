import { OfflineNotice } from '../../../components';
import {
  Button,
  Header,
  RowGroup,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
} from '../../../design-system';
import { useIsOnline } from '../../../sync';
import { CategoryCounts } from '../components/CategoryCounts';
import { ExportCard } from '../components/ExportCard';
import { PersonalDataLoader } from '../components/PersonalDataLoader';
import { PersonRow } from '../components/PersonRow';

const TITLE = 'Personal data';

/** Shows what is held about the contact `id`, who may be deleted. */
export function PersonalDataScreen({ navigation, route }) {
  const isOnline = useIsOnline();

  return (
    <PersonalDataLoader contactId={route.params.id} title={TITLE}>
      {({ person, categories }) => (
        <Screen>
          <Header title={TITLE} />
          <ScreenScrollView>
            <OfflineNotice message="Exporting and erasing need a connection." />
            <RowGroup>
              <PersonRow person={person} />
            </RowGroup>
            <ExportCard
              path={`/contacts/${person.id}/export`}
              icon="folder-zip-outline"
              title="A copy for this person"
              description="A ZIP file with a readable page, their mail and their files. Read it before you pass it on: it can name other people."
              actionLabel="Export their data"
            />
            <Section title="What is held">
              <CategoryCounts categories={categories} />
            </Section>
          </ScreenScrollView>
          <ScreenFooter>
            <Button
              title="Erase this person"
              icon="account-remove-outline"
              variant="dangerSecondary"
              disabled={!isOnline}
              onPress={() => navigation.navigate('ErasePerson', { id: person.id })}
            />
          </ScreenFooter>
        </Screen>
      )}
    </PersonalDataLoader>
  );
}
