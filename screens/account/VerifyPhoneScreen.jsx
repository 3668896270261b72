import { formatPhoneNumber } from "@levee/domain";
import { useSelector } from "react-redux";
import { PhoneVerification } from "../../components/account/PhoneVerification";
import { useToast } from "../../components/ui/ToastProvider";
import { useServices } from "../../hooks/useServices";
import { addVerifiedPhone } from "../../services/account/signUp";
import { selectProfile, selectSignInDetails } from "../../store/account/accountSelectors";

export function VerifyPhoneScreen({ navigation }) {
	const services = useServices();
	const showToast = useToast();
	const contactPhone = useSelector(selectProfile).phone;
	const { verifiedPhone } = useSelector(selectSignInDetails);

	async function addPhone(verification) {
		await addVerifiedPhone(services, verification);
		showToast("Phone number verified");
		if (navigation.isFocused()) navigation.goBack();
	}

	return (
		<PhoneVerification
			title={verifiedPhone ? "Change your sign-in number" : "Verify your phone"}
			subtitle={
				verifiedPhone
					? `${formatPhoneNumber(verifiedPhone)} stops signing in once you verify a new number.`
					: "Then you can sign in with a texted code as well as your password."
			}
			initialPhone={contactPhone === verifiedPhone ? "" : contactPhone}
			onVerified={addPhone}
			onBack={() => navigation.goBack()}
		/>
	);
}
