import { AcceptInvitationScreen } from './screens/AcceptInvitationScreen';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { InvitationScreen } from './screens/InvitationScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInCodeScreen } from './screens/SignInCodeScreen';
import { SignInScreen } from './screens/SignInScreen';

export { NewPasswordField } from './components/NewPasswordField';
export { newPasswordSchema, userNameSchema } from './schema';
export { formatServerUrl } from './serverUrl';

export const authFeature = {
  signedOutScreens: {
    SignIn: SignInScreen,
    SignInCode: SignInCodeScreen,
    ForgotPassword: ForgotPasswordScreen,
    ResetPassword: ResetPasswordScreen,
    Invitation: InvitationScreen,
    AcceptInvitation: AcceptInvitationScreen,
  },
  links: { Invitation: 'invitation' },
};
