import { contactDetailsSchema, formatPhoneNumber } from "@levee/domain";
import { NameFields } from "../../components/account/AccountFields";
import { AuthPage } from "../../components/account/AuthPage";
import { PrivacyButton } from "../../components/account/PrivacyButton";
import { SubmitButton } from "../../components/account/SubmitButton";
import { useAccountForm } from "../../components/account/useAccountForm";
import { Button } from "../../components/ui/Button";
import { FormCard } from "../../components/ui/FormCard";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useServices } from "../../hooks/useServices";
import { useSession } from "../../hooks/useSession";
import { signUpWithPhone } from "../../services/account/signUp";

/** Follows a correct code for a number that no account has verified. */
export function PhoneSignUpScreen({ navigation, route }) {
	const { phone, phoneProof } = route.params;
	const services = useServices();
	const { openAccount } = useSession();
	const form = useAccountForm({
		schema: contactDetailsSchema,
		defaultValues: { name: "", businessName: "", phone },
		onSubmit: async (contactDetails) =>
			openAccount(await signUpWithPhone(services, phoneProof, contactDetails)),
	});
	useDiscardGuard(form.isDirty);

	return (
		<AuthPage
			title="Number verified"
			subtitle={`${formatPhoneNumber(phone)} does not sign in to an account yet. Add it to yours, or start a new one.`}
			onBack={() => navigation.goBack()}
			footer={<SubmitButton form={form} label="Create account" variant="accent" />}
		>
			<Button
				label="I already have an account"
				variant="onDark"
				onPress={() => navigation.navigate("LinkPhone", route.params)}
			/>
			<FormCard title="New to Levee">
				<NameFields form={form} />
			</FormCard>
			<PrivacyButton />
		</AuthPage>
	);
}
