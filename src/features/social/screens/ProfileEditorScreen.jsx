import { useWatch } from 'react-hook-form';

import {
  FormChipsField,
  FormScreen,
  FormTextField,
  RecordLoader,
  showErrorToast,
  useEditorForm,
} from '../../../components';
import { Badge, IconButton, ListRow, RowGroup, showToast } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useAccount, useRecordWriter } from '../../../sync';
import { RELATION_KINDS } from '../../../utils/recordKinds';
import { formatLink, NETWORKS } from '../profiles/networks';
import { NetworkTile } from '../profiles/NetworkTile';
import { findLink } from '../profiles/parseLink';
import { selectProfileHolders } from '../profiles/queries';
import { createProfileSchema, resolveProfile } from '../profiles/schema';
import { addProfile, isOrganizationLink, removeProfile } from '../profiles/socialUrls';

const NETWORK_OPTIONS = Object.entries(NETWORKS).map(([value, { label }]) => ({ value, label }));
const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Route parameters: `entity` and `id` of the record, and `profileKey` to edit a profile. */
export function ProfileEditorScreen({ route }) {
  const { entity, id, profileKey } = route.params;
  const title = profileKey ? 'Edit profile' : 'Add a profile';

  return (
    <RecordLoader entity={entity} id={id} title={title} noun={RELATION_KINDS[entity].noun}>
      {(record) => (
        <ProfileForm title={title} entity={entity} record={record} profileKey={profileKey} />
      )}
    </RecordLoader>
  );
}

function ProfileForm({ title, entity, record, profileKey }) {
  const { clipboard } = usePlatform();
  const { database } = useAccount();
  const { updateRecord } = useRecordWriter();
  const { getName } = RELATION_KINDS[entity];
  const form = useEditorForm({
    schema: createProfileSchema(entity),
    defaultValues: { text: record.socialUrls[profileKey] ?? '', network: null },
  });
  const [text, network] = useWatch({ control: form.control, name: ['text', 'network'] });
  const link = resolveProfile(entity, { text, network });

  async function pasteText() {
    const copiedText = await clipboard.getText();
    form.setValue('text', findLink(copiedText)?.url ?? copiedText.trim(), CHANGE_OPTIONS);
  }

  function applyNetwork(chosenNetwork) {
    if (chosenNetwork === 'whatsapp' && text === '' && record.mobilePhone) {
      form.setValue('text', record.mobilePhone, CHANGE_OPTIONS);
    } else if (form.getFieldState('text').invalid) {
      form.trigger('text');
    }
  }

  async function submitProfile() {
    const holders = await selectProfileHolders(database, entity, link.url);
    const otherHolder = holders.find(({ id }) => id !== record.id);
    if (otherHolder && link.handle && !isOrganizationLink(link)) {
      form.setError('text', { message: `${getName(otherHolder)} already has this profile.` });
      return false;
    }
    const socialUrls = addProfile(removeProfile(record.socialUrls, profileKey), link);
    await updateRecord(entity, record, { socialUrls });
    showToast({ message: 'Profile saved' });
    return true;
  }

  return (
    <FormScreen title={title} subtitle={getName(record)} form={form} onSubmit={submitProfile}>
      <FormTextField
        name="text"
        label="Link or handle"
        type="url"
        icon="link-variant"
        isLast
        trailing={
          <IconButton
            variant="plain"
            color="primary"
            icon="content-paste"
            label="Paste"
            onPress={() => pasteText().catch(showErrorToast)}
          />
        }
      />
      {text.includes('/') ? null : (
        <FormChipsField
          name="network"
          label="Network"
          hint="Only needed for a handle. A link is recognized by itself."
          options={NETWORK_OPTIONS}
          onValueChange={applyNetwork}
        />
      )}
      {link ? (
        <RowGroup>
          <ListRow
            leading={<NetworkTile network={link.network} />}
            title={formatLink(link)}
            subtitle={link.url}
            trailing={<Badge tone="success" icon="check" label={NETWORKS[link.network].label} />}
          />
        </RowGroup>
      ) : null}
    </FormScreen>
  );
}
