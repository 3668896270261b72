import { emailCredentialsSchema, formatPhoneNumber } from "@levee/domain";
import { findCredentialError } from "../../components/account/accountMessages";
import { AuthPage } from "../../components/account/AuthPage";
import { CredentialsCard } from "../../components/account/CredentialsCard";
import { SubmitButton } from "../../components/account/SubmitButton";
import { useAccountForm } from "../../components/account/useAccountForm";
import { useToast } from "../../components/ui/ToastProvider";
import { useServices } from "../../hooks/useServices";
import { useSession } from "../../hooks/useSession";
import { signInAndAddPhone } from "../../services/account/signUp";

/** Signs in by e-mail, and adds the proved number of `route.params` to that account. */
export function LinkPhoneScreen({ navigation, route }) {
	const services = useServices();
	const { openAccount } = useSession();
	const showToast = useToast();
	const form = useAccountForm({
		schema: emailCredentialsSchema,
		defaultValues: { email: "", password: "" },
		findInputError: findCredentialError,
		async onSubmit(credentials) {
			await openAccount(await signInAndAddPhone(services, credentials, route.params));
			showToast("Phone number added");
		},
	});

	return (
		<AuthPage
			title="Add your number"
			subtitle={`${formatPhoneNumber(route.params.phone)} will open your account once you sign in with your password here.`}
			onBack={() => navigation.goBack()}
			footer={<SubmitButton form={form} label="Sign in and add number" variant="accent" />}
		>
			<CredentialsCard form={form} />
		</AuthPage>
	);
}
