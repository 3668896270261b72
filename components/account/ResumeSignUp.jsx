import { contactDetailsSchema, formatPhoneNumber } from "@levee/domain";
import { useDispatch, useSelector } from "react-redux";
import { colors } from "../../constants/tokens";
import { useSession } from "../../hooks/useSession";
import { selectSignInDetails } from "../../store/account/accountSelectors";
import { resumeSignUp } from "../../store/account/accountThunks";
import { FormCard } from "../ui/FormCard";
import { TextButton } from "../ui/TextButton";
import { NameFields, PhoneField } from "./AccountFields";
import { AuthPage } from "./AuthPage";
import { SubmitButton } from "./SubmitButton";
import { useAccountForm } from "./useAccountForm";

/** The rest of a sign-up that stopped after its sign-in was created. */
export function ResumeSignUp() {
	const dispatch = useDispatch();
	const session = useSession();
	const { email, verifiedPhone } = useSelector(selectSignInDetails);
	const phone = formatPhoneNumber(verifiedPhone ?? "");
	const form = useAccountForm({
		schema: contactDetailsSchema,
		defaultValues: { name: "", businessName: "", phone },
		onSubmit: (contactDetails) => dispatch(resumeSignUp(contactDetails)),
	});

	return (
		<AuthPage
			title="Finish signing up"
			subtitle={`The account for ${email ?? phone} still needs these details.`}
			footer={<SubmitButton form={form} label="Finish" variant="accent" />}
		>
			<FormCard>
				<NameFields form={form} nextName="phone" />
				<PhoneField form={form} />
			</FormCard>
			<TextButton label="Sign out" color={colors.onDark} onPress={() => session.signOut()} />
		</AuthPage>
	);
}
