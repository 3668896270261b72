import { emailAddressSchema } from "@levee/domain";
import { useState } from "react";
import { EmailField } from "../../components/account/AccountFields";
import { findEmailError } from "../../components/account/accountMessages";
import { AuthPage } from "../../components/account/AuthPage";
import { SubmitButton } from "../../components/account/SubmitButton";
import { useAccountForm } from "../../components/account/useAccountForm";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { EmptyState } from "../../components/ui/EmptyState";
import { FormCard } from "../../components/ui/FormCard";
import { useServices } from "../../hooks/useServices";

export function ResetPasswordScreen({ navigation, route }) {
	const { auth } = useServices();
	const [recipient, setRecipient] = useState(null);
	const goBack = () => navigation.goBack();
	const form = useAccountForm({
		schema: emailAddressSchema,
		defaultValues: { email: route.params.email },
		findInputError: findEmailError,
		async onSubmit({ email }) {
			await auth.sendPasswordReset(email);
			setRecipient(email);
		},
	});

	return (
		<AuthPage
			title="Reset your password"
			subtitle="We e-mail you a link to choose a new one."
			onBack={goBack}
			footer={
				recipient ? (
					<Button label="Back to sign in" variant="accent" onPress={goBack} />
				) : (
					<SubmitButton form={form} label="Send reset link" variant="accent" />
				)
			}
		>
			{recipient ? (
				<Card>
					<EmptyState
						icon="email-fast-outline"
						title="Check your e-mail"
						message={`If ${recipient} has a Levee account, the link is on its way. Look in your junk mail too.`}
					/>
				</Card>
			) : (
				<FormCard>
					<EmailField form={form} />
				</FormCard>
			)}
		</AuthPage>
	);
}
