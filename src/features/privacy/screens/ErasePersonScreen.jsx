import { FormScreen, FormTextField, OfflineNotice, useEditorForm } from '../../../components';
import { Banner, RowGroup, Section } from '../../../design-system';
import { useApiClient, useIsOnline } from '../../../sync';
import { CategoryCounts, CategoryNote } from '../components/CategoryCounts';
import { PersonalDataLoader } from '../components/PersonalDataLoader';
import { PersonRow } from '../components/PersonRow';
import { erasureSchema } from '../schema';

const TITLE = 'Erase for good';

/** Says what an erasure of the contact `id` removes and keeps, and starts it. */
export function ErasePersonScreen({ navigation, route }) {
  return (
    <PersonalDataLoader contactId={route.params.id} title={TITLE}>
      {(personalData) => <ErasureForm navigation={navigation} personalData={personalData} />}
    </PersonalDataLoader>
  );
}

function ErasureForm({ navigation, personalData }) {
  const { person, categories, identifiers, sharedIdentifiers, hasOptOut } = personalData;
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const form = useEditorForm({ schema: erasureSchema, defaultValues: { confirmation: '' } });

  /** Also closes the screens below that show the person. */
  function openErasure(job) {
    const routes = navigation.getState().routes.filter((route) => route.params?.id !== person.id);
    navigation.reset({
      index: routes.length,
      routes: [...routes, { name: 'Erasure', params: { jobId: job.id } }],
    });
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      keepsDraft={false}
      submitLabel="Erase for good"
      submitVariant="danger"
      submitDisabled={!isOnline}
      onSubmit={(values) => apiClient.post(`/contacts/${person.id}/erase`, values)}
      onSaved={openErasure}
    >
      <OfflineNotice message="This needs a connection." />
      <RowGroup>
        <PersonRow person={person} />
      </RowGroup>
      <Banner
        tone="danger"
        message="This can’t be undone. They won’t be in the Trash, and every phone removes them when it next syncs."
      />
      <Section title="What goes">
        <CategoryCounts
          categories={categories.filter((category) => category.isErased)}
          color="danger"
        >
          {identifiers.length > 0 ? (
            <CategoryNote icon="text-search" color="danger">
              {['In all other notes and mail, “[erased]” replaces:', ...identifiers].join('\n')}
            </CategoryNote>
          ) : null}
          <CategoryNote icon="download-off-outline" color="danger">
            Everyone’s finished exports and uploaded import files are removed too, so save any that
            you need first.
          </CategoryNote>
        </CategoryCounts>
      </Section>
      <Section title="What stays, without them">
        <CategoryCounts categories={categories.filter((category) => !category.isErased)}>
          {hasOptOut ? (
            <CategoryNote icon="email-off-outline">
              Their opt-out, in a form that doesn’t show the address. It applies if they are added
              again.
            </CategoryNote>
          ) : null}
          <CategoryNote icon="history">A note of who erased someone, and when.</CategoryNote>
        </CategoryCounts>
      </Section>
      <Section title="Check by hand">
        <CategoryCounts categories={[]}>
          {sharedIdentifiers.length > 0 ? (
            <CategoryNote icon="account-multiple-outline" color="warning">
              {[
                'Another contact, organization or user has these too, so they stay in other text. If that is a duplicate, merge it first.',
                ...sharedIdentifiers,
              ].join('\n')}
            </CategoryNote>
          ) : null}
          <CategoryNote icon="file-search-outline" color="warning">
            A first or last name on its own, the inside of files on other records, your mailboxes
            and your backups.
          </CategoryNote>
        </CategoryCounts>
      </Section>
      <FormTextField
        name="confirmation"
        type="code"
        label="Type ERASE to confirm"
        maxLength={20}
        isLast
      />
    </FormScreen>
  );
}
