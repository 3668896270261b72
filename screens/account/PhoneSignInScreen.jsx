import { PhoneVerification } from "../../components/account/PhoneVerification";
import { useServices } from "../../hooks/useServices";
import { useSession } from "../../hooks/useSession";

export function PhoneSignInScreen({ navigation }) {
	const { auth } = useServices();
	const { openAccount } = useSession();

	async function signIn({ phone, customToken, phoneProof }) {
		if (customToken) await openAccount(await auth.signInWithToken(customToken));
		else if (navigation.isFocused()) navigation.replace("PhoneSignUp", { phone, phoneProof });
	}

	return (
		<PhoneVerification
			title="Use a phone code"
			subtitle="We text you a code to sign in, or to start a new account. No password needed."
			onVerified={signIn}
			onBack={() => navigation.goBack()}
		/>
	);
}
