import { formatPhoneNumber, phoneNumberSchema } from "@levee/domain";
import { useState } from "react";
import { FormCard } from "../ui/FormCard";
import { PhoneField } from "./AccountFields";
import { findPhoneError } from "./accountMessages";
import { AuthPage } from "./AuthPage";
import { PhoneCodeStep } from "./PhoneCodeStep";
import { SubmitButton } from "./SubmitButton";
import { useAccountForm } from "./useAccountForm";
import { usePhoneCodeRequest } from "./usePhoneCodeRequest";

/**
 * Proves a number in two steps, the number and then its code, and calls
 * `onVerified({ phone, customToken, phoneProof })`. `children` go under the first step's button.
 */
export function PhoneVerification({
	title,
	subtitle,
	initialPhone = "",
	onVerified,
	onBack,
	children,
}) {
	const { sentCode, sendCode, ensureCodeSent } = usePhoneCodeRequest();
	const [isEnteringCode, setIsEnteringCode] = useState(false);

	const form = useAccountForm({
		schema: phoneNumberSchema,
		defaultValues: { phone: formatPhoneNumber(initialPhone) },
		findInputError: findPhoneError,
		async onSubmit({ phone }) {
			await ensureCodeSent(phone);
			setIsEnteringCode(true);
		},
	});

	if (isEnteringCode) {
		return (
			<PhoneCodeStep
				key={sentCode.resendAt}
				{...sentCode}
				onResend={({ phone }) => sendCode(phone)}
				onVerified={onVerified}
				onBack={() => setIsEnteringCode(false)}
			/>
		);
	}
	return (
		<AuthPage
			title={title}
			subtitle={subtitle}
			onBack={onBack}
			footer={
				<>
					<SubmitButton form={form} label="Text me a code" variant="accent" />
					{children}
				</>
			}
		>
			<FormCard>
				<PhoneField form={form} hint="US mobile numbers only. Message rates may apply." />
			</FormCard>
		</AuthPage>
	);
}
