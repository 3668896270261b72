import { contactDetailsSchema, formatPhoneNumber } from "@levee/domain";
import { useDispatch, useSelector } from "react-redux";
import { NameFields, PhoneField } from "../../components/account/AccountFields";
import { SubmitButton } from "../../components/account/SubmitButton";
import { useAccountForm } from "../../components/account/useAccountForm";
import { FormCard } from "../../components/ui/FormCard";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { useFinishForm } from "../../hooks/useFinishForm";
import { selectProfile } from "../../store/account/accountSelectors";
import { saveContactDetails } from "../../store/account/accountThunks";

export function ContactDetailsScreen() {
	const dispatch = useDispatch();
	const { name, businessName, phone } = useSelector(selectProfile);
	const form = useAccountForm({
		schema: contactDetailsSchema,
		defaultValues: { name, businessName, phone: formatPhoneNumber(phone) },
		onSubmit: saveAndClose,
	});
	const finishForm = useFinishForm(form.isDirty);

	async function saveAndClose(contactDetails) {
		await dispatch(saveContactDetails(contactDetails));
		finishForm("Contact details saved");
	}

	return (
		<Screen footer={<SubmitButton form={form} label="Save" />}>
			<ScreenHeader title="Contact details" subtitle="What your supplier sees" leading="close" />
			<ScrollPage>
				<FormCard>
					<NameFields form={form} nextName="phone" />
					<PhoneField
						form={form}
						hint="Sign-in codes go only to a number that you verify in Profile."
					/>
				</FormCard>
			</ScrollPage>
		</Screen>
	);
}
