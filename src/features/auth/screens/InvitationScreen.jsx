import { FormTextField } from '../../../components';
import { Banner } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { AuthStep } from '../components/AuthStep';
import { ServerLine } from '../components/ServerLine';
import { invitationCodeSchema } from '../schema';
import { formatServerUrl, parseServerUrl } from '../serverUrl';
import { useAuthForm } from '../useAuthForm';
import { useAuthRequests } from '../useAuthRequests';

/** The link in an invitation opens this screen with the parameters `code` and `server`. */
export function InvitationScreen({ navigation, route }) {
  const { code = '', server = '' } = route.params ?? {};
  return <InvitationCodeForm key={code} navigation={navigation} code={code} server={server} />;
}

function InvitationCodeForm({ navigation, code, server }) {
  // Anyone can write a link, so its server is shown first and contacted only on Continue.
  const { serverUrl } = parseServerUrl(server, usePlatform().config);
  const requests = useAuthRequests(serverUrl);
  const authForm = useAuthForm({
    schema: invitationCodeSchema,
    defaultValues: { code },
    async onSubmit(values) {
      const invitation = await requests.previewInvitation(values.code);
      navigation.navigate('AcceptInvitation', { code: values.code, serverUrl, invitation });
    },
  });

  return (
    <AuthStep
      icon="email-open-heart-outline"
      title="Join your team"
      message="The code is in the e-mail that invited you."
      authForm={authForm}
      submitLabel="Continue"
      footer={serverUrl ? null : <ServerLine />}
    >
      <FormTextField
        name="code"
        label="Invitation code"
        type="code"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        enterKeyHint="go"
        isLast
        onSubmitEditing={authForm.submit}
      />
      {serverUrl ? (
        <Banner
          icon="server-outline"
          message={`This invitation is for ${formatServerUrl(serverUrl)}.`}
        />
      ) : null}
    </AuthStep>
  );
}
