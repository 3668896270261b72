import { newEmailCredentialsSchema } from "@levee/domain";
import { useDispatch } from "react-redux";
import { EmailField, PasswordField } from "../../components/account/AccountFields";
import { findCredentialError } from "../../components/account/accountMessages";
import { SubmitButton } from "../../components/account/SubmitButton";
import { useAccountForm } from "../../components/account/useAccountForm";
import { FormCard } from "../../components/ui/FormCard";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { useFinishForm } from "../../hooks/useFinishForm";
import { addEmail } from "../../store/account/accountThunks";

export function AddEmailScreen() {
	const dispatch = useDispatch();
	const form = useAccountForm({
		schema: newEmailCredentialsSchema,
		defaultValues: { email: "", password: "" },
		findInputError: findCredentialError,
		onSubmit: addAndClose,
	});
	const finishForm = useFinishForm(form.isDirty);

	async function addAndClose(credentials) {
		await dispatch(addEmail(credentials));
		finishForm("E-mail address added");
	}

	return (
		<Screen footer={<SubmitButton form={form} label="Add e-mail address" />}>
			<ScreenHeader title="Add e-mail" subtitle="A second way to sign in" leading="close" />
			<ScrollPage>
				<FormCard>
					<EmailField form={form} hint="We send a link there to verify it." nextName="password" />
					<PasswordField form={form} label="Choose a password" isNew />
				</FormCard>
			</ScrollPage>
		</Screen>
	);
}
