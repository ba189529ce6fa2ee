import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import {
  FormChipsField,
  FormScreen,
  FormSwitchField,
  FormTextField,
  OfflineNotice,
  pickFormValues,
  QueryErrorState,
  showErrorToast,
  useEditorForm,
} from '../../../components';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  Screen,
  ScreenScrollView,
  showToast,
  SkeletonList,
  Text,
} from '../../../design-system';
import { invalidateServerQueries, useApiClient, useCurrentUser, useIsOnline } from '../../../sync';
import { useMailboxSettings } from '../queries';
import { DEFAULT_PORTS, isMicrosoftHost, mailboxSchema, suggestHost } from './providers';

const TITLES = { personal: 'My mailbox', archive: 'Archive mailbox' };
const INTRODUCTIONS = {
  personal:
    'Entente adds a folder called “Entente” and archives what you drag into it. It never deletes mail or marks it as read.',
  archive:
    'Use a mailbox that serves only this purpose, and that also takes mail for name+anything@ addresses. Everyone can see what arrives in it.',
};
const SECURITY_OPTIONS = [
  { value: 'tls', label: 'SSL/TLS' },
  { value: 'starttls', label: 'STARTTLS' },
];
// The request holds a password, so the server must not keep a hash of it.
const WITHOUT_IDEMPOTENCY = { idempotencyKey: null };

/** Route parameter: `kind`, which is "personal" or "archive". */
export function MailboxEditorScreen({ route }) {
  const { kind } = route.params;
  const user = useCurrentUser();
  const { data: settings, error, refetch } = useMailboxSettings();
  const isAllowed = kind === 'personal' || user.role === 'admin';

  if (settings && isAllowed) {
    return <MailboxForm kind={kind} mailbox={settings[kind]} />;
  }

  function renderState() {
    if (!isAllowed) {
      return (
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title="For administrators"
          message="Ask an administrator to connect the archive mailbox."
        />
      );
    }
    if (!error) {
      return <SkeletonList rowCount={4} />;
    }
    return <QueryErrorState query={{ error, refetch }} />;
  }

  return (
    <Screen>
      <Header title={TITLES[kind]} />
      <ScreenScrollView>{renderState()}</ScreenScrollView>
    </Screen>
  );
}

function MailboxForm({ kind, mailbox }) {
  const apiClient = useApiClient();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { email } = useCurrentUser();
  const [isTesting, setIsTesting] = useState(false);
  const lastAddress = useRef(mailbox?.address ?? (kind === 'personal' ? email : ''));
  const form = useEditorForm({
    schema: mailboxSchema,
    defaultValues: pickFormValues(
      {
        address: lastAddress.current,
        password: '',
        host: suggestHost(lastAddress.current),
        port: DEFAULT_PORTS.tls,
        security: 'tls',
        username: lastAddress.current,
        archivesKnownContacts: false,
      },
      mailbox,
    ),
  });
  const host = useWatch({ control: form.control, name: 'host' });

  /** The server and user name follow the address until the user has typed their own. */
  function followAddress(address) {
    if (form.getValues('host') === suggestHost(lastAddress.current)) {
      form.setValue('host', suggestHost(address));
    }
    if (form.getValues('username') === lastAddress.current) {
      form.setValue('username', address);
    }
    lastAddress.current = address;
  }

  async function testConnection(account) {
    setIsTesting(true);
    try {
      await apiClient.post(`/mailboxes/${kind}/test`, account, WITHOUT_IDEMPOTENCY);
      showToast({ message: 'The connection works' });
    } catch (error) {
      const [name, message] = Object.entries(error.fieldErrors ?? {})[0] ?? [];
      if (name) {
        form.setError(name, { message });
      } else {
        showErrorToast(error);
      }
    } finally {
      setIsTesting(false);
    }
  }

  async function connectMailbox(account) {
    await apiClient.put(`/mailboxes/${kind}`, account, WITHOUT_IDEMPOTENCY);
    dispatch(invalidateServerQueries(['mailboxes']));
    showToast({ message: 'Mailbox connected' });
  }

  return (
    <FormScreen
      title={TITLES[kind]}
      form={form}
      keepsDraft={false}
      submitLabel={mailbox ? 'Save' : 'Connect'}
      submitDisabled={!isOnline}
      onSubmit={connectMailbox}
    >
      <OfflineNotice message="Connecting a mailbox needs a connection." />
      <Text color="textSecondary">{INTRODUCTIONS[kind]}</Text>
      <FormTextField
        name="address"
        type="email"
        label="E-mail address"
        onValueChange={followAddress}
      />
      <FormTextField
        name="password"
        type="password"
        label="Password"
        hint={
          mailbox
            ? 'Leave it empty to keep the saved one.'
            : 'Gmail, iCloud and Yahoo need an app password.'
        }
      />
      <FormTextField name="username" type="email" label="User name" />
      <FormTextField name="host" type="url" label="IMAP server" />
      {isMicrosoftHost(host) ? (
        <Banner
          tone="warning"
          message="Microsoft 365 and Outlook.com refuse IMAP with a password. Use your archive address or mail files instead."
        />
      ) : null}
      <FormChipsField
        name="security"
        label="Security"
        options={SECURITY_OPTIONS}
        onValueChange={(security) => form.setValue('port', DEFAULT_PORTS[security])}
      />
      <FormTextField name="port" type="integer" label="Port" isLast />
      {kind === 'personal' ? (
        <FormSwitchField
          name="archivesKnownContacts"
          label="Archive mail with contacts"
          description="From the last 30 days on. Your colleagues can read it."
          subtitleLines={3}
        />
      ) : null}
      <Button
        title="Test the connection"
        icon="lan-connect"
        variant="secondary"
        loading={isTesting}
        disabled={!isOnline}
        onPress={form.handleSubmit(testConnection)}
      />
    </FormScreen>
  );
}
