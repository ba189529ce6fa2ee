import { useNavigation } from '@react-navigation/native';

import {
  canChangeOwner,
  FormAddressFields,
  FormLabelsField,
  FormOwnerField,
  FormScreen,
  FormTextField,
  MoreDetails,
  RecordLoader,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { showToast } from '../../../design-system';
import { Extensions } from '../../../extensions';
import { useCurrentUser, useWorkspace } from '../../../sync';
import { organizationSchema, toFormValues } from '../schema';

/** Route parameters: `id`, or `initialValues` for a new organization. */
export function OrganizationEditorScreen({ route }) {
  const { id, initialValues } = route.params ?? {};

  return (
    <RecordLoader entity="organizations" id={id} title="Edit organization" noun="organization">
      {(organization) => (
        <OrganizationForm organization={organization} initialValues={initialValues} />
      )}
    </RecordLoader>
  );
}

function OrganizationForm({ organization, initialValues }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const workspace = useWorkspace();
  const saveOrganization = useSaveRecord('organizations', organization);
  const form = useEditorForm({
    schema: organizationSchema,
    defaultValues: toFormValues(organization ?? initialValues, {
      userId: user.id,
      defaultCountry: workspace?.country,
    }),
  });

  async function submitOrganization(values) {
    const savedOrganization = await saveOrganization(values);
    showToast({ message: organization ? 'Organization saved' : 'Organization added' });
    return savedOrganization;
  }

  const renderNotices = (position) => (
    <Extensions
      name="relationFormNotices"
      entity="organizations"
      record={organization}
      position={position}
    />
  );

  return (
    <FormScreen
      title={organization ? 'Edit organization' : 'New organization'}
      form={form}
      onSubmit={submitOrganization}
      onSaved={
        organization ? undefined : ({ id }) => navigation.replace('OrganizationDetail', { id })
      }
    >
      <FormTextField
        name="name"
        label="Name"
        type="name"
        icon="domain"
        autoFocus={!organization && !initialValues?.name}
      />
      {renderNotices('name')}
      <FormTextField name="website" label="Website" type="url" icon="web" />
      <FormTextField name="phone" label="Phone" type="phone" icon="phone-outline" />
      {renderNotices('details')}
      <FormAddressFields />
      <FormLabelsField />
      <MoreDetails fieldNames={['email', 'regNo', 'notes', 'ownerId']}>
        <FormTextField name="email" label="E-mail" type="email" icon="email-outline" />
        <FormTextField name="regNo" label="Registration number" type="code" />
        {renderNotices('regNo')}
        <FormTextField name="notes" label="Notes" multiline />
        {!organization || canChangeOwner(user, organization) ? <FormOwnerField /> : null}
      </MoreDetails>
    </FormScreen>
  );
}
