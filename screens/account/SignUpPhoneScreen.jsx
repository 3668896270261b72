import { PhoneVerification } from "../../components/account/PhoneVerification";
import { Button } from "../../components/ui/Button";
import { useToast } from "../../components/ui/ToastProvider";
import { useServices } from "../../hooks/useServices";
import { useSession } from "../../hooks/useSession";
import { addVerifiedPhone } from "../../services/account/signUp";

/** The optional last step of an e-mail sign-up. */
export function SignUpPhoneScreen({ route }) {
	const { uid, phone } = route.params;
	const services = useServices();
	const { openAccount } = useSession();
	const showToast = useToast();

	async function addPhone(verification) {
		await addVerifiedPhone(services, verification);
		await openAccount(uid);
		showToast("Phone number verified");
	}

	return (
		<PhoneVerification
			title="Your account is ready"
			subtitle="Verify your phone, and you can sign in with a texted code as well as your password."
			initialPhone={phone}
			onVerified={addPhone}
		>
			<Button label="Not now" variant="onDark" onPress={() => openAccount(uid)} />
		</PhoneVerification>
	);
}
