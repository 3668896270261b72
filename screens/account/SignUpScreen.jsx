import { emailSignUpSchema } from "@levee/domain";
import {
	EmailField,
	NameFields,
	PasswordField,
	PhoneField,
} from "../../components/account/AccountFields";
import { findCredentialError } from "../../components/account/accountMessages";
import { AuthPage } from "../../components/account/AuthPage";
import { PrivacyButton } from "../../components/account/PrivacyButton";
import { SubmitButton } from "../../components/account/SubmitButton";
import { useAccountForm } from "../../components/account/useAccountForm";
import { FormCard } from "../../components/ui/FormCard";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useServices } from "../../hooks/useServices";
import { signUpWithEmail } from "../../services/account/signUp";

export function SignUpScreen({ navigation }) {
	const services = useServices();
	const form = useAccountForm({
		schema: emailSignUpSchema,
		defaultValues: { name: "", businessName: "", phone: "", email: "", password: "" },
		findInputError: findCredentialError,
		onSubmit: createAccount,
	});
	const allowLeaving = useDiscardGuard(form.isDirty);

	async function createAccount(values) {
		const uid = await signUpWithEmail(services, values);
		allowLeaving();
		navigation.reset({ routes: [{ name: "SignUpPhone", params: { uid, phone: values.phone } }] });
	}

	return (
		<AuthPage
			title="Create your account"
			subtitle="Your supplier uses these details to match your invoices and rebates."
			onBack={() => navigation.goBack()}
			footer={<SubmitButton form={form} label="Create account" variant="accent" />}
		>
			<FormCard>
				<NameFields form={form} nextName="phone" />
				<PhoneField form={form} nextName="email" />
				<EmailField form={form} nextName="password" />
				<PasswordField form={form} isNew />
			</FormCard>
			<PrivacyButton />
		</AuthPage>
	);
}
