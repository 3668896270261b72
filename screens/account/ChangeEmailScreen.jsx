import { emailCredentialsSchema } from "@levee/domain";
import { useState } from "react";
import { useSelector } from "react-redux";
import * as v from "valibot";
import { EmailField, PasswordField } from "../../components/account/AccountFields";
import { findEmailError } from "../../components/account/accountMessages";
import { SubmitButton } from "../../components/account/SubmitButton";
import { useAccountForm } from "../../components/account/useAccountForm";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { FormCard } from "../../components/ui/FormCard";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useServices } from "../../hooks/useServices";
import { WRONG_CREDENTIAL_CODES } from "../../services/firebase/authService";
import { selectSignInDetails } from "../../store/account/accountSelectors";

function createChangeSchema(currentEmail) {
	const { email, password } = emailCredentialsSchema.entries;
	return v.object({
		email: v.pipe(email, v.notValue(currentEmail, "That is already your address.")),
		password,
	});
}

function findInputError(error) {
	if (!WRONG_CREDENTIAL_CODES.includes(error.code)) return findEmailError(error);
	return { name: "password", message: "That is not your current password." };
}

export function ChangeEmailScreen({ navigation }) {
	const { auth } = useServices();
	const currentEmail = useSelector(selectSignInDetails).email;
	const [recipient, setRecipient] = useState(null);
	const form = useAccountForm({
		schema: createChangeSchema(currentEmail),
		defaultValues: { email: "", password: "" },
		findInputError,
		async onSubmit({ email, password }) {
			await auth.requestEmailChange(email, password);
			setRecipient(email);
		},
	});
	useDiscardGuard(form.isDirty && !recipient);

	return (
		<Screen
			footer={
				recipient ? (
					<Button label="Done" onPress={() => navigation.goBack()} />
				) : (
					<SubmitButton form={form} label="Send link" />
				)
			}
		>
			<ScreenHeader title="Change e-mail" subtitle={`Now ${currentEmail}`} leading="close" />
			<ScrollPage>
				{recipient ? (
					<EmptyState
						icon="email-fast-outline"
						title="Check your e-mail"
						message={`Open the link we sent to ${recipient}, then sign in again with that address. Until then, your old address still works.`}
					/>
				) : (
					<FormCard>
						<EmailField
							form={form}
							label="New e-mail address"
							hint="It changes when you open the link that we send there."
							nextName="password"
						/>
						<PasswordField form={form} label="Current password" />
					</FormCard>
				)}
			</ScrollPage>
		</Screen>
	);
}
