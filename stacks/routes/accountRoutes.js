import { AccountSetupScreen } from "../../screens/account/AccountSetupScreen";
import { AddEmailScreen } from "../../screens/account/AddEmailScreen";
import { ChangeEmailScreen } from "../../screens/account/ChangeEmailScreen";
import { ContactDetailsScreen } from "../../screens/account/ContactDetailsScreen";
import { DeleteAccountScreen } from "../../screens/account/DeleteAccountScreen";
import { LinkPhoneScreen } from "../../screens/account/LinkPhoneScreen";
import { PhoneSignInScreen } from "../../screens/account/PhoneSignInScreen";
import { PhoneSignUpScreen } from "../../screens/account/PhoneSignUpScreen";
import { PrivacyScreen } from "../../screens/account/PrivacyScreen";
import { ProfileScreen } from "../../screens/account/ProfileScreen";
import { ResetPasswordScreen } from "../../screens/account/ResetPasswordScreen";
import { SignInScreen } from "../../screens/account/SignInScreen";
import { SignUpPhoneScreen } from "../../screens/account/SignUpPhoneScreen";
import { SignUpScreen } from "../../screens/account/SignUpScreen";
import { VerifyPhoneScreen } from "../../screens/account/VerifyPhoneScreen";

export const accountRoutes = {
	signedOut: {
		SignIn: SignInScreen,
		SignUp: SignUpScreen,
		SignUpPhone: SignUpPhoneScreen,
		PhoneSignIn: PhoneSignInScreen,
		PhoneSignUp: PhoneSignUpScreen,
		LinkPhone: LinkPhoneScreen,
		ResetPassword: ResetPasswordScreen,
		Privacy: PrivacyScreen,
	},
	setup: { AccountSetup: AccountSetupScreen },
	root: {
		Profile: ProfileScreen,
		ContactDetails: ContactDetailsScreen,
		ChangeEmail: ChangeEmailScreen,
		AddEmail: AddEmailScreen,
		VerifyPhone: VerifyPhoneScreen,
		Privacy: PrivacyScreen,
		DeleteAccount: DeleteAccountScreen,
	},
};
